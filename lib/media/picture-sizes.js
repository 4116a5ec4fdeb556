export const THUMBNAIL_SIDE = 512;
export const PREVIEW_SIDE = 2048;
export const TILE_SIDE = 1024;

/** The size that fits a square of `side`. Nothing is enlarged. */
export function fitWithin({width, height}, side) {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The size of a picture that was halved `level` times. */
export const levelSize = ({width, height}, level) => ({
  width: Math.ceil(width / 2 ** level),
  height: Math.ceil(height / 2 ** level),
});

/** A tile's place in its level's pixels, or null when there is no such tile. */
export function tileRect(size, {level, column, row}) {
  const whole = levelSize(size, level);
  const x = column * TILE_SIDE;
  const y = row * TILE_SIDE;
  const width = Math.min(TILE_SIDE, whole.width - x);
  const height = Math.min(TILE_SIDE, whole.height - y);
  const exists =
    [level, column, row].every((n) => Number.isInteger(n) && n >= 0) &&
    width > 0 &&
    height > 0;
  return exists ? {x, y, width, height} : null;
}
