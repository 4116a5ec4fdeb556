import {saveDocuments} from '@react-native-documents/picker';

import {fileUrl} from './file-url';
import {copyIn, readablePath} from './files';
import {whenCancelled} from './picker-cancel';

/** A picked zip as the engine reads it. Its page reads only the library folder. */
export async function reachZip(source, sparePath) {
  await copyIn(source, sparePath);
  return {path: sparePath};
}

/** Has the user save a stored zip, which iOS moves away. False when cancelled. */
export async function saveZip(path) {
  const file = await readablePath(path);
  const saved = await saveDocuments({
    sourceUris: [fileUrl(file)],
    fileName: path.split('/').pop(),
    mimeType: 'application/zip',
  }).catch(whenCancelled(null));
  if (saved?.[0].error) throw new Error(saved[0].error);
  return Boolean(saved);
}

/** How long the stored zip is still needed after `saveZip`. */
export const msStillNeeded = () => 0;
