import {
  deleteTrashed,
  expectFiles,
  listBoardIdsWithout,
  listExpiredTrash,
  storedPathsOf,
} from '../db';
import {EXPORT_FOLDER, SHEET_FOLDER} from '../media';
import {namesIn} from '../platform/files';
import {clearOutbox} from '../platform/share';
import {
  discardStrayFiles,
  discardUnusedPictures,
  newThumbnailNote,
} from './stray-files';

/** A board's sheets hold small copies of its pictures, also once it is deleted. */
async function sheetFoldersWith(ids) {
  const clear = new Set(await listBoardIdsWithout(ids));
  return (await namesIn(SHEET_FOLDER))
    .filter((boardId) => !clear.has(boardId))
    .map((boardId) => `${SHEET_FOLDER}/${boardId}`);
}

/**
 * Deletes references from Trash for good, with their copies, pictures and exports.
 * The rows go first, so a kill leaves only strays, which the next start removes.
 */
export async function purgeReferences(ids) {
  const leftovers = [
    newThumbnailNote(),
    EXPORT_FOLDER,
    ...(await sheetFoldersWith(ids)),
  ];
  await expectFiles(leftovers);
  const gone = await deleteTrashed(ids);
  await discardStrayFiles(gone.flatMap(storedPathsOf));
  const keys = new Set(
    gone.flatMap(({contentHash, pictureKey}) => [contentHash, pictureKey]),
  );
  await discardUnusedPictures((key) => keys.has(key));
  await discardStrayFiles(leftovers);
  // The references are gone either way, and the next share clears it too.
  await clearOutbox().catch(() => {});
}

export async function purgeExpiredTrash() {
  const ids = await listExpiredTrash();
  if (ids.length > 0) await purgeReferences(ids);
}
