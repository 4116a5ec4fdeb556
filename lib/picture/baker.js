import {loadSkia} from '../platform/skia';

let last = Promise.resolve();

export const loadBaker = () => loadSkia().then(() => import('./skia/bake'));

/** Runs `job` with skia/bake.js. Jobs take turns, which keeps memory low. */
export function withBaker(job) {
  const done = last.then(loadBaker).then(job);
  last = done.catch(() => {});
  return done;
}
