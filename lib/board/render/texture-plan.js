// Which image each reference needs for its size on screen, within the budget.
import {boundsOf, extentOf, overlaps} from '../../db';
import {PREVIEW_SIDE} from '../../media';
import {displaySize} from '../../picture';
import {tilesIn} from '../../picture/pieces';
import {
  sideOf,
  TEXTURE_BUDGET,
  textureBytes,
} from '../../picture/texture-sizes';
import {centreOf, cornersOf, fitInside, grow, pieceIn, turn} from '../geometry';

/** Smallest first. */
export const SIZES = [16, 32, 64, 128, 256, 'thumbnail', 'preview'];
const THUMBNAIL = SIZES.indexOf('thumbnail');
// The rest is for the lightbox, which opens over the board.
const BOARD_BUDGET = 0.75 * TEXTURE_BUDGET;

const MARGIN_SHARE = 0.5;

/** The size in which all of a board's `count` pictures fit a third of its budget. */
export const smallestSize = (count) =>
  [64, 32].find((side) => count * textureBytes({}, side) <= BOARD_BUDGET / 3) ??
  16;

/** Pictures here are kept ready for a pan. */
export const surroundings = (view) =>
  grow(view, MARGIN_SHARE * Math.max(view.w, view.h));

/** The view, as an item that is turned sees it. */
const viewFrom = (item, view) =>
  boundsOf(
    cornersOf(view)
      .map((corner) => turn(corner, centreOf(item), -item.rotation))
      .map((corner) => ({...corner, w: 0, h: 0})),
  );

const longSide = ({width, height}) => Math.max(width, height);

/** The tiles of the picture that are in `view`, each with its box on the board. */
function tilesInView(item, reference, view, pixels) {
  const shown = displaySize(reference);
  const tiled = reference.kind === 'image';
  if (!tiled || Math.min(pixels, longSide(shown)) <= PREVIEW_SIDE) return [];
  const level = Math.max(0, Math.floor(Math.log2(longSide(shown) / pixels)));
  const picture = fitInside(item, shown.width / shown.height);
  const scale = picture.w / shown.width;
  const seen = viewFrom(item, view);
  const region = {
    x: (seen.x - picture.x) / scale,
    y: (seen.y - picture.y) / scale,
    width: seen.w / scale,
    height: seen.h / scale,
  };
  return tilesIn(shown, region, level).map((piece) =>
    pieceIn(picture, shown, piece),
  );
}

/**
 * Maps item ids to `{reference, size, tiles, inView}`, the most wanted first: what is in
 * `view`, from the front. `density` is device pixels per board unit.
 */
export function planTextures(items, references, view, density) {
  const shown = items.filter(({refId}) => references.get(refId)).reverse();
  const least = smallestSize(references.size);
  const lowest = SIZES.indexOf(least);
  const near = surroundings(view);
  const smallest = ({refId}) => textureBytes(references.get(refId), least);
  // Every item is promised the smallest size before any gets a larger one.
  let spare = shown.reduce((left, item) => left - smallest(item), BOARD_BUDGET);
  const plan = new Map();

  function choose(item, inView) {
    const reference = references.get(item.refId);
    const pixels = Math.max(item.w, item.h) * density;
    const needed = Math.min(
      pixels,
      PREVIEW_SIDE,
      longSide(reference) || pixels,
    );
    const extra = (size) => textureBytes(reference, size) - smallest(item);
    let rung = SIZES.findIndex((size) => sideOf(size) >= needed);
    if (!inView) rung = Math.min(rung, THUMBNAIL);
    if (rung < lowest || !overlaps(extentOf(item), near)) rung = lowest;
    while (rung > lowest && extra(SIZES[rung]) > spare) rung -= 1;
    spare -= extra(SIZES[rung]);

    const tiles = tilesInView(item, reference, view, pixels).filter(
      ({size}) => {
        if (textureBytes(reference, size) > spare) return false;
        spare -= textureBytes(reference, size);
        return true;
      },
    );
    plan.set(item.id, {reference, size: SIZES[rung], tiles, inView});
  }

  shown.forEach((item) => overlaps(extentOf(item), view) && choose(item, true));
  shown.forEach((item) => plan.has(item.id) || choose(item, false));
  return plan;
}
