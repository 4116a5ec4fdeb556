const sharp = require('sharp');

const CARD = ['#d02020', '#20a040', '#2040c0', '#e0c030'];

const rgbOf = (hex) => [...Buffer.from(hex.slice(1), 'hex')];

/** A sharp pipeline of four flat quadrants, in reading order. */
function card(width, height, colors = CARD) {
  const raw = {width: 2, height: 2, channels: rgbOf(colors[0]).length};
  return sharp(Buffer.from(colors.flatMap(rgbOf)), {raw}).resize(
    width,
    height,
    {fit: 'fill', kernel: 'nearest'},
  );
}

/** The size and the mean colour of each quadrant, as seen on white. */
async function look(bytes) {
  const {data, info} = await sharp(bytes)
    .flatten({background: '#ffffff'})
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  const sums = CARD.map(() => [0, 0, 0, 0]);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i += 3) {
      const sum = sums[2 * (2 * y >= height) + (2 * x >= width)];
      sum[0] += data[i];
      sum[1] += data[i + 1];
      sum[2] += data[i + 2];
      sum[3] += 1;
    }
  }
  const quadrants = sums.map((sum) => sum.slice(0, 3).map((n) => n / sum[3]));
  return {width, height, quadrants};
}

/** The largest difference in any channel from the expected quadrant colours. */
async function colorError(bytes, expected = CARD) {
  const {quadrants} = await look(bytes);
  const wanted = expected.flatMap(rgbOf);
  return Math.max(...quadrants.flat().map((n, i) => Math.abs(n - wanted[i])));
}

const bitsApart = (a, b) =>
  (BigInt(`0x${a}`) ^ BigInt(`0x${b}`)).toString(2).replaceAll('0', '').length;

module.exports = {bitsApart, CARD, card, colorError, look};
