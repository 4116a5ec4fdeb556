import {loadSkia} from '../platform/skia';

let last = Promise.resolve();

/** Runs `job` with skia/bake.js. Jobs take turns, which keeps memory low. */
export function withBaker(job) {
  const done = last
    .then(loadSkia)
    .then(() => import('./skia/bake'))
    .then(job);
  last = done.catch(() => {});
  return done;
}
