const {createHash} = require('node:crypto');
const sharp = require('sharp');

const {CARD, card, colorError, look} = require('../support/pictures');
const {HOST_NAMES, setUpEngine} = require('./support/engine');
const {adobeRgb, withProfile} = require('./support/profiles');

jest.setTimeout(120000);

// For each EXIF orientation, which stored quadrant shows in each place.
const SHOWN = ['0123', '1032', '3210', '2301', '0213', '2031', '3120', '1302'];
const shownAs = (orientation) =>
  [...SHOWN[orientation - 1]].map((quadrant) => CARD[quadrant]);

describe.each(HOST_NAMES)('pictures in %s', (host) => {
  const engine = setUpEngine(host);

  test.each(['jpeg', 'png', 'gif', 'webp', 'avif'])(
    'a %s is known by its bytes',
    async (format) => {
      const bytes = await card(640, 400).toFormat(format).toBuffer();
      const found = await engine.inspect(bytes, '50% #2 手.JPG');
      expect(found).toMatchObject({
        kind: 'image',
        format,
        bytes: bytes.length,
        contentHash: createHash('sha256').update(bytes).digest('hex'),
        perceptualHash: expect.stringMatching(/^[0-9a-f]{16}$/),
        width: 640,
        height: 400,
        hasAlpha: false,
        animated: false,
      });
      expect(found.colorBins.filter((share) => share > 50)).toHaveLength(4);
      expect(await look(found.thumbnail)).toMatchObject({
        width: 512,
        height: 320,
      });
      expect(await colorError(found.thumbnail)).toBeLessThan(5);
    },
  );

  test.each(['jpeg', 'png', 'webp', 'avif'])(
    'each orientation of a %s is applied once',
    async (format) => {
      for (let orientation = 1; orientation <= 8; orientation++) {
        const size = format === 'jpeg' ? [1100, 600] : [120, 80];
        const found = await engine.inspect(
          await card(...size)
            .withMetadata({orientation})
            .toFormat(format)
            .toBuffer(),
        );
        const upright = orientation > 4 ? size.reverse() : size;
        expect([found.width, found.height]).toEqual(upright);
        expect(
          await colorError(found.thumbnail, shownAs(orientation)),
        ).toBeLessThan(8);
      }
    },
  );

  test.each([
    ['Display P3', (picture) => picture.withIccProfile('p3').jpeg()],
    ['CMYK', (picture) => picture.withIccProfile('cmyk').jpeg()],
    [
      'CMYK, on its side',
      (picture) =>
        picture
          .rotate(90)
          .withMetadata({orientation: 8})
          .withIccProfile('cmyk')
          .jpeg(),
    ],
    ['16-bit', (picture) => picture.toColorspace('rgb16').png()],
    ['progressive', (picture) => picture.jpeg({progressive: true})],
  ])('a %s picture keeps its colours', async (_, save) => {
    const colors = ['#b05050', '#509060', '#5060a0', '#d0b060'];
    const bytes = await save(card(2200, 1400, colors)).toBuffer();
    const {thumbnail, path} = await engine.inspect(bytes);
    // Inks cannot print every colour, so the file is the reference.
    const inFile = (
      await look(await sharp(bytes).rotate().toBuffer())
    ).quadrants.map((rgb) => `#${Buffer.from(rgb).toString('hex')}`);
    expect(await colorError(thumbnail, inFile)).toBeLessThan(8);
    const preview = await engine.output('preview', [path]);
    expect(await colorError(preview, inFile)).toBeLessThan(8);
  });

  test('an Adobe RGB picture keeps its colours', async () => {
    // The same four colours in each space, by its published primaries and gamma.
    const stored = card(2200, 1400, [
      '#b33333',
      '#629f49',
      '#4751bc',
      '#c6ae65',
    ]);
    const bytes = withProfile(await stored.jpeg().toBuffer(), adobeRgb());
    const {thumbnail} = await engine.inspect(bytes);
    expect(
      await colorError(thumbnail, ['#d03030', '#30a040', '#4050c0', '#d0b060']),
    ).toBeLessThan(5);
  });

  test('pictures of one size leave nothing in the next thumbnail', async () => {
    const clear = ['#ff0000ff', '#00000000', '#00000000', '#00000000'];
    await engine.inspect(await card(800, 600).png().toBuffer());
    const found = await engine.inspect(
      await card(800, 600, clear).png().toBuffer(),
    );
    expect(found).toMatchObject({hasAlpha: true, palette: ['#ff0000']});
  });

  test('transparency is kept, and does not count as a colour', async () => {
    const colors = ['#ff0000ff', '#00ff0000', '#00ff0000', '#00ff0000'];
    const bytes = await card(400, 400, colors)
      .webp({lossless: true})
      .toBuffer();
    const found = await engine.inspect(bytes);
    expect(found).toMatchObject({hasAlpha: true, palette: ['#ff0000']});
    expect(found.colorBins[48]).toBe(1000);
    const preview = await engine.output('preview', [found.path]);
    for (const picture of [found.thumbnail, preview]) {
      expect((await sharp(picture).stats()).isOpaque).toBe(false);
    }
  });

  test.each(['gif', 'webp'])('an animated %s says so', async (format) => {
    const frames = await Promise.all(
      [CARD, shownAs(3)].map((colors) =>
        card(320, 240, colors).png().toBuffer(),
      ),
    );
    const found = await engine.inspect(
      await sharp(frames, {join: {animated: true}})
        .toFormat(format)
        .toBuffer(),
    );
    expect(found).toMatchObject({animated: true, width: 320, height: 240});
    expect(await colorError(found.thumbnail)).toBeLessThan(8);
  });

  test('fine stripes shrink to an even grey', async () => {
    const raw = {width: 3000, height: 60, channels: 1};
    const stripes = Buffer.alloc(3000 * 60, Buffer.from([0, 255]));
    const {thumbnail} = await engine.inspect(
      await sharp(stripes, {raw}).png().toBuffer(),
    );
    const {channels} = await sharp(thumbnail).stats();
    expect(channels[0].stdev).toBeLessThan(4);
  });

  test('a cleared thumbnail is rebuilt, and a preview is 2048 px', async () => {
    const path = await engine.store(await card(3000, 4500).jpeg().toBuffer());
    const thumbnail = await engine.output('thumbnail', [path]);
    expect(await look(thumbnail)).toMatchObject({width: 341, height: 512});
    const preview = await engine.output('preview', [path]);
    expect(await look(preview)).toMatchObject({width: 1365, height: 2048});
    expect(await colorError(preview)).toBeLessThan(5);
  });

  test("tiles hold the upright original's own pixels", async () => {
    const noise = {type: 'gaussian', mean: 128, sigma: 40};
    const bytes = await sharp({
      create: {width: 1100, height: 1300, channels: 3, noise},
    })
      .withMetadata({orientation: 6})
      .png()
      .toBuffer();
    const path = await engine.store(bytes);
    for (const [column, row, width, height] of [
      [0, 0, 1024, 1024],
      [1, 1, 276, 76],
    ]) {
      const tile = await engine.output('tile', [path, {level: 0, column, row}]);
      const expected = await sharp(bytes)
        .rotate()
        .extract({left: column * 1024, top: row * 1024, width, height})
        .raw()
        .toBuffer();
      const actual = await sharp(tile).removeAlpha().raw().toBuffer();
      expect(actual.equals(expected)).toBe(true);
    }
  });

  test('a higher level is the picture halved', async () => {
    const path = await engine.store(
      await card(3001, 2001).withMetadata({orientation: 8}).jpeg().toBuffer(),
    );
    const tileAt = (level, column, row) =>
      engine.output('tile', [path, {level, column, row}]);
    const whole = await tileAt(2, 0, 0);
    expect(await look(whole)).toMatchObject({width: 501, height: 751});
    expect(await colorError(whole, shownAs(8))).toBeLessThan(5);
    expect(await look(await tileAt(1, 0, 1))).toMatchObject({
      width: 1001,
      height: 477,
    });
    await expect(tileAt(1, 1, 0)).rejects.toMatchObject({code: 'unreadable'});
  });
});
