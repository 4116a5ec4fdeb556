const sharp = require('sharp');

const {card, colorError} = require('../support/pictures');
const {HOST_NAMES, setUpEngine} = require('./support/engine');

jest.setTimeout(120000);

const WIDE = {x: 0, y: 0, width: 64, height: 48};
const TALL = {x: 64, y: 0, width: 48, height: 64};
const SIZE = {width: 128, height: 64};

const tileOf = (sheet, {x, y, ...size}) =>
  sharp(sheet)
    .extract({left: x, top: y, ...size})
    .png()
    .toBuffer();

describe.each(HOST_NAMES)('sheets in %s', (host) => {
  const engine = setUpEngine(host);
  const pack = (tiles, opaque) =>
    engine.output('packSheet', [{...SIZE, tiles, opaque}]);
  const tile = async (picture, rect) => ({
    path: await engine.store(await picture.toBuffer()),
    rect,
  });

  test('each picture lands in its own rectangle', async () => {
    const greys = ['#101010', '#505050', '#a0a0a0', '#f0f0f0'];
    const sheet = await pack(
      [
        await tile(card(512, 384).jpeg(), WIDE),
        await tile(card(90, 120, greys).png(), TALL),
      ],
      true,
    );
    expect(await colorError(await tileOf(sheet, WIDE))).toBeLessThan(8);
    expect(await colorError(await tileOf(sheet, TALL), greys)).toBeLessThan(8);
  });

  test('transparency is kept', async () => {
    const colors = ['#d0202000', '#20a040ff', '#2040c0ff', '#00000000'];
    const sheet = await pack(
      [await tile(card(512, 384, colors).png(), WIDE)],
      false,
    );
    const onWhite = ['#ffffff', '#20a040', '#2040c0', '#ffffff'];
    expect(await colorError(await tileOf(sheet, WIDE), onWhite)).toBeLessThan(
      8,
    );
  });

  test('a missing picture leaves no sheet with a hole in it', async () => {
    const tiles = [
      await tile(card(512, 384).jpeg(), WIDE),
      {path: 'cache/gone.img', rect: TALL},
    ];
    await expect(
      engine.call('packSheet', {...SIZE, tiles}, 'cache/sheet.img'),
    ).rejects.toMatchObject({code: 'unreadable'});
    expect(await engine.read('cache/sheet.img')).toBeNull();
  });
});
