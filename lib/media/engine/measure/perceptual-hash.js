const GRID = 32;
const WAVES = 8;

// Its luma, in thousandths of a grey level.
const WHITE = 255000;

// In grey levels. Weaker waves are compression noise.
const NOISE = 0.02;
const FLAT = 0.1;

const COSINES = Array.from({length: WAVES}, (_, wave) =>
  Float64Array.from(
    {length: GRID},
    (__, i) => Math.cos(((2 * i + 1) * wave * Math.PI) / (2 * GRID)) / GRID,
  ),
);

const onWhite = (value, alpha) => 255 - (255 - value) * alpha * (1 / 255);

/** Each overlap of a pixel and a cell, along a side of this length. */
function overlaps(length) {
  const found = [];
  for (let pixel = 0; pixel < length; pixel++) {
    const from = (pixel * GRID) / length;
    const to = ((pixel + 1) * GRID) / length;
    for (let cell = Math.floor(from); cell < to; cell++) {
      const share = Math.min(to, cell + 1) - Math.max(from, cell);
      found.push({pixel, cell, share});
    }
  }
  return found;
}

// Whole pixels and whole numbers, since this loop is most of the hash's time.
function addGreys(band, pixels, share) {
  const scale = share / WHITE;
  for (let x = 0; x < band.length; x++) {
    const abgr = pixels[x];
    const luma =
      299 * (abgr & 255) +
      587 * ((abgr >> 8) & 255) +
      114 * ((abgr >> 16) & 255);
    band[x] += (255 * WHITE - (WHITE - luma) * (abgr >>> 24)) * scale;
  }
}

/** The grid's rows of grey, each cell the mean of the area that it covers. */
function averageByArea({data, width, height}) {
  const pixels = new Int32Array(data.buffer);
  const bands = Array.from({length: GRID}, () => new Float64Array(width));
  for (const {pixel: y, cell, share} of overlaps(height)) {
    addGreys(bands[cell], pixels.subarray(y * width), share);
  }
  const across = overlaps(width);
  return bands.map((band) => {
    const row = new Float64Array(GRID);
    for (const {pixel, cell, share} of across) row[cell] += band[pixel] * share;
    return row;
  });
}

const transform = (values) =>
  COSINES.map((wave) => values.reduce((sum, n, i) => sum + n * wave[i], 0));

/** The lowest 8 × 8 terms of the grid's cosine transform. */
function lowWaves(pixels) {
  const rows = averageByArea(pixels).map(transform);
  return COSINES.flatMap((_, u) => transform(rows.map((row) => row[u])));
}

// A picture with no light and shade has only its colour to be told apart by.
// Multiplying spreads that colour over all the bits.
function flatColorHash({data}) {
  const sums = [0, 0, 0];
  for (let i = 0; i < data.length; i += 4) {
    for (let channel = 0; channel < 3; channel++) {
      sums[channel] += onWhite(data[i + channel], data[i + 3]);
    }
  }
  const color = sums.reduce(
    (code, sum) => code * 16 + Math.round(sum / (data.length / 4) / 17),
    1,
  );
  return BigInt.asUintN(64, BigInt(color) * 0x9e3779b97f4a7c15n);
}

function waveHash(waves) {
  const median = [...waves].sort((a, b) => a - b)[waves.length / 2 - 1];
  // Half the waves of a symmetric picture are zero, which is then the median.
  const bits = waves.map((wave) => Number(wave > median + NOISE));
  return BigInt(`0b${bits.join('')}`);
}

/** A 64-bit DCT hash, in hex, of the picture as it is seen on white. */
export function perceptualHash(pixels) {
  const waves = lowWaves(pixels);
  const flat = waves.slice(1).every((wave) => Math.abs(wave) < FLAT);
  const hash = flat ? flatColorHash(pixels) : waveHash(waves);
  return hash.toString(16).padStart(16, '0');
}
