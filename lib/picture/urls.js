// URLs of cached pictures, shared by their users. Recent ones are kept, so that
// a tile that comes back has its picture in its first frame.
import {createObservable} from '../basics/observable';
import {releaseUrl, urlOfSource} from '../platform/files';
import {forgetOnLock} from '../state/lock';
import {ensurePicture, picturePath, storedPicture} from './cache';

const MAX_IDLE = 400;
const entries = new Map();
const idle = new Set();
const round = createObservable(0);
let held = null;

function forget(path) {
  entries.get(path).wanted.abort();
  entries.get(path).loading.then(releaseUrl, () => {});
  entries.delete(path);
  idle.delete(path);
}

forgetOnLock(() => idle.forEach(forget));

// A frame or a page has no file, and brings its own pictures (see stills.js).
const loadUrl = (reference, size, path, signal) =>
  reference.loadUrl?.(size) ??
  storedPicture(path)
    .catch(() => ensurePicture(reference, size, signal).then(storedPicture))
    .then(urlOfSource);

/** Counts the times that every URL was dropped. Their users then ask again. */
export const {get: getUrlRound, subscribe: subscribeToUrlRound} = round;

/** For when cached files go. No picture is loaded or made before `until` settles. */
export function dropUrls(until) {
  const hold = Promise.allSettled([held, until]).then(() => {
    if (held === hold) held = null;
  });
  held = hold;
  [...entries.keys()].forEach(forget);
  round.set(round.get() + 1);
}

export const knownUrl = (path) => entries.get(path)?.url;

/** Returns `{loading, release}`: a promise of the URL, and the call that frees it. */
export function acquireUrl(reference, size) {
  const path = picturePath(reference, size);
  if (!entries.has(path)) {
    const created = {users: 0, wanted: new AbortController()};
    const {signal} = created.wanted;
    const load = () => loadUrl(reference, size, path, signal);
    created.loading = (held?.then(load) ?? load()).then((url) => {
      created.url = url;
      return url;
    });
    entries.set(path, created);
  }
  const entry = entries.get(path);
  entry.users += 1;
  idle.delete(path);

  const release = () => {
    entry.users -= 1;
    if (entry.users > 0 || entries.get(path) !== entry) return;
    // One that failed is tried again by its next user.
    if (!entry.url || reference.loadUrl) forget(path);
    else idle.add(path);
    if (idle.size > MAX_IDLE) forget(idle.values().next().value);
  };
  return {loading: entry.loading, release};
}
