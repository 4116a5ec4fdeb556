import {localDateOf} from '../../basics/digits';
import {FORMAT_VERSION, snapshotForExport} from '../../db';
import {ARCHIVED_DATABASE, ImageDecoder} from '../../media';
import {newStagingPath, remove} from '../../platform/files';
import {whileImporting} from '../running-imports';

const zipName = (date) => `Reference Moodboard ${localDateOf(date)}.zip`;

async function write(folder, {locked, signal, onProgress}) {
  const now = new Date();
  const path = `${folder}/${zipName(now)}`;
  const database = {name: ARCHIVED_DATABASE, path: `${folder}/database`};
  const step = (name) => ({
    signal,
    onProgress: (progress) => onProgress?.({step: name, progress}),
  });

  const {references, files} = await snapshotForExport(database.path);
  const {bytes, damaged} = await ImageDecoder.writeArchive(
    {
      about: {
        formatVersion: FORMAT_VERSION,
        exportedAt: now.getTime(),
        references,
        locked: Boolean(locked),
      },
      files: [database, ...files.map((file) => ({...file, name: file.path}))],
    },
    path,
    step('writing'),
  );
  await remove(database.path);
  await ImageDecoder.unpackArchive({path}, undefined, step('checking'));

  const damagedPaths = new Set(damaged);
  const damagedNames = files
    .filter((file) => damagedPaths.has(file.path))
    .map(({fileName}) => fileName);
  return {path, bytes, references, damagedNames};
}

/**
 * Writes the whole library into one zip, and reads it back. Resolves to `{path,
 * bytes, references, damagedNames, discard}`. `locked` is whether the lock is on.
 */
export async function exportLibrary(options = {}) {
  const folder = newStagingPath();
  // What cannot be removed now goes at the next start.
  const discard = () => remove(folder).catch(() => {});
  try {
    return {...(await whileImporting(() => write(folder, options))), discard};
  } catch (error) {
    await discard();
    throw error;
  }
}
