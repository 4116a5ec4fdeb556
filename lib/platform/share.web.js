import {blobOf} from './files.web';
import {safeFileName} from './safe-file-name';

// The download has long since started by then.
const URL_LIFE_MS = 60_000;

/** A download needs no copy. */
export const clearOutbox = async () => {};

/** Downloads a stored file under `name`. */
export async function shareFile({path, name, mimeType}) {
  const href = URL.createObjectURL(
    new Blob([await blobOf(path)], {type: mimeType}),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: safeFileName(name),
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), URL_LIFE_MS);
}
