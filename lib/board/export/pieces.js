import {THUMBNAIL_SIDE} from '../../media';
import {aspectOf, displaySize, hasTiles} from '../../picture';
import {piecesFor, rectOf} from '../../picture/pieces';
import {fitInside, pieceIn} from '../geometry';

/**
 * The cached pictures that show an item's edited reference at `density` pixels a
 * unit, each `{size, box}`: the `whole` of it, and `tiles` when that is too soft.
 */
function piecesOf(item, reference, density) {
  const box = fitInside(item, aspectOf(reference));
  // A thumbnail is compressed harder, which is hidden only by shrinking it.
  const tiny = Math.max(box.w, box.h) * density <= THUMBNAIL_SIDE / 2;
  const whole = {size: tiny ? 'thumbnail' : 'preview', box};
  if (!hasTiles(reference)) return {whole, tiles: []};

  const shown = displaySize(reference);
  const unit = box.w / shown.width;
  const tiles = piecesFor(shown, rectOf(shown), unit * density)
    .filter(({size}) => typeof size === 'object')
    .map((piece) => pieceIn(box, shown, piece));
  return {whole, tiles};
}

/**
 * What `use({whole, tiles})` makes of an item's picture. When the original cannot
 * be read, as with an unplugged drive, its thumbnail stands in, and without one
 * the result is null. Either way the reference's id joins `job.incomplete`.
 */
export async function withPieces(item, density, job, use) {
  const reference = job.references.get(item.refId);
  const pieces = reference && piecesOf(item, reference, density);
  const attempts = pieces
    ? [pieces, {whole: {...pieces.whole, size: 'thumbnail'}, tiles: []}]
    : [];
  for (const attempt of attempts) {
    try {
      return await use(attempt, reference);
    } catch (error) {
      if (job.signal.aborted || error.code === 'storage-full') throw error;
      job.incomplete.add(item.refId);
    }
  }
  job.incomplete.add(item.refId);
  return null;
}
