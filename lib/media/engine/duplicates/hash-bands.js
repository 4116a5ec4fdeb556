const MAX_DISTANCE = 5;

// Of five differing bits, one half of the hash has two at most. They leave one
// of that half's three bands whole. Each band is [half, shift, bits].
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

/** The items and their halves sorted by one band: each bucket is a run in memory. */
function sortByBand(unsorted, shift, bits) {
  const count = unsorted.length;
  const mask = (1 << bits) - 1;
  const items = new Int32Array(count);
  const halves = new Int32Array(count);
  const ends = new Int32Array(mask + 2);
  for (let item = 0; item < count; item++) {
    ends[((unsorted[item] >>> shift) & mask) + 1] += 1;
  }
  for (let key = 1; key < ends.length; key++) ends[key] += ends[key - 1];
  for (let item = 0; item < count; item++) {
    const place = ends[(unsorted[item] >>> shift) & mask]++;
    items[place] = item;
    halves[place] = unsorted[item];
  }
  return {ends, items, halves};
}

const clearOneBit = (x) => x & (x - 1);

/** Calls `visit(a, b)` for a bucket's items whose halves differ in two bits at most. */
function scanBucket({items, halves}, start, end, visit) {
  for (let first = start; first < end; first++) {
    const half = halves[first];
    for (let second = first + 1; second < end; second++) {
      if (clearOneBit(clearOneBit(half ^ halves[second])) === 0) {
        visit(items[first], items[second]);
      }
    }
  }
}

/**
 * Takes distinct 64-bit hashes as two Int32Arrays. An item is a place in them.
 * `neighbours` maps an item to the later ones that are near it, if it has any.
 */
export function findNeighbours(hashes) {
  const {high, low} = hashes;
  const distance = (a, b) =>
    countBits(high[a] ^ high[b]) + countBits(low[a] ^ low[b]);
  const areNear = (a, b) => distance(a, b) <= MAX_DISTANCE;

  const neighbours = new Map();
  function link(a, b) {
    if (!areNear(a, b)) return;
    neighbours.set(a, (neighbours.get(a) ?? new Set()).add(b));
  }
  for (const [half, shift, bits] of BANDS) {
    const band = sortByBand(hashes[half], shift, bits);
    band.ends.forEach((end, key) =>
      scanBucket(band, key > 0 ? band.ends[key - 1] : 0, end, link),
    );
  }
  return {areNear, distance, neighbours};
}
