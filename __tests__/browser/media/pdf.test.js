const {degrees, rgb} = require('pdf-lib');
const sharp = require('sharp');

const {drawThroughSoftMask, makePdf, pageColor} = require('../support/pdfs');
const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../support/samples');
const {HOST_NAMES, setUpEngine} = require('./support/engine');
const {bytesOf, expectColor} = require('./support/stills');

const BLACK = [0, 0, 0];

describe.each(HOST_NAMES)('PDF in %s', (host) => {
  const engine = setUpEngine(host);
  const inspect = async (options) =>
    engine.inspect((await makePdf('a.pdf', options)).buffer);
  const page = async (...args) => bytesOf(await engine.call('still', ...args));

  test('each page is drawn at its own size, and saved at 300 dpi', async () => {
    const found = await inspect({
      decorate: (sheet, number) =>
        number === 2 && sheet.setRotation(degrees(90)),
    });
    expect(found).toMatchObject({pageCount: 12, width: 400, height: 600});
    await expectColor(found.thumbnail, pageColor(1));
    await expectColor(await page(found.path, 12), pageColor(12));
    const saved = await engine.output('saveStill', [found.path, 2]);
    await expectColor(saved, pageColor(2));
    expect(await sharp(saved).metadata()).toMatchObject({
      width: 2500,
      height: 1667,
    });
    await expect(page(found.path, 13)).rejects.toThrow('no such');
  });

  test('a tile has detail far below a point', async () => {
    const line = {x: 40, width: 0.25, height: 600, color: rgb(0, 0, 0)};
    const {path} = await inspect({
      decorate: (sheet) => sheet.drawRectangle(line),
    });
    const tile = await page(path, 1, {tile: {level: 0, column: 1, row: 3}});
    const column = (left) => ({left, top: 0, width: 1, height: 100});
    await expectColor(tile, BLACK, column(72));
    await expectColor(tile, pageColor(1), column(60));
  });

  test('a soft mask hides what is drawn through its dark half', async () => {
    const {thumbnail} = await inspect({decorate: drawThroughSoftMask});
    const strip = (left) => ({left, top: 0, width: 100, height: 500});
    await expectColor(thumbnail, pageColor(1), strip(20));
    await expectColor(thumbnail, BLACK, strip(220));
  });

  test('a font that is not embedded comes from the bundle', async () => {
    const {thumbnail} = await inspect({
      color: [255, 255, 255],
      decorate: (sheet) => sheet.drawText('I', {x: 60, y: 10, size: 800}),
    });
    const stem = {left: 130, top: 100, width: 20, height: 300};
    await expectColor(thumbnail, BLACK, stem);
  });

  test('a protected file imports, and opens only with its password', async () => {
    const found = await inspect({password: 'umber'});
    expect(found).toMatchObject({needsPassword: true, perceptualHash: null});
    await expectColor(
      await page(found.path, 2, {password: 'umber'}),
      pageColor(2),
    );
    for (const options of [{}, {password: 'ochre'}]) {
      await expect(page(found.path, 2, options)).rejects.toMatchObject({
        code: 'password',
      });
    }
  });

  test('its first 100 bytes are unreadable', async () => {
    const {buffer} = await makePdf('a.pdf');
    await expect(engine.inspect(buffer.subarray(0, 100))).rejects.toMatchObject(
      {
        code: 'unreadable',
      },
    );
  });

  describeSamples('samples', () => {
    const samples = samplesWhere(({kind}) => kind === 'pdf');

    test.each(samples)('$file matches the manifest', async (sample) => {
      const {password, pageCount, width, height, meanColor} = sample;
      const found = await engine.inspect(readSample(sample.file));
      expect(found).toMatchObject({
        kind: 'pdf',
        contentHash: sample.sha256,
        ...(password ? {needsPassword: true} : {pageCount, width, height}),
      });
      const {count} = await engine.call('openSequence', found.path, {password});
      expect(count).toBe(pageCount);
      await expectColor(
        await page(found.path, 1, {password}),
        Buffer.from(meanColor.slice(1), 'hex'),
      );
      const last = await page(found.path, pageCount, {password});
      expect((await sharp(last).stats()).channels[0].min).toBeLessThan(128);
    });
  });
});
