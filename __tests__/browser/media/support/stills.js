const sharp = require('sharp');

const bytesOf = ({url}) => Buffer.from(url.split(',')[1], 'base64');

/** The mean `[r, g, b]` of a picture, or of a `region` of it. */
async function meanColor(picture, region) {
  const part = region
    ? await sharp(picture).extract(region).toBuffer()
    : picture;
  const {channels} = await sharp(part).stats();
  return channels.slice(0, 3).map(({mean}) => mean);
}

async function expectColor(picture, color, region) {
  const mean = await meanColor(picture, region);
  const error = Math.max(...mean.map((level, i) => Math.abs(level - color[i])));
  expect(error).toBeLessThan(8);
}

module.exports = {bytesOf, expectColor};
