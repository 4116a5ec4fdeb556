import {findPalette, meansOf} from './palette';

const CELLS = 16 ** 3;

// Every third pixel of a full thumbnail gives the same shares, sooner.
const MANY_PIXELS = 100000;

/** The mean colour and share of each cell of a 16 × 16 × 16 RGB cube in use. */
function histogram({data}) {
  const pixels = new Int32Array(data.buffer);
  const step = pixels.length > MANY_PIXELS ? 3 : 1;
  const sums = new Float64Array(CELLS * 4);
  let total = 0;
  for (let i = 0; i < pixels.length; i += step) {
    const abgr = pixels[i];
    const red = abgr & 255;
    const green = (abgr >> 8) & 255;
    const blue = (abgr >> 16) & 255;
    // A pixel counts as much as it shows.
    const alpha = abgr >>> 24;
    const at = (((red >> 4) << 8) | (green & 0xf0) | (blue >> 4)) * 4;
    sums[at] += red * alpha;
    sums[at + 1] += green * alpha;
    sums[at + 2] += blue * alpha;
    sums[at + 3] += alpha;
    total += alpha;
  }
  return meansOf(sums, total);
}

const binOf = ({red, green, blue}) =>
  (red >> 6) * 16 + (green >> 6) * 4 + (blue >> 6);

/** The per-mille share of each of 64 RGB bins, and the main colours. */
export function measureColors(pixels) {
  const cells = histogram(pixels);
  const bins = new Array(64).fill(0);
  for (const cell of cells) bins[binOf(cell)] += cell.share;
  return {
    colorBins: bins.map((share) => Math.round(share * 1000)),
    palette: findPalette(cells),
  };
}
