import {MediaError} from '../media';
import {newStagingPath, remove, sourceAt} from '../platform/files';
import {importFiles} from './import-files';

/**
 * Adds the picture that `write(path)` puts in the library folder, so that its
 * bytes never cross the app's thread. `name` gains the picture's extension.
 * Resolves to its id, or rejects with a MediaError.
 */
export async function importWritten({name, write}, {folderId, ...fields}) {
  const path = newStagingPath();
  try {
    await write(path);
    const source = {...(await sourceAt(path)), name, unnamed: true};
    const {added, skipped} = await importFiles([source], {folderId, fields});
    if (added.length > 0) return added[0];
    throw new MediaError(
      skipped[0]?.code ?? 'unsupported',
      skipped[0]?.details,
    );
  } finally {
    await remove(path);
  }
}
