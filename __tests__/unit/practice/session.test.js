import {createDeck} from '../../../lib/practice/session/deck';
import {advance, skip, START, stepsOf} from '../../../lib/practice/session/run';
import {PRESETS} from '../../../lib/practice/setup/presets';
import {seededRandom} from '../../support/seeded-random';

test('every reference shows before any repeats, and none twice in a row', () => {
  const random = seededRandom(2);
  for (let size = 2; size < 8; size++) {
    const ids = Array.from({length: size}, (_, n) => `id${n}`);
    const idAt = createDeck(ids, random);
    const shown = Array.from({length: 40 * size}, (_, pose) => idAt(pose));
    expect(shown.filter((id, pose) => id === shown[pose - 1])).toEqual([]);
    for (let start = 0; start < shown.length; start += size) {
      expect(shown.slice(start, start + size).sort()).toEqual(ids);
    }
  }
  expect([0, 1, 2].map(createDeck(['only']))).toEqual(['only', 'only', 'only']);
});

test('one late tick and many small ones come to the same place', () => {
  const stepAt = stepsOf(PRESETS.class.plan);
  let run = START;
  for (let tick = 0; tick < 1000; tick++) run = advance(run, stepAt, 250);
  expect(run).toEqual({step: 7, stepMs: 10_000, totalMs: 250_000});
  expect(advance(START, stepAt, 250_000)).toEqual(run);
});

test('time after the last pose, and the rest of a skipped one, does not count', () => {
  const stepAt = stepsOf([{durationSec: 30, count: 2}]);
  const run = advance(skip(advance(START, stepAt, 4000)), stepAt, 999_000);
  expect([run.totalMs, stepAt(run.step)]).toEqual([34_000, undefined]);
});

test('a memory pose has a time for each of its three phases', () => {
  const stepAt = stepsOf([
    {lookSec: 1, durationSec: 2, compareSec: 3, count: 2},
  ]);
  expect([0, 1, 2, 3].map(stepAt)).toEqual([
    {pose: 0, phase: 'look', ms: 1000},
    {pose: 0, phase: 'draw', ms: 2000},
    {pose: 0, phase: 'compare', ms: 3000},
    {pose: 1, phase: 'look', ms: 1000},
  ]);
});

test('a free session moves on only when skipped', () => {
  expect(advance(START, stepsOf(PRESETS.free.plan), 9e9).step).toBe(0);
});
