// A path goes into the database's journal before its file is made, and leaves
// it in the transaction that adds its row. So whatever the journal holds at
// the next start belongs to no reference.
import {forgetStrayFiles, listStrayFiles} from '../db';
import {clearStaging, remove} from '../platform/files';
import {clearPickerCopies} from '../platform/pickers';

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
  await listStrayFiles()
    .then((listed) => new Set(listed))
    .then((listed) => discard(paths.filter((path) => listed.has(path))))
    .catch(() => {});
}

/** Removes what a killed import left behind. Call once, at start. */
export async function sweepStrayFiles() {
  await Promise.allSettled([
    listStrayFiles().then(discard),
    clearStaging(),
    clearPickerCopies(),
  ]);
}
