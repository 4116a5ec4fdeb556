const {readFileSync} = require('node:fs');

const sharp = require('sharp');

const {eventually, PHONE} = require('../support/app');
const {
  BLUE,
  colorsOf,
  expectQuartersOf,
  GREEN,
  pngFile,
  quarters,
  RED,
  seen,
  setUpLightbox,
  YELLOW,
} = require('./support');

const ui = setUpLightbox(PHONE);
const editor = () => ui.page.getByTestId('editor');
const rawOf = (image) => image.removeAlpha().raw().toBuffer();

async function send(name) {
  await ui.button('More').click();
  await ui.page.getByRole('button', {name}).click();
}

async function exportFromMore() {
  const [download] = await Promise.all([
    ui.page.waitForEvent('download'),
    send(/^Export copy/),
  ]);
  const bytes = readFileSync(await download.path());
  return {name: download.suggestedFilename(), bytes};
}

async function edit(change) {
  await ui.button('Edit').click();
  await ui.page.getByTestId('edit-preview').waitFor();
  await change();
  await ui.button('Save', editor()).click();
  await editor().waitFor({state: 'detached'});
}

test('Export copy gives an unedited photo upright, without metadata or Skia', async () => {
  const buffer = await sharp((await quarters()).buffer)
    .withMetadata({orientation: 6})
    .jpeg({quality: 98})
    .toBuffer();
  const requests = [];
  ui.page.on('request', (request) => requests.push(request.url()));
  await ui.open({name: 'turned.jpg', mimeType: 'image/jpeg', buffer});
  const {name, bytes} = await exportFromMore();

  expect(name).toBe('turned-copy.jpg');
  const {format, width, height, exif} = await sharp(bytes).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 400, 600, undefined]);
  expectQuartersOf(await colorsOf(bytes), [BLUE, RED, YELLOW, GREEN]);
  expect(requests.join()).not.toContain('canvaskit');
});

test('Export copy joins an edited picture from its parts, pixel for pixel', async () => {
  const file = await pngFile('ramp.png', 1700, 900, (x, y) => [
    x % 256,
    y % 256,
    (x * y) % 251,
  ]);
  await ui.open(file);
  await edit(() => ui.button('Rotate right').click());
  const {name, bytes} = await exportFromMore();

  expect(name).toBe('ramp-edited.png');
  const expected = await rawOf(sharp(file.buffer).rotate(90));
  expect((await rawOf(sharp(bytes))).equals(expected)).toBe(true);
});

test('Copy image puts the edited picture on the clipboard, and its toast covers no button', async () => {
  await ui.open(await quarters());
  await edit(() => ui.button('Flip horizontal').click());
  await send(/^Copy image/);
  const toast = ui.page.getByRole('alert').filter({hasText: /copied/i});
  await toast.hover();
  await ui.page.keyboard.press('Escape');
  await ui.button('Edit').waitFor();
  await eventually(async () => {
    const {y, height} = await toast.boundingBox();
    const zoomIn = await ui.button('Zoom in').boundingBox();
    expect(y + height).toBeLessThanOrEqual(zoomIn.y);
  });

  const bytes = await ui.page.evaluate(async () => {
    const [item] = await navigator.clipboard.read();
    const png = await item.getType('image/png');
    return [...new Uint8Array(await png.arrayBuffer())];
  });
  const copy = await colorsOf(Buffer.from(bytes));
  expect([copy.width, copy.height]).toEqual([600, 400]);
  expectQuartersOf(copy, [GREEN, RED, YELLOW, BLUE]);
});

test('the Editor shows the blocks of a cropped picture where Save puts them', async () => {
  await ui.open(await pngFile('ramp.png', 250, 250, (x) => [x, x, x]));
  // The crop starts at 25, so its first block has the mean of 25 to 88.
  const expectFirstBlock = (locator, points) =>
    eventually(async () => {
      const {at} = await seen(locator);
      points.forEach((x) => expect(at(x, 0.2)[0]).toBeCloseTo(56.5, -1));
    });
  await edit(async () => {
    await ui.slider('Crop left').press('Shift+ArrowRight');
    await ui.slider('Pixelate').press('End');
    await expectFirstBlock(ui.page.getByTestId('editor-picture'), [0.16, 0.33]);
  });
  await expectFirstBlock(ui.picture, [0.03, 0.26]);
});
