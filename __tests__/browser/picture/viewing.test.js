const sharp = require('sharp');

const {eventually, TABLET} = require('../support/app');
const {card} = require('../support/pictures');
const {
  BLUE,
  expectColor,
  pngFile,
  quarters,
  RED,
  seen,
  setUpLightbox,
} = require('./support');

const ui = setUpLightbox(TABLET);
const stage = () => seen(ui.page.getByTestId('stage'));
const range = (from, to) => Array.from({length: to - from}, (_, i) => from + i);

test('an unedited picture is shown without Skia', async () => {
  await ui.open(await quarters());
  expect(await ui.page.evaluate(() => typeof CanvasKit)).toBe('undefined');
});

test("zooming shows the original's own pixels, with no seam, and then as squares", async () => {
  // A tile ends at x 2048 and y 1024. The preview blurs this into one colour.
  const fine = (x, y) => [(x % 2) * 255, (y % 2) * 255, x >> 4];
  await ui.open(await pngFile('fine.png', 4000, 2200, fine));
  const expectOwnPixels = (sourceX) =>
    eventually(async () => {
      const {pixel} = await stage();
      const down = range(250, 450);
      const across = range(400, 800);
      const expected = (x, y) => fine(sourceX(x + 1410), y + 690);
      expect(across.map((x) => pixel(x, 400))).toEqual(
        across.map((x) => expected(x, 400)),
      );
      expect(down.map((y) => pixel(600, y))).toEqual(
        down.map((y) => expected(600, y)),
      );
    });
  await ui.page.keyboard.press('1');
  await expectOwnPixels((x) => x);
  await ui.page.keyboard.press('m');
  await expectOwnPixels((x) => 3999 - x);

  for (let step = 0; step < 4; step++) await ui.page.keyboard.press('+');
  await eventually(async () => {
    const {pixel} = await stage();
    const reds = range(400, 800).map((x) => pixel(x, 400)[0]);
    expect(new Set(reds)).toEqual(new Set([0, 255]));
    expect(reds.filter((red, i) => red !== reds[i - 1]).length).toBeLessThan(
      80,
    );
  });
});

test('black line art on a transparent ground shows in the lightbox and the grid', async () => {
  const ink = ['#000000ff', '#00000000', '#00000000', '#00000000'];
  const buffer = await card(600, 400, ink).png().toBuffer();
  const expectInkOnLight = (view) =>
    eventually(async () => {
      const {at} = await seen(view);
      expect(Math.max(...at(0.4, 0.4))).toBeLessThan(20);
      expect(Math.min(...at(0.6, 0.6))).toBeGreaterThan(100);
    });
  await ui.page.emulateMedia({colorScheme: 'dark'});

  await ui.open({name: 'ink.png', mimeType: 'image/png', buffer});
  await expectInkOnLight(ui.page.getByTestId('stage'));
  await ui.page.keyboard.press('Escape');
  await expectInkOnLight(
    ui.page.getByTestId('tile').first().getByTestId('thumbnail'),
  );
  await ui.page.emulateMedia({colorScheme: 'light'});
});

test.each(['gif', 'webp'])(
  'an animated %s plays, also under an aid, and pauses',
  async (format) => {
    const frames = [RED, BLUE].map((color) => pngFile('', 60, 40, () => color));
    const buffer = await sharp(
      (await Promise.all(frames)).map((frame) => frame.buffer),
      {join: {animated: true}},
    )
      .toFormat(format, {delay: [300, 300], loop: 0, lossless: true})
      .toBuffer();
    await ui.open({name: `blink.${format}`, mimeType: 'image/*', buffer});
    const middle = async () => (await stage()).at(0.5, 0.5);
    const expectInTurn = async (...colors) => {
      for (const color of colors) {
        await eventually(async () => expectColor(await middle(), color));
      }
    };
    await expectInTurn(BLUE, RED, BLUE);
    await ui.page.keyboard.press('g');
    await expectInTurn([104, 104, 104], [92, 92, 92], [104, 104, 104]);

    await ui.button('Pause').click();
    await ui.button('Play').waitFor();
    const held = await middle();
    for (let look = 0; look < 8; look++) expect(await middle()).toEqual(held);
  },
);
