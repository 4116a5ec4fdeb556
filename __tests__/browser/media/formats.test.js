const {
  rafOf,
  rawFiles,
  savedAs,
  sensorDng,
  tiffOf,
} = require('../../support/image-files');
const {eventually} = require('../support/app');
const {CARD, card, colorError, look} = require('../support/pictures');
const {setUpEngine} = require('./support/engine');

jest.setTimeout(120000);

const [RED, GREEN, BLUE, YELLOW] = CARD;
const TURNED = {
  1: CARD,
  3: [YELLOW, BLUE, GREEN, RED],
  6: [BLUE, RED, YELLOW, GREEN],
  8: [GREEN, YELLOW, RED, BLUE],
};
const INK = ['#000000ff', '#00000000', '#00000000', '#00000080'];

const tiff = (picture, options) =>
  picture.tiff({compression: 'lzw', ...options}).toBuffer();
const saved = async (format, picture, change) =>
  savedAs(format, await picture.png().toBuffer(), change);
// ImageMagick's lossy JPEG XL writer drops the profile.
const losslessly = (image) => Object.assign(image, {quality: 100});
const small = (colors) => card(300, 200, colors);

/** The card's colours as Y, Cb and Cr, in a file relabelled to say so. */
async function yCbCrJp2() {
  const bytes = await saved(
    'JP2',
    small(['#5562d8', '#6f6648', '#45c566', '#b9339c']),
  );
  return bytes.fill(18, bytes.indexOf('colr') + 10, bytes.indexOf('colr') + 11);
}

