const sharp = require('sharp');

const SQUARE = 28;
const BRIGHT_SHARE = 0.75;

const LINEAR = Float32Array.from({length: 256}, (_, level) => {
  const value = level / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});
const luminance = (r, g, b) =>
  Math.fround(0.2126 * LINEAR[r] + 0.7152 * LINEAR[g] + 0.0722 * LINEAR[b]);
const DARK_LIMIT = luminance(0x40, 0x40, 0x40);

/** A screenshot as luminances. `scale` is its pixels to a CSS pixel. */
async function readShot(bytes, scale = 1) {
  const {data, info} = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const light = new Float32Array(info.width * info.height);
  for (let i = 0; i < light.length; i++) {
    light[i] = luminance(data[3 * i], data[3 * i + 1], data[3 * i + 2]);
  }
  return {data, light, width: info.width, height: info.height, scale};
}

function eachPixel({width, height, scale}, box, visit) {
  const right = Math.min(width, Math.ceil(box.right * scale));
  const bottom = Math.min(height, Math.ceil(box.bottom * scale));
  for (let y = Math.max(0, Math.floor(box.top * scale)); y < bottom; y++) {
    for (let x = Math.max(0, Math.floor(box.left * scale)); x < right; x++)
      visit(y * width + x);
  }
}

/**
 * The first 28 px square that is mostly brighter than #404040, or null. Pictures
 * are excused except where something floats over them; samples always are.
 */
function findLightSquare(
  shot,
  {pictures = [], floating = [], samples = []} = {},
) {
  const {light, width, height, scale} = shot;
  const counted = new Uint8Array(light.length).fill(1);
  for (const [boxes, value] of [
    [pictures, 0],
    [floating, 1],
    [samples, 0],
  ]) {
    boxes.forEach((box) =>
      eachPixel(shot, box, (i) => {
        counted[i] = value;
      }),
    );
  }

  // Running totals give every square's count in four look-ups.
  const side = SQUARE * scale;
  const stride = width + 1;
  const totals = new Int32Array(stride * (height + 1));
  for (let y = 1, i = 0; y <= height; y++) {
    for (let x = 1, row = 0; x <= width; x++, i++) {
      if (counted[i] && light[i] > DARK_LIMIT) row += 1;
      const at = y * stride + x;
      totals[at] = totals[at - stride] + row;
      if (x >= side && y >= side) {
        const above = at - side * stride;
        const bright =
          totals[at] - totals[at - side] - totals[above] + totals[above - side];
        if (bright >= BRIGHT_SHARE * side * side) {
          return {x: (x - side) / scale, y: (y - side) / scale};
        }
      }
    }
  }
  return null;
}

/**
 * The contrast of the ink in a box with the lightest ground under it. `bare` is
 * the same screen with its text and icons taken away.
 */
function contrastIn(shot, bare, box) {
  let ink = 0;
  let ground = 0;
  eachPixel(shot, box, (i) => {
    if (shot.light[i] === bare.light[i]) return;
    ink = Math.max(ink, shot.light[i]);
    ground = Math.max(ground, bare.light[i]);
  });
  return (ink + 0.05) / (ground + 0.05);
}

module.exports = {contrastIn, findLightSquare, readShot};
