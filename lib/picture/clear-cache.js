import {remove, sizeOf} from '../platform/files';
import {dropUrls} from './urls';

const CACHE = 'cache';

export const pictureCacheSize = () => sizeOf(CACHE);

/**
 * Removes every cached picture. Screens that are mounted out of sight would
 * make theirs again at once, so none is made before `until` settles.
 */
export function clearPictureCache(until) {
  // After the drop below, which stops the pictures that are being made.
  const removed = Promise.resolve(CACHE).then(remove);
  dropUrls(Promise.allSettled([removed, until]));
  return removed;
}
