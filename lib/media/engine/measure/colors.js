import {findPalette} from './palette';

const CELLS = 16 ** 3;

// Every third pixel of a full thumbnail gives the same shares, sooner.
const MANY_PIXELS = 100000;

/** The mean colour and share of each cell of a 16 × 16 × 16 RGB cube in use. */
function histogram({data, width, height}) {
  const step = width * height > MANY_PIXELS ? 12 : 4;
  const sums = new Float64Array(CELLS * 4);
  let total = 0;
  for (let i = 0; i < data.length; i += step) {
    const red = data[i];
    const green = data[i + 1];
    const blue = data[i + 2];
    // A pixel counts as much as it shows.
    const alpha = data[i + 3];
    const at = (((red >> 4) << 8) | (green & 0xf0) | (blue >> 4)) * 4;
    sums[at] += red * alpha;
    sums[at + 1] += green * alpha;
    sums[at + 2] += blue * alpha;
    sums[at + 3] += alpha;
    total += alpha;
  }
  const cells = [];
  for (let at = 0; at < sums.length; at += 4) {
    const weight = sums[at + 3];
    if (weight > 0) {
      const rgb = [
        sums[at] / weight,
        sums[at + 1] / weight,
        sums[at + 2] / weight,
      ];
      cells.push({rgb, share: weight / total});
    }
  }
  return cells;
}

const binOf = ([red, green, blue]) =>
  (red >> 6) * 16 + (green >> 6) * 4 + (blue >> 6);

/** The per-mille share of each of 64 RGB bins, and the main colours. */
export function measureColors(pixels) {
  const cells = histogram(pixels);
  const bins = new Array(64).fill(0);
  cells.forEach(({rgb, share}) => {
    bins[binOf(rgb)] += share;
  });
  return {
    colorBins: bins.map((share) => Math.round(share * 1000)),
    palette: findPalette(cells),
  };
}
