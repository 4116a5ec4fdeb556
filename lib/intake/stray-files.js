// A path goes into the database's journal before its file is made, and leaves
// it in the transaction that adds its row. So whatever the journal holds at
// the next start belongs to no reference.
import {
  eraseScratchDatabase,
  findUnusedPictureKeys,
  forgetStrayFiles,
  listStrayFiles,
  newId,
  strayFilesAmong,
} from '../db';
import {EXPORT_FOLDER, PICTURE_FOLDERS, THUMBNAIL_FOLDER} from '../media';
import {clearStaging, namesIn, remove} from '../platform/files';
import {clearPickerCopies} from '../platform/pickers';

let sweeping = Promise.resolve();

// What can't be removed now stays listed for the next start.
async function discard(paths) {
  const removed = [];
  for (const path of paths) {
    await remove(path).then(
      () => removed.push(path),
      () => {},
    );
  }
  await forgetStrayFiles(removed);
}

/** Removes those of `paths` that no row has claimed. It never rejects. */
export async function discardStrayFiles(paths) {
  if (paths.length === 0) return;
  await strayFilesAmong(paths)
    .then(discard)
    .catch(() => {});
}

/**
 * A thumbnail is named by a hash that nobody knows in advance. This journal
 * entry stands for all that an import makes.
 */
export const newThumbnailNote = () => `${THUMBNAIL_FOLDER}/pending-${newId()}`;

// An edited picture's name adds a dash and its recipe.
const keyOf = (name) => name.split(/[-.]/)[0];

/** Removes the cached pictures that no reference has, of the keys that are `suspect`. */
export async function discardUnusedPictures(suspect = () => true) {
  for (const folder of PICTURE_FOLDERS) {
    const names = (await namesIn(folder)).filter((name) =>
      suspect(keyOf(name)),
    );
    const unused = new Set(await findUnusedPictureKeys(names.map(keyOf)));
    await discard(
      names
        .filter((name) => unused.has(keyOf(name)))
        .map((name) => `${folder}/${name}`),
    );
  }
}

async function sweepJournal() {
  const paths = await listStrayFiles();
  if (paths.length === 0) return;
  await discardUnusedPictures();
  await discard(paths);
}

/** Removes what exports and a killed import left behind. Call once, at start. */
export async function sweepStrayFiles() {
  sweeping = Promise.allSettled([
    sweepJournal(),
    clearStaging(),
    eraseScratchDatabase(),
    remove(EXPORT_FOLDER),
    clearPickerCopies(),
  ]);
  await sweeping;
}

/** New rows wait for this, so that no thumbnail goes while a tile shows it. */
export const afterSweep = () => sweeping;
