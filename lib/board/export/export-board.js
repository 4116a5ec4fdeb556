import {createTurns} from '../../basics/turns';
import {getPlacedReferences} from '../../db';
import {EXPORT_FOLDER} from '../../media';
import {loadSkia} from '../../platform/skia';

const PNG = {
  extension: 'png',
  mimeType: 'image/png',
  load: async () => (await import('./write-png')).writePng,
};

export const FORMATS = {
  png1: {...PNG, scale: 1},
  png2: {...PNG, scale: 2},
  pdf: {
    extension: 'pdf',
    mimeType: 'application/pdf',
    load: async () => (await import('./write-pdf')).writePdf,
  },
};

const inTurn = createTurns();

async function write(format, job) {
  const {extension, mimeType, scale, load} = FORMATS[format];
  const path = `${EXPORT_FOLDER}/board.${extension}`;
  const ids = [...new Set(job.items.flatMap(({refId}) => refId ?? []))];
  const references = await getPlacedReferences(ids);
  const incomplete = new Set();
  await loadSkia();
  const writer = await load();
  const {reduced} = await writer(path, {...job, scale, references, incomplete});
  const name = `${job.title}${scale > 1 ? `@${scale}x` : ''}.${extension}`;
  return {file: {path, name, mimeType}, reduced, incomplete: incomplete.size};
}

/**
 * Writes `{title, items, colors, signal, onProgress}` in one of FORMATS. Resolves
 * to the `file`, its size in pixels if it was `reduced` to fit, and the number
 * of references that are `incomplete`.
 */
export function exportBoard(format, job) {
  // A cancelled export has the same path as the next, which waits for it to end.
  return inTurn(() => write(format, job));
}