describe.each(['workers', 'bare webview'])('formats in %s', (host) => {
  const engine = setUpEngine(host);

  async function expectPicture(bytes, facts, colors = CARD) {
    const found = await engine.inspect(bytes);
    expect(found).toMatchObject(facts);
    expect(await colorError(found.thumbnail, colors)).toBeLessThan(8);
  }

  test.each([
    ['16-bit TIFF', 'tiff', () => tiff(small().toColourspace('rgb16'))],
    ['BigTIFF', 'tiff', () => tiff(small(), {bigtiff: true, tile: true})],
    ['pyramid TIFF', 'tiff', () => tiff(small(), {pyramid: true, tile: true})],
    ['Display P3 TIFF', 'tiff', () => tiff(small().withIccProfile('p3'))],
    ['Lab TIFF', 'tiff', () => tiff(small().toColourspace('labs'))],
    ['JPEG 2000', 'jp2', () => saved('JP2', small())],
    ['JPEG 2000 codestream', 'j2k', () => saved('J2K', small())],
    ['JPEG 2000 in YCbCr', 'jp2', yCbCrJp2],
    ['JPEG XL', 'jxl', () => saved('JXL', small())],
    [
      'Display P3 JPEG XL',
      'jxl',
      () => saved('JXL', small().withIccProfile('p3'), losslessly),
    ],
    [
      'Display P3 AVIF',
      'avif',
      () => small().withIccProfile('p3').avif({quality: 90}).toBuffer(),
    ],
  ])('a %s keeps its colours', async (_, format, make) => {
    await expectPicture(await make(), {format, width: 300, height: 200});
  });

  test('a CMYK TIFF goes through its profile', async () => {
    const printable = ['#b05050', '#60a070', '#5070a0', '#d0c060'];
    const bytes = await tiff(small(printable).withIccProfile('cmyk'));
    // The inks do not give quite those colours back, so libvips is the judge.
    const printed = (await look(bytes)).quadrants.map(
      (rgb) => `#${Buffer.from(rgb).toString('hex')}`,
    );
    await expectPicture(bytes, {format: 'tiff'}, printed);
  });

  test.each(['TIFF', 'JP2', 'JXL', 'AVIF'])(
    'black ink on a clear ground survives in %s',
    async (format) => {
      const onWhite = ['#000000', '#ffffff', '#ffffff', '#7f7f7f'];
      const bytes = await saved(format, small(INK));
      await expectPicture(bytes, {hasAlpha: true}, onWhite);
    },
  );

  test.each([3, 6, 8])('a TIFF of orientation %i is upright', async (n) => {
    const bytes = await tiff(small().withMetadata({orientation: n}));
    await expectPicture(bytes, {width: n > 4 ? 200 : 300}, TURNED[n]);
  });

  test('a TIFF that names its camera is no RAW file', async () => {
    const pixels = await small().raw().toBuffer();
    const bytes = tiffOf(
      {
        ...{256: 300, 257: 200, 258: 8, 259: 1, 262: 2, 273: 16, 277: 3},
        ...{271: 'NIKON CORPORATION', 278: 200, 279: pixels.length},
      },
      pixels,
    );
    await expectPicture(bytes, {format: 'tiff'});
  });

  test('RAW files without a name show their largest whole preview, turned once', async () => {
    const black = (width) => card(width, 400, Array(4).fill('#000000'));
    const previews = Buffer.concat([
      await black(560).jpeg().toBuffer(),
      await card(600, 400).withMetadata({orientation: 6}).jpeg().toBuffer(),
      (await black(900).jpeg().toBuffer()).subarray(0, -40),
    ]);
    for (const orientation of [1, 6, 8]) {
      const files = Object.entries(rawFiles(previews, {orientation}));
      for (const [format, bytes] of files) {
        const width = orientation > 4 ? 400 : 600;
        await expectPicture(bytes, {format, width}, TURNED[orientation]);
      }
    }
    await expectPicture(rafOf(previews), {format: 'raf'}, TURNED[6]);
  });

  test('sensor data is developed upright when the preview is tiny', async () => {
    const preview = await card(160, 120).jpeg().toBuffer();
    const lit = (x, y) => Array(3).fill(x < 300 && y < 200 ? 0.9 : 0.02);
    const found = await engine.inspect(
      Buffer.concat([sensorDng(600, 400, lit, {274: 6}), preview]),
    );
    expect(found).toMatchObject({format: 'dng', width: 400, height: 600});
    const {quadrants} = await look(found.thumbnail);
    expect(quadrants.map(([, green]) => green > 128)).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  test('a slow format is decoded once for its pictures, and once for its tiles', async () => {
    const picture = card(2400, 1600).withMetadata({orientation: 6});
    const found = await engine.inspect(await tiff(picture));
    const preview = await engine.read(
      `cache/previews/${found.contentHash}.img`,
    );
    expect(await look(preview)).toMatchObject({width: 1365, height: 2048});
    expect(await colorError(preview, TURNED[6])).toBeLessThan(3);

    const tile = (level, column, row) =>
      engine.output('tile', [found.path, {level, column, row}]);
    const hasDecoder = () =>
      engine.page.workers().some((worker) => worker.url().startsWith('blob:'));
    expect(await colorError(await tile(2, 0, 0), TURNED[6])).toBeLessThan(3);
    expect(hasDecoder()).toBe(true);

    // Its memory goes with its Worker, and no other level brings it back.
    await eventually(() => expect(hasDecoder()).toBe(false));
    const corner = await tile(0, 1, 2);
    expect(await look(corner)).toMatchObject({width: 576, height: 352});
    expect(await look(await tile(1, 0, 1))).toMatchObject({
      width: 800,
      height: 176,
    });
    expect(hasDecoder()).toBe(false);
  });

  test.each(['TIFF', 'JP2', 'J2K', 'JXL'])(
    'a %s that is cut off is unreadable, and the next file imports',
    async (format) => {
      const bytes = await saved(format, small().blur(8));
      await expect(
        engine.inspect(bytes.subarray(0, bytes.length * 0.7)),
      ).rejects.toMatchObject({code: 'unreadable'});
      expect(await engine.inspect(bytes)).toMatchObject({width: 300});
    },
  );
});
