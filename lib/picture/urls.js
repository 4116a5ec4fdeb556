// URLs of cached pictures, shared by their users. Recent ones are kept, so that
// a tile that comes back has its picture in its first frame.
import {releaseUrl, urlOf} from '../platform/files';
import {forgetOnLock} from '../state/lock';
import {ensurePicture, picturePath} from './cache';

const MAX_IDLE = 400;
const entries = new Map();
const idle = new Set();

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
  urlOf(path).catch(() => ensurePicture(reference, size, signal).then(urlOf));

export const knownUrl = (path) => entries.get(path)?.url;

/** Returns `{loading, release}`: a promise of the URL, and the call that frees it. */
export function acquireUrl(reference, size) {
  const path = picturePath(reference, size);
  if (!entries.has(path)) {
    const created = {users: 0, wanted: new AbortController()};
    const {signal} = created.wanted;
    created.loading = loadUrl(reference, size, path, signal).then((url) => {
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
    if (entry.users > 0) return;
    // One that failed is tried again by its next user.
    if (!entry.url || reference.loadUrl) forget(path);
    else idle.add(path);
    if (idle.size > MAX_IDLE) forget(idle.values().next().value);
  };
  return {loading: entry.loading, release};
}
