import {PREVIEW_SIDE, THUMBNAIL_SIDE, TILE_SIDE} from '../media';

export const TEXTURE_BUDGET = 200 * 1000 * 1000;

const SIDES = {thumbnail: THUMBNAIL_SIDE, preview: PREVIEW_SIDE};
// Four bytes a pixel, and a third more for the mipmaps.
const BYTES_PER_PIXEL = 16 / 3;

/** The most pixels on the long side of a whole picture of this size. */
export const sideOf = (size) => SIDES[size] ?? size;

/** The most memory that a Skia image of this size can take. */
export function textureBytes({width, height, editRecipe}, size) {
  if (typeof size === 'object') return TILE_SIDE ** 2 * BYTES_PER_PIXEL;
  // A crop can have any shape.
  const shape =
    width && height && !editRecipe
      ? Math.min(width / height, height / width)
      : 1;
  return sideOf(size) ** 2 * shape * BYTES_PER_PIXEL;
}
