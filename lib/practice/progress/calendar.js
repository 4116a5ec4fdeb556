// Days are counted on local dates as text, never on hours, so that a change of
// clocks or time zone cannot lose one.
import {twoDigits} from '../../basics/digits';

const DAY_MS = 24 * 60 * 60 * 1000;
const daysBefore = (localDate, days) =>
  new Date(Date.parse(localDate) - days * DAY_MS).toISOString().slice(0, 10);

/** `days` are newest first. Yesterday's streak stands until today ends. */
export function streakOf(days, today) {
  if (days.length === 0 || days[0].localDate < daysBefore(today, 1)) return 0;
  const gap = days.findIndex(
    ({localDate}, back) => localDate !== daysBefore(days[0].localDate, back),
  );
  return gap === -1 ? days.length : gap;
}

/** The minutes and sessions since Monday. */
export function weekOf(days, today) {
  const monday = daysBefore(today, (new Date(today).getUTCDay() + 6) % 7);
  const week = days.filter(({localDate}) => localDate >= monday);
  const total = (key) => week.reduce((sum, day) => sum + day[key], 0);
  return {
    minutes: Math.floor(total('seconds') / 60),
    sessions: total('sessions'),
  };
}

/** Typed as 7:30, 07.30 or 0730, to 'HH:mm'; null when it is no time of day. */
export function parseTime(typed) {
  const [, hours, minutes] =
    /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(typed.trim()) ?? [];
  return hours ? `${twoDigits(hours)}:${minutes}` : null;
}

/** When `time` next comes on this weekday (0 is Sunday). */
export function nextTime(weekday, time, now) {
  const [hours, minutes] = time.split(':').map(Number);
  const on = (days) =>
    new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + days,
      hours,
      minutes,
    );
  const ahead = (weekday - now.getDay() + 7) % 7;
  return (on(ahead) > now ? on(ahead) : on(ahead + 7)).getTime();
}
