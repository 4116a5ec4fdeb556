import {adoptSnapshot, FORMAT_VERSION, LibraryError} from '../../db';
import {
  ARCHIVED_DATABASE,
  ImageDecoder,
  isOriginalPath,
  MediaError,
} from '../../media';
import {reachZip} from '../../platform/backup-file';
import {newStagingPath, releaseSource, remove} from '../../platform/files';
import {currentGeneration, databaseName} from '../../platform/generations';
import {isImporting, whileImporting} from '../running-imports';
import {discardUnswapped, folderOf, swapIn} from './swap';

const refusal = (cause, name) => new MediaError('bad-archive', {cause, name});

// Its files would land in a library that is about to go.
function refuseDuringImport() {
  if (isImporting()) throw new LibraryError('import-running');
}

/** The zip was held to its manifest. This holds the manifest to the database. */
function checkFiles(files, manifest) {
  const knownDamage = new Set(manifest.damaged);
  const unclaimed = new Set(Object.keys(manifest.files));
  unclaimed.delete(ARCHIVED_DATABASE);
  for (const {path, fileName, hash} of files) {
    unclaimed.delete(path);
    if (!isOriginalPath(path)) throw refusal('unexpected-file', path);
    const found = manifest.files[path];
    if (!knownDamage.has(path)) {
      if (!found) throw refusal('missing-file', fileName);
      if (hash && hash !== found) throw refusal('damaged-file', fileName);
    }
  }
  const [extra] = unclaimed;
  if (extra) throw refusal('unexpected-file', extra);
}

async function restore(zip, manifest, {keepPrevious, signal, onProgress}) {
  refuseDuringImport();
  const number = (await currentGeneration()).number + 1;
  const folder = folderOf(number);
  try {
    await whileImporting(async () => {
      await discardUnswapped();
      await ImageDecoder.unpackArchive(zip, folder, {
        signal,
        onProgress: (progress) => onProgress?.({step: 'unpacking', progress}),
      });
      onProgress?.({step: 'checking', progress: 1});
      const {files} = await adoptSnapshot(
        `${folder}/${ARCHIVED_DATABASE}`,
        databaseName(number),
      );
      checkFiles(files, manifest);
    });
    if (signal?.aborted) throw new MediaError('cancelled');
    refuseDuringImport();
    await swapIn({number, locked: manifest.locked, keepPrevious});
  } catch (error) {
    // What cannot be removed now goes at the next start.
    await discardUnswapped().catch(() => {});
    throw error;
  }
}

/**
 * Reads what a picked zip holds: `{exportedAt, references, locked}`. After its
 * `restore` has resolved, the library has to be started again. With `keepPrevious`,
 * no file of the current library is deleted. Call `discard` in the end.
 */
export async function openBackup(source, {signal} = {}) {
  const spare = newStagingPath();
  const discard = () =>
    Promise.allSettled([remove(spare), releaseSource(source)]);
  try {
    const zip = await reachZip(source, spare);
    const manifest = await ImageDecoder.readManifest(zip, {signal});
    const {formatVersion, exportedAt, references, locked} = manifest;
    if (formatVersion > FORMAT_VERSION) throw new LibraryError('newer-library');
    if (![formatVersion, exportedAt, references].every(Number.isInteger))
      throw refusal('not-library');
    return {
      exportedAt,
      references,
      locked,
      discard,
      restore: (options = {}) => restore(zip, manifest, options),
    };
  } catch (error) {
    await discard();
    throw error;
  }
}
