import {listPracticeDays, newId, savePracticeSession} from '../../../lib/db';
import {
  nextTime,
  parseTime,
  streakOf,
  weekOf,
} from '../../../lib/practice/progress/calendar';
import {FIRST_SETUP} from '../../../lib/practice/setup/presets';
import {openEmptyLibrary} from '../../support/library';

async function daysAfter(sessions) {
  await openEmptyLibrary();
  for (const [localDate, totalSec = 60] of sessions) {
    await savePracticeSession({
      ...FIRST_SETUP,
      id: newId(),
      startedAt: 0,
      localDate,
      shownRefIds: [],
      totalSec,
    });
  }
  return listPracticeDays();
}

test.each([
  ['today', '2027-03-29', 3],
  ['yesterday, until tonight ends', '2027-03-30', 3],
  ['the day before yesterday', '2027-03-31', 0],
  ['tomorrow, after a flight west', '2027-03-28', 3],
])(
  'a streak over a change of clocks that ends %s',
  async (_, today, streak) => {
    const days = await daysAfter([
      ['2027-03-25'],
      ['2027-03-27'],
      ['2027-03-28'],
      ['2027-03-28'],
      ['2027-03-29'],
    ]);
    expect(streakOf(days, today)).toBe(streak);
  },
);

test('a session under a minute counts for nothing, and a week starts on Monday', async () => {
  const days = await daysAfter([
    ['2027-01-03', 600],
    ['2027-01-04', 90],
    ['2027-01-05', 59],
    ['2027-01-06', 90],
  ]);
  expect(streakOf(days, '2027-01-06')).toBe(1);
  expect(weekOf(days, '2027-01-10')).toEqual({minutes: 3, sessions: 2});
  expect(weekOf(days, '2027-01-11')).toEqual({minutes: 0, sessions: 0});
});

test('times are read as people type them', () => {
  expect(
    ['7:30', ' 07.30', '730', '1830', '24:00', '7:60', ''].map(parseTime),
  ).toEqual(['07:30', '07:30', '07:30', '18:30', null, null, null]);
});

test('a reminder whose time has passed today comes next week', () => {
  const wednesday = new Date(2027, 0, 6, 12, 0);
  expect(nextTime(3, '12:01', wednesday)).toBe(
    new Date(2027, 0, 6, 12, 1).getTime(),
  );
  expect(nextTime(3, '12:00', wednesday)).toBe(
    new Date(2027, 0, 13, 12, 0).getTime(),
  );
  expect(nextTime(0, '08:00', wednesday)).toBe(
    new Date(2027, 0, 10, 8, 0).getTime(),
  );
});
