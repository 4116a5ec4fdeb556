const sharp = require('sharp');

const redTexture = () =>
  sharp({create: {width: 4, height: 4, channels: 3, background: '#ff0000'}})
    .png()
    .toBuffer();

const pixelsOf = (picture) =>
  sharp(picture).removeAlpha().raw().toBuffer({resolveWithObject: true});

/** Whether the middle of a picture is red. */
async function isRed(picture) {
  const {data, info} = await pixelsOf(picture);
  const [red, green] = data.subarray(
    3 * ((info.height >> 1) * info.width + (info.width >> 1)),
  );
  return red > 100 && green < red / 2;
}

/** Measures what is brighter than `level`, in shares of the picture's sides. */
async function shapeIn(picture, level) {
  const {data, info} = await pixelsOf(picture);
  const xs = [];
  const ys = [];
  for (let at = 0; at < data.length / 3; at++) {
    if (Math.max(data[3 * at], data[3 * at + 1], data[3 * at + 2]) > level) {
      xs.push((at % info.width) / info.width);
      ys.push(Math.floor(at / info.width) / info.height);
    }
  }
  const [left, right] = [Math.min, Math.max].map((pick) =>
    xs.reduce((a, b) => pick(a, b), xs[0]),
  );
  const [top, bottom] = [ys[0], ys.at(-1)];
  return {
    area: (3 * xs.length) / data.length,
    width: right - left,
    height: bottom - top,
    middle: {x: (left + right) / 2, y: (top + bottom) / 2},
    tipX: xs[0],
    weightY: ys.reduce((sum, y) => sum + y, 0) / ys.length,
  };
}

module.exports = {isRed, redTexture, shapeIn};
