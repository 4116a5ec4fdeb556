import {shareFile} from './share.web';

// A page cannot tell when a download has ended, so it allows for a slow disk.
const START_MS = 5000;
const BYTES_A_MS = 5000;

/** A picked zip as the engine reads it: where it lies. */
export const reachZip = async ({blob}) => ({blob});

/** Downloads a stored zip. */
export async function saveZip(path) {
  const name = path.split('/').pop();
  await shareFile({path, name, mimeType: 'application/zip'});
  return true;
}

/** How long the stored zip is still needed after `saveZip`. */
export const msStillNeeded = (bytes) => START_MS + bytes / BYTES_A_MS;
