const {readFileSync} = require('node:fs');

const {rawFiles} = require('../../support/image-files');
const {PHONE} = require('../support/app');
const {file} = require('../support/imports');
const {card} = require('../support/pictures');
const {
  BLUE,
  colorsOf,
  expectQuarters,
  expectQuartersOf,
  GREEN,
  RED,
  setUpLightbox,
  YELLOW,
} = require('./support');

const ui = setUpLightbox(PHONE);

const COLORS = [RED, GREEN, BLUE, YELLOW].map(
  (rgb) => `#${Buffer.from(rgb).toString('hex')}`,
);
const stored = () => card(2600, 1800, COLORS);

test.each([
  [
    'scan.tif',
    () =>
      stored()
        .withMetadata({orientation: 6})
        .tiff({compression: 'lzw'})
        .toBuffer(),
  ],
  [
    'DSC_0001.NEF',
    async () =>
      rawFiles(await stored().jpeg().toBuffer(), {orientation: 6}).nef,
  ],
])('%s, stored on its side, zooms, edits and exports', async (name, make) => {
  await ui.open(file(name, await make()));
  await expectQuarters(ui.picture, [BLUE, RED, YELLOW, GREEN]);

  for (let step = 0; step < 6; step++) await ui.page.keyboard.press('+');
  await ui.page.getByTestId('tiles').waitFor();
  await expectQuarters(ui.page.getByTestId('lightbox'), [
    BLUE,
    RED,
    YELLOW,
    GREEN,
  ]);

  await ui.page.keyboard.press('e');
  await ui.page.getByTestId('edit-preview').waitFor();
  await ui.button('Flip horizontal').click();
  const download = ui.page.waitForEvent('download');
  await ui.button('Export copy').click();
  const copy = await colorsOf(readFileSync(await (await download).path()));
  expect([copy.width, copy.height]).toEqual([1800, 2600]);
  expectQuartersOf(copy, [RED, BLUE, GREEN, YELLOW]);
});
