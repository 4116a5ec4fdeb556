// How a web engine draws a line of text to bitmaps, for the page and for the
// media engine alike.

const PATCH_SIDE = 1024;
// Room around the baseline for stacked accents and overhangs, in ems.
const ROOM = {above: 1.25, below: 0.5, beside: 0.25};
// A little finer than the screen, since patches do not lie on its pixels.
const OVERSAMPLE = 1.25;

export const lineFont = (size) =>
  `${size}px -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif`;

/** The starts of the patches along one side that reach into `from`..`to`. */
function startsIn(length, from, to) {
  const first = Math.floor(Math.max(0, from) / PATCH_SIDE);
  const count = Math.ceil(Math.min(length, to) / PATCH_SIDE) - first;
  return Array.from({length: count}, (_, n) => (first + n) * PATCH_SIDE);
}

function drawStretched(context, {text, color, rtl}, em, width) {
  Object.assign(context, {
    font: lineFont(em),
    fillStyle: color,
    direction: rtl ? 'rtl' : 'ltr',
    textAlign: 'left',
  });
  // Widths do not scale exactly with the font, and the line must keep its own.
  context.scale(width / context.measureText(text).width, 1);
  context.fillText(text, 0, 0);
}

/**
 * The bitmaps that show a line at `density` pixels a unit, or those in `region`.
 * Each has `pixels`, its `rect` in units, a cache `key` and `draw(context)`.
 */
export function linePatches(line, density, region) {
  // Powers of two, so that a zoom or a resize mostly meets the same patches.
  const wanted = Math.max(2, line.size * density * OVERSAMPLE);
  const em = 2 ** Math.ceil(Math.log2(wanted));
  const scale = em / line.size;
  const left = line.x - ROOM.beside * line.size;
  const top = line.y - ROOM.above * line.size;
  const width = Math.ceil(line.width * scale + 2 * ROOM.beside * em);
  const height = Math.ceil((ROOM.above + ROOM.below) * em);
  const {x, y, w, h} = region ?? {x: left, y: top, w: Infinity, h: Infinity};
  const columns = startsIn(width, (x - left) * scale, (x + w - left) * scale);
  const rows = startsIn(height, (y - top) * scale, (y + h - top) * scale);

  function patchAt(column, row) {
    const pixels = {
      width: Math.min(PATCH_SIDE, width - column),
      height: Math.min(PATCH_SIDE, height - row),
    };
    return {
      pixels,
      key: [em, column, row, line.color, line.rtl, line.text].join(),
      rect: {
        x: left + column / scale,
        y: top + row / scale,
        width: pixels.width / scale,
        height: pixels.height / scale,
      },
      draw(context) {
        context.translate(ROOM.beside * em - column, ROOM.above * em - row);
        drawStretched(context, line, em, line.width * scale);
      },
    };
  }
  return rows.flatMap((row) => columns.map((column) => patchAt(column, row)));
}
