import {createTurns} from '../basics/turns';
import {loadSkia} from '../platform/skia';

const inTurn = createTurns();

export const loadBaker = () => loadSkia().then(() => import('./skia/bake'));

/** Runs `job` with skia/bake.js. Jobs take turns, which keeps memory low. */
export const withBaker = (job) => inTurn(() => loadBaker().then(job));
