import {timeLeft} from '../../../lib/import/time-left';

test.each([
  [0, 100, 9000, null],
  [5, 100, 500, null],
  [100, 100, 9000, null],
  [99, 100, 9000, {unit: 'seconds', amount: 5}],
  [20, 100, 3000, {unit: 'seconds', amount: 15}],
  [50, 100, 56_000, {unit: 'minutes', amount: 1}],
  [100, 5000, 5000, {unit: 'minutes', amount: 4}],
])('%i of %i after %i ms leaves %j', (done, total, elapsedMs, expected) => {
  expect(timeLeft({done, total, elapsedMs})).toEqual(expected);
});
