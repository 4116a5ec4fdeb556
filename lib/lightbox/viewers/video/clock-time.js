import {twoDigits} from '../../../basics/digits';

/** 65.5 seconds give "1:05.50", and an hour gives "1:00:00.00". */
export function clockTime(seconds) {
  const hundredths = Math.round(seconds * 100);
  const whole = Math.floor(hundredths / 100);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const start = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${start}:${twoDigits(whole % 60)}.${twoDigits(hundredths % 100)}`;
}
