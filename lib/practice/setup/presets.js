// A setup is {type, sourceScope, plan, aids}. A plan is a list of {durationSec,
// count}; in memory mode each also has lookSec and compareSec.
import {ALL} from '../../db';
import {NO_AIDS} from '../../picture';

export const PRESETS = {
  gesture: {plan: [{durationSec: 30, count: 10}], aids: NO_AIDS},
  class: {
    plan: [
      {durationSec: 30, count: 6},
      {durationSec: 60, count: 4},
      {durationSec: 300, count: 2},
      {durationSec: 600, count: 1},
    ],
    aids: NO_AIDS,
  },
  value: {
    plan: [{durationSec: 300, count: 3}],
    aids: {...NO_AIDS, grayscale: true, posterize: 4},
  },
  memory: {
    plan: [{lookSec: 30, durationSec: 120, compareSec: 30, count: 5}],
    aids: NO_AIDS,
  },
  free: {plan: [], aids: NO_AIDS},
};

export const FIRST_SETUP = {
  type: 'gesture',
  sourceScope: ALL,
  ...PRESETS.gesture,
};

export const LIMITS = {
  count: 200,
  lookSec: 7200,
  durationSec: 7200,
  compareSec: 7200,
};

export const isWithinLimit = (key, value) =>
  Number.isInteger(value) && value >= 1 && value <= LIMITS[key];

export const isValidPlan = (plan) =>
  plan.every((step) =>
    Object.entries(step).every(([key, value]) => isWithinLimit(key, value)),
  );

export const lengthOf = (plan) =>
  plan.reduce(
    (sum, {lookSec = 0, durationSec, compareSec = 0, count}) =>
      sum + count * (lookSec + durationSec + compareSec),
    0,
  );
