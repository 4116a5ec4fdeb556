const MAX_DISTANCE = 5;

// Five differing bits can spoil five bands at most, so near hashes share one
// of these six whole. Each is [half, shift, bits].
const BANDS = ['high', 'low'].flatMap((half) => [
  [half, 0, 11],
  [half, 11, 11],
  [half, 22, 10],
]);

function countBits(x) {
  const pairs = x - ((x >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** The hashes sorted by one band, so that each bucket is a run in memory. */
function sortByBand(hashes, [half, shift, bits]) {
  const keys = hashes[half].map((x) => (x >>> shift) & ((1 << bits) - 1));
  const [items, places, high, low] = [0, 1, 2, 3].map(
    () => new Int32Array(keys.length),
  );
  const ends = new Int32Array((1 << bits) + 1);
  for (let item = 0; item < keys.length; item++) ends[keys[item] + 1] += 1;
  for (let key = 1; key < ends.length; key++) ends[key] += ends[key - 1];
  for (let item = 0; item < keys.length; item++) {
    const place = ends[keys[item]]++;
    places[item] = place;
    items[place] = item;
    high[place] = hashes.high[item];
    low[place] = hashes.low[item];
  }
  return {keys, ends, items, places, high, low};
}

function addNear(found, item, {keys, ends, items, places, high, low}) {
  const own = places[item];
  const ownHigh = high[own];
  const ownLow = low[own];
  for (let place = own + 1, end = ends[keys[item]]; place < end; place++) {
    if (
      countBits(ownHigh ^ high[place]) + countBits(ownLow ^ low[place]) <=
      MAX_DISTANCE
    ) {
      found.push(items[place]);
    }
  }
}

/** Indexes 64-bit hashes, given as two Int32Arrays. An item is a place in them. */
export function indexHashes({high, low}) {
  const bands = BANDS.map((band) => sortByBand({high, low}, band));
  const distance = (a, b) =>
    countBits(high[a] ^ high[b]) + countBits(low[a] ^ low[b]);
  return {
    areNear: (a, b) => distance(a, b) <= MAX_DISTANCE,
    /** The later items that are near this one, nearest first. */
    nearAfter(item) {
      const found = [];
      for (const band of bands) addNear(found, item, band);
      if (found.length < 2) return found;
      return [...new Set(found)].sort(
        (a, b) => distance(item, a) - distance(item, b) || a - b,
      );
    },
  };
}
