import {
  addReferences,
  ensureFolderPath,
  expectFiles,
  forgetStrayFiles,
  storedPathsOf,
} from '../db';
import {ImageDecoder} from '../media';
import {releaseSource} from '../platform/files';
import {causeOf, mayPass} from './causes';
import {createSideFileFinder} from './match-side-file';
import {createOrderedBatches} from './ordered-batches';
import {whileImporting} from './running-imports';
import {withoutSystemFiles} from './screening';
import {mayHaveSideFiles} from './side-files';
import {afterSweep, discardStrayFiles, newThumbnailNote} from './stray-files';
import {planItem, takeIn} from './take-in';

// Each commit moves every tile of the grid, which takes time from the import
// and unsettles a user who is scrolling. So only the first screenful comes quickly.
const restAfter = (commits) => (commits === 1 ? 1000 : 5000);

// A folder is made when its first file is ready, so that a tree of other
// things leaves no empty folders.
function createFolderFinder(rootId) {
  const ids = new Map([['', rootId]]);
  return async (names = []) => {
    const key = names.join('/');
    if (!ids.has(key)) ids.set(key, await ensureFolderPath(rootId, names));
    return ids.get(key);
  };
}

async function runImport(sources, {folderId, fields, signal, onProgress} = {}) {
  const items = withoutSystemFiles(sources).map(planItem);
  const folderIdOf = createFolderFinder(folderId);
  const added = [];
  let done = 0;

  function skip(item, cause) {
    if (cause.code === 'cancelled') return;
    const {folders = [], name} = item.source;
    item.skipped = {name: [...folders, name].join('/'), ...cause};
  }

  async function commit(batch) {
    const ready = batch.filter(({row}) => row);
    try {
      const rows = [];
      for (const {row, source} of ready) {
        rows.push({
          ...row,
          ...fields,
          folderId: await folderIdOf(source.folders),
        });
      }
      await afterSweep();
      if (rows.length > 0) await addReferences(rows);
      ready.forEach((item) => {
        added.push(item.id);
        const kept = storedPathsOf(item.row);
        item.strays = item.strays.filter((path) => !kept.includes(path));
        item.row = null;
      });
      await Promise.allSettled(ready.map(({source}) => source.onImported?.()));
    } catch (error) {
      ready.forEach((item) => skip(item, causeOf(error, 'not-saved')));
    }
    // At once, since a refused file may be what filled the disk.
    await discardStrayFiles(batch.flatMap((item) => item.strays.splice(0)));
  }

  const batches = createOrderedBatches(commit, restAfter);
  const find = createSideFileFinder(items.map(({source}) => source));
  const claimed = new Set();
  const unusedPaths = [];

  async function work(queue) {
    for (let next = queue.next(); !next.done; next = queue.next()) {
      const [index, item] = next.value;
      const isSideFile = claimed.has(item.source);
      if (isSideFile || signal?.aborted) {
        unusedPaths.push(...item.strays.splice(0));
      } else {
        try {
          item.row = await takeIn(item, {find, claimed, signal});
        } catch (error) {
          skip(item, causeOf(error, 'unreadable'));
        }
      }
      batches.put(index, item);
      if (isSideFile || item.row || item.skipped) {
        done += 1;
        onProgress?.({done, total: items.length, skipped: item.skipped});
      }
    }
  }

  // Twice the engine's width: while one file is decoded, the next is copied.
  function workOn(wanted, width = 2 * ImageDecoder.parallelism) {
    const queue = [...items.entries()]
      .filter(([, {source}]) => wanted(source))
      .values();
    return Promise.all(Array.from({length: width}, () => work(queue)));
  }

  const listSkipped = () => items.flatMap(({skipped}) => skipped ?? []);
  const thumbnailNote = newThumbnailNote();
  const journalled = await expectFiles([
    thumbnailNote,
    ...items.flatMap(({strays}) => strays),
  ]).then(
    () => true,
    (error) => items.forEach((item) => skip(item, causeOf(error, 'not-saved'))),
  );
  if (journalled) {
    // Models first, since they decide which pictures are only their textures.
    // One at a time, since they share one page and are heavy on memory.
    await workOn(mayHaveSideFiles, 1);
    await workOn((source) => !mayHaveSideFiles(source));
    await batches.close();
    // Otherwise the engine may have made, or still make, a thumbnail for no row.
    if (!signal?.aborted && !listSkipped().some(mayPass)) {
      unusedPaths.push(thumbnailNote);
    }
    if (unusedPaths.length > 0)
      await forgetStrayFiles(unusedPaths).catch(() => {});
  }
  await Promise.allSettled(sources.map(releaseSource));
  return {added, skipped: listSkipped()};
}

/**
 * Copies sources into the library, and resolves to `{added, skipped}`: ids,
 * and `{name, code, details}`, both in the order given. It never rejects.
 * Cancelling keeps what was finished. `onProgress` gets `{done, total}`, and
 * `skipped` when that file was. `fields` go into every row.
 */
export const importFiles = (sources, options) =>
  whileImporting(() => runImport(sources, options));
