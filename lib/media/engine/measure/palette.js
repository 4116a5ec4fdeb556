const MAX_COLORS = 6;
const ROUNDS = 6;
const MIN_SHARE = 0.005;

// Colours nearer than this would look like the same swatch twice.
const MIN_DISTANCE = 28 ** 2;

const distance = (a, b) =>
  (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2;

function nearest(centres, rgb) {
  let best = 0;
  let least = Infinity;
  for (let i = 0; i < centres.length; i++) {
    const gap = distance(centres[i].rgb, rgb);
    if (gap < least) {
      least = gap;
      best = i;
    }
  }
  return best;
}

/** The commonest colour, then each time the one that is worst served so far. */
function seedCentres(cells) {
  const gaps = cells.map(() => 3 * 255 ** 2);
  const centres = [];
  while (centres.length < MAX_COLORS) {
    const needs = cells.map(({share}, i) =>
      gaps[i] < MIN_DISTANCE ? 0 : share * gaps[i],
    );
    const greatest = Math.max(0, ...needs);
    if (greatest === 0) {
      break;
    }
    const centre = cells[needs.indexOf(greatest)];
    centres.push(centre);
    cells.forEach(({rgb}, i) => {
      gaps[i] = Math.min(gaps[i], distance(rgb, centre.rgb));
    });
  }
  return centres;
}

function moveCentres(centres, cells) {
  const clusters = centres.map(() => ({sums: [0, 0, 0], share: 0}));
  cells.forEach(({rgb, share}) => {
    const cluster = clusters[nearest(centres, rgb)];
    cluster.share += share;
    for (let channel = 0; channel < 3; channel++) {
      cluster.sums[channel] += rgb[channel] * share;
    }
  });
  return clusters
    .filter(({share}) => share > 0)
    .map(({sums, share}) => ({rgb: sums.map((sum) => sum / share), share}));
}

const toHex = (rgb) =>
  `#${rgb.map((n) => Math.round(n).toString(16).padStart(2, '0')).join('')}`;

/** Up to six k-means clusters of `{rgb, share}` cells, largest first. */
export function findPalette(cells) {
  let centres = seedCentres(cells);
  for (let round = 0; round < ROUNDS; round++) {
    centres = moveCentres(centres, cells);
  }
  return centres
    .filter(({share}) => share >= MIN_SHARE)
    .sort((a, b) => b.share - a.share)
    .map(({rgb}) => toHex(rgb));
}
