const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');

const {eventually, PHONE} = require('../support/app');
const {boardOf} = require('../support/board');
const {storedHashes} = require('../support/storage');
const {
  BLUE,
  colorsOf,
  dragByTouch,
  expectColor,
  expectQuarters,
  expectQuartersOf,
  GREEN,
  pointIn,
  quarters,
  RED,
  seen,
  setUpLightbox,
  YELLOW,
} = require('./support');

const ui = setUpLightbox(PHONE);
const editor = () => ui.page.getByTestId('editor');
const preview = () => ui.page.getByTestId('editor-picture');
const press = (name) => ui.button(name, editor()).click();
const expectSize = (text) => editor().getByText(`${text} px`).waitFor();

let file;
beforeEach(async () => {
  file = await quarters();
  await ui.open(file);
  await ui.button('Edit').click();
  await ui.page.getByTestId('edit-preview').waitFor();
});

async function save() {
  await press('Save');
  await editor().waitFor({state: 'detached'});
}

test('an edit looks the same in the Editor, the export, the lightbox and the grid', async () => {
  await press('Flip horizontal');
  await press('Rotate right');
  await ui.slider('Brightness').press('PageDown');
  const expected = [YELLOW, GREEN, BLUE, RED].map((color) =>
    color.map((value) => value - 13),
  );
  await expectQuarters(preview(), expected);

  const download = ui.page.waitForEvent('download');
  await press('Export copy');
  expect((await download).suggestedFilename()).toBe('quarters-edited.png');
  const copy = await colorsOf(readFileSync(await (await download).path()));
  expect([copy.width, copy.height]).toEqual([400, 600]);
  expectQuartersOf(copy, expected);

  await save();
  await expectQuarters(ui.picture, expected);
  await ui.app.restart();
  await expectQuarters(
    ui.tile(file.name).getByTestId('thumbnail').locator('img'),
    expected,
  );
  expect(await storedHashes(ui.app)).toEqual([
    createHash('sha256').update(file.buffer).digest('hex'),
  ]);
});

test('a crop is dragged by touch on the turned picture, and Reset undoes it', async () => {
  await press('Rotate left');
  await expectQuarters(preview(), [GREEN, YELLOW, RED, BLUE]);
  const handle = ui.slider('Crop bottom right');
  expect(await handle.boundingBox()).toMatchObject({width: 44, height: 44});
  await dragByTouch(
    ui.page,
    await pointIn(handle, 0.5, 0.5),
    await pointIn(preview(), 0.4, 0.4),
  );
  await expectSize('160 × 240');
  await save();
  await expectQuarters(ui.picture, [GREEN, GREEN, GREEN, GREEN]);

  await ui.page.keyboard.press('e');
  await expectSize('160 × 240');
  await press('Reset');
  await save();
  await expectQuarters(ui.picture, [RED, GREEN, BLUE, YELLOW]);
});

test('the keyboard crops, and the crop stays inside the picture', async () => {
  await ui.slider('Crop left').press('Shift+ArrowRight');
  await ui.slider('Crop top').press('ArrowDown');
  await ui.slider('Crop right').press('Shift+ArrowRight');
  await expectSize('540 × 396');
  await ui.slider('Move crop').press('Shift+ArrowLeft');
  await ui.slider('Move crop').press('Shift+ArrowLeft');
  expect(await ui.slider('Crop right').getAttribute('aria-valuenow')).toBe(
    '90',
  );
});

test('a slider follows a finger, the mouse and keys, but not a scroll', async () => {
  const slider = ui.slider('Contrast');
  const expectValue = (value) =>
    eventually(async () =>
      expect(await slider.getAttribute('aria-valuenow')).toBe(value),
    );
  const start = await pointIn(slider, 0.2, 0.5);
  await dragByTouch(ui.page, start, {...start, y: start.y - 80});
  await slider.press('ArrowRight');
  await expectValue('1');
  await dragByTouch(ui.page, start, await pointIn(slider, 1.1, 0.5));
  await expectValue('100');
  await slider.click({position: {x: 2, y: 22}});
  await expectValue('-100');

  await ui.slider('Pixelate').press('ArrowRight');
  await editor().getByText('2 px', {exact: true}).waitFor();
  await ui.slider('Pixelate').press('End');
  await editor().getByText('64 px', {exact: true}).waitFor();
});

test('Cancel asks before it drops changes, and only then', async () => {
  await press('Flip vertical');
  await ui.page.keyboard.press('Escape');
  const question = ui.page.getByText('Discard your changes?');
  await question.waitFor();
  await ui.page.keyboard.press('Escape');
  await question.waitFor({state: 'detached'});
  await expectQuarters(preview(), [BLUE, YELLOW, RED, GREEN]);
  await press('Cancel');
  await press('Discard');
  await editor().waitFor({state: 'detached'});
  await expectQuarters(ui.picture, [RED, GREEN, BLUE, YELLOW]);

  await ui.button('Edit').click();
  await press('Cancel');
  await editor().waitFor({state: 'detached'});
});

test('an edit that is saved under an aid shows under it', async () => {
  await press('Cancel');
  await editor().waitFor({state: 'detached'});
  await ui.page.keyboard.press('m');
  await expectQuarters(ui.picture, [GREEN, RED, YELLOW, BLUE]);
  await ui.button('Edit').click();
  await press('Rotate right');
  await save();
  await expectQuarters(ui.picture, [RED, BLUE, GREEN, YELLOW]);
});

test('a board shows the edit', async () => {
  await press('Rotate right');
  await save();
  await ui.button('Close').click();
  const board = boardOf(ui.app);
  await board.create();
  await board.tile('quarters').click();
  await eventually(async () => {
    const {at} = await seen(ui.page.getByTestId('board-canvas'));
    const around = [at(0.45, 0.45), at(0.55, 0.45), at(0.45, 0.55)];
    [BLUE, RED, YELLOW].forEach((color, i) => expectColor(around[i], color));
  });
});
