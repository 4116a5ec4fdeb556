// How much of a board an export shows, and at what size.
import {boundsOf} from '../../db';
import {extentOf} from '../items';

const MARGIN = 24;
// Many viewers open no picture with a longer side.
const MAX_SIDE = 16384;
/** The engine holds the picture whole. An older iPhone's canvas ends at 4096². */
export const MAX_PIXELS = [64e6, 16e6];

/** The whole units around all content, with a margin. */
export function exportBounds(items) {
  const {x, y, w, h} = boundsOf(items.map(extentOf));
  const [left, top] = [Math.floor(x) - MARGIN, Math.floor(y) - MARGIN];
  return {
    x: left,
    y: top,
    w: Math.ceil(x + w) + MARGIN - left,
    h: Math.ceil(y + h) + MARGIN - top,
  };
}

/** `{width, height, scale}` at the `wanted` pixels a unit, or the most that fit. */
export function pngSize({w, h}, wanted, maxPixels = MAX_PIXELS[0]) {
  const scale = Math.min(
    wanted,
    MAX_SIDE / Math.max(w, h),
    Math.sqrt(maxPixels / (w * h)),
  );
  const pixels = (units) => Math.max(1, Math.round(units * scale));
  return {width: pixels(w), height: pixels(h), scale};
}
