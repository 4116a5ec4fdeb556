import {createTurns} from '../basics/turns';
import {EXPORT_FOLDER, ImageDecoder} from '../media';
import {remove} from '../platform/files';
import {loadBaker} from './baker';
import {displaySize} from './display-size';
import {isLossless} from './encoding';
import {isEdited} from './recipe';
import {writeInParts} from './write-in-parts';

const inTurn = createTurns();

function nameOf(reference, extension) {
  const stem = reference.fileName.replace(/\.[a-z0-9]{2,5}$/i, '');
  return `${stem}-${isEdited(reference) ? 'edited' : 'copy'}.${extension}`;
}

async function write(reference, path) {
  const {uri} = reference;
  const lossless = isLossless(reference);
  if (!isEdited(reference)) {
    await ImageDecoder.fullSize(uri, path, {lossless, urgent: true});
    return;
  }
  const {bakeRegion} = await loadBaker();
  const picture = {...displaySize(reference), lossless};
  await writeInParts(path, picture, async (region, partPath) => {
    const source = `${partPath}-source.img`;
    await bakeRegion(reference, region, partPath, (rect) =>
      ImageDecoder.region(uri, rect, source).then(() => source),
    );
    await remove(source);
  });
}

function explain(error) {
  if (error.details?.limit !== 'canvas') throw error;
  const {width, height} = error.details;
  throw new Error(`This device cannot hold ${width} × ${height} pixels`);
}

/**
 * Writes an image reference at full size with its edits, and resolves to
 * `{path, name, mimeType}`. The file is made from pixels, so it has no metadata.
 */
export async function exportPicture(reference) {
  const [extension, mimeType] = isLossless(reference)
    ? ['png', 'image/png']
    : ['jpg', 'image/jpeg'];
  const path = `${EXPORT_FOLDER}/${reference.id}.${extension}`;
  // Exports take turns, since each holds a whole picture in the engine.
  await inTurn(() => write(reference, path)).catch(explain);
  return {path, name: nameOf(reference, extension), mimeType};
}
