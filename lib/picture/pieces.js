// A piece is one cached picture, `size`, and the `rect` of the whole that it
// shows. `whole` is a width and height in the picture's own pixels.
import {
  levelSize,
  PREVIEW_SIDE,
  THUMBNAIL_SIDE,
  TILE_SIDE,
  tileRect,
} from '../media';

/** Images have tiles, and so have the stills of videos and PDFs. */
export const hasTiles = ({kind, loadUrl}) =>
  kind === 'image' || Boolean(loadUrl);

export const rectOf = ({width, height}) => ({x: 0, y: 0, width, height});

export const wholePiece = (whole, size) => ({size, rect: rectOf(whole)});

export function tilePiece(whole, tile) {
  const {x, y, width, height} = tileRect(whole, tile);
  const level = levelSize(whole, tile.level);
  const across = whole.width / level.width;
  const down = whole.height / level.height;
  return {
    size: tile,
    rect: {
      x: x * across,
      y: y * down,
      width: width * across,
      height: height * down,
    },
  };
}

function tileIndexes(start, length, pixels, levelPixels) {
  const span = (TILE_SIDE * pixels) / levelPixels;
  const first = Math.floor(Math.max(0, start) / span);
  const end = Math.min(
    Math.ceil((start + length) / span),
    Math.ceil(levelPixels / TILE_SIDE),
  );
  return Array.from({length: end - first}, (_, index) => first + index);
}

/** The pieces of one level that reach into a region. */
export function tilesIn(whole, {x, y, width, height}, level) {
  const halved = levelSize(whole, level);
  const columns = tileIndexes(x, width, whole.width, halved.width);
  return tileIndexes(y, height, whole.height, halved.height).flatMap((row) =>
    columns.map((column) => tilePiece(whole, {level, column, row})),
  );
}

/**
 * The fewest pieces that show `region` sharp at `scale` pixels for each of the
 * picture's. Past `maxTiles`, a softer level is taken.
 */
export function piecesFor(whole, region, scale, maxTiles = Infinity) {
  const longSide = Math.max(whole.width, whole.height);
  const needed = Math.floor(longSide * Math.min(1, scale));
  if (scale < 1 && needed <= THUMBNAIL_SIDE && longSide > THUMBNAIL_SIDE) {
    return [wholePiece(whole, 'thumbnail')];
  }
  let level = Math.max(0, Math.floor(Math.log2(1 / scale) + 0.01));
  while (needed > PREVIEW_SIDE && longSide / 2 ** level > PREVIEW_SIDE) {
    const tiles = tilesIn(whole, region, level);
    if (tiles.length <= maxTiles) return tiles;
    level += 1;
  }
  return [wholePiece(whole, 'preview')];
}

/** Where a picture lies on its stage, in dp, under a camera pose. */
export function boundsOn({stage, fit}, {x, y, zoom}) {
  const width = fit.width * zoom;
  const height = fit.height * zoom;
  return {
    x: (stage.width - width) / 2 + x,
    y: (stage.height - height) / 2 + y,
    width,
    height,
  };
}

// These fit the texture budget beside the previews of four pages.
const MAX_TILES_ON_STAGE = 20;

/** The tiles that are on stage, or none while the preview is sharp enough. */
export function tilesOnStage(whole, stage, bounds, pixelRatio) {
  const dp = bounds.width / whole.width;
  const region = {
    x: -bounds.x / dp,
    y: -bounds.y / dp,
    width: stage.width / dp,
    height: stage.height / dp,
  };
  return piecesFor(whole, region, dp * pixelRatio, MAX_TILES_ON_STAGE).filter(
    ({size}) => typeof size === 'object',
  );
}
