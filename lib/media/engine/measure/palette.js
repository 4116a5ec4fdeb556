const MAX_COLORS = 6;
const ROUNDS = 6;
const MIN_SHARE = 0.005;

// Colours nearer than this would look like the same swatch twice.
const MIN_DISTANCE = 28 ** 2;

function distance(a, b) {
  const red = a.red - b.red;
  const green = a.green - b.green;
  const blue = a.blue - b.blue;
  return red * red + green * green + blue * blue;
}

function nearest(centres, color) {
  let best = 0;
  let least = Infinity;
  for (let i = 0; i < centres.length; i++) {
    const gap = distance(centres[i], color);
    if (gap < least) {
      least = gap;
      best = i;
    }
  }
  return best;
}

/** The mean colour and the share of each `[red, green, blue, weight]` sum in use. */
export function meansOf(sums, total) {
  const means = [];
  for (let at = 0; at < sums.length; at += 4) {
    const weight = sums[at + 3];
    if (weight > 0) {
      means.push({
        red: sums[at] / weight,
        green: sums[at + 1] / weight,
        blue: sums[at + 2] / weight,
        share: weight / total,
      });
    }
  }
  return means;
}

/** The cell that the centres serve worst, after `gaps` has learnt of the `newest`. */
function worstServed(cells, gaps, newest) {
  let worst;
  let greatest = 0;
  for (let i = 0; i < cells.length; i++) {
    if (newest) gaps[i] = Math.min(gaps[i], distance(cells[i], newest));
    const need = gaps[i] < MIN_DISTANCE ? 0 : cells[i].share * gaps[i];
    if (need > greatest) {
      greatest = need;
      worst = cells[i];
    }
  }
  return worst;
}

/** The commonest colour, then each time the one that is worst served so far. */
function seedCentres(cells) {
  const gaps = new Float64Array(cells.length).fill(3 * 255 ** 2);
  const centres = [];
  while (centres.length < MAX_COLORS) {
    const centre = worstServed(cells, gaps, centres.at(-1));
    if (!centre) break;
    centres.push(centre);
  }
  return centres;
}

function moveCentres(centres, cells) {
  const sums = new Float64Array(centres.length * 4);
  for (const cell of cells) {
    const at = nearest(centres, cell) * 4;
    sums[at] += cell.red * cell.share;
    sums[at + 1] += cell.green * cell.share;
    sums[at + 2] += cell.blue * cell.share;
    sums[at + 3] += cell.share;
  }
  return meansOf(sums, 1);
}

const toHex = ({red, green, blue}) =>
  `#${[red, green, blue].map((n) => Math.round(n).toString(16).padStart(2, '0')).join('')}`;

/** Up to six k-means clusters of the cells from `meansOf`, largest first. */
export function findPalette(cells) {
  let centres = seedCentres(cells);
  for (let round = 0; round < ROUNDS; round++) {
    centres = moveCentres(centres, cells);
  }
  return centres
    .filter(({share}) => share >= MIN_SHARE)
    .sort((a, b) => b.share - a.share)
    .map(toHex);
}
