import {errorCodes, saveDocuments} from '@react-native-documents/picker';

import {fileUrl} from './file-url';
import {copyIn, readablePath} from './files';

/** A picked zip as the engine reads it. Its page reads only the library folder. */
export async function reachZip(source, sparePath) {
  await copyIn(source, sparePath);
  return {path: sparePath};
}

/** Has the user save a stored zip, which iOS moves away. False when cancelled. */
export async function saveZip(path) {
  const file = await readablePath(path);
  try {
    const [{error}] = await saveDocuments({
      sourceUris: [fileUrl(file)],
      fileName: path.split('/').pop(),
      mimeType: 'application/zip',
    });
    if (error) throw new Error(error);
    return true;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return false;
    throw error;
  }
}

/** How long the stored zip is still needed after `saveZip`. */
export const msStillNeeded = () => 0;
