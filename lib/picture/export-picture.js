import {withBaker} from './baker';
import {ensureOriginal} from './cache';
import {isLossless} from './encoding';
import {isEdited} from './recipe';

function nameOf(reference, extension) {
  const stem = reference.fileName.replace(/\.[a-z0-9]{2,5}$/i, '');
  return `${stem}-${isEdited(reference) ? 'edited' : 'copy'}.${extension}`;
}

/**
 * Writes an image reference at full size with its edits, and resolves to
 * `{path, name, mimeType}`. The file is made from pixels, so it has no metadata.
 */
export async function exportPicture(reference) {
  const [extension, mimeType] = isLossless(reference)
    ? ['png', 'image/png']
    : ['jpg', 'image/jpeg'];
  const path = `cache/exports/${reference.id}.${extension}`;
  await withBaker(({bakeFullSize}) =>
    bakeFullSize(reference, path, (size) => ensureOriginal(reference, size)),
  );
  return {path, name: nameOf(reference, extension), mimeType};
}
