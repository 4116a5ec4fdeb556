import {
  deleteTrashed,
  expectFiles,
  listExpiredTrash,
  storedPathsOf,
} from '../db';
import {
  discardStrayFiles,
  discardUnusedPictures,
  newThumbnailNote,
} from './stray-files';

/**
 * Deletes references from Trash for good, with their copies and cached pictures.
 * The rows go first, so a kill leaves only strays, which the next start removes.
 */
export async function purgeReferences(ids) {
  const note = newThumbnailNote();
  await expectFiles([note]);
  const gone = await deleteTrashed(ids);
  await discardStrayFiles(gone.flatMap(storedPathsOf));
  const keys = new Set(
    gone.flatMap(({contentHash, pictureKey}) => [contentHash, pictureKey]),
  );
  await discardUnusedPictures((key) => keys.has(key));
  await discardStrayFiles([note]);
}

export async function purgeExpiredTrash() {
  const ids = await listExpiredTrash();
  if (ids.length > 0) await purgeReferences(ids);
}
