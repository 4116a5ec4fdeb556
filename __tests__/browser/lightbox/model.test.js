const sharp = require('sharp');

const {eventually, launchApp, PHONE} = require('../support/app');
const {picture, shownIn} = require('../support/imports');
const {shapeIn} = require('../support/model-pictures');
const {modelShown, tinyModel} = require('../support/models');
const {removeStored} = require('../support/storage');
const {touchOf} = require('../support/touch');

jest.setTimeout(180000);

const MIDDLE = {x: 195, y: 380};
const CLIP = {x: 0, y: 150, width: 390, height: 400};

let app;
const shot = () => app.page.screenshot({clip: CLIP});
const shape = async () => shapeIn(await shot(), 48);
const press = (key) => app.page.keyboard.press(key);
const expectOnModel = async () =>
  expect(await app.page.getByTestId('top-bar').innerText()).toMatch(
    /pyramid\.glb[^]*2 of 3/,
  );

async function open() {
  await app.tile('pyramid.glb').click();
  await modelShown(app);
  await eventually(async () =>
    expect((await shape()).width).toBeCloseTo(0.86, 1),
  );
  return shape();
}

const expectHome = (home) =>
  eventually(async () => expect(await shape()).toEqual(home));

/** Does something to the camera, checks the outcome, and resets it. */
async function expectMove(home, move, holds) {
  await move();
  await eventually(async () => expect(holds(await shape())).toBe(true));
  await expectOnModel();
  await app.button('Reset camera').click();
  await expectHome(home);
}

const turned =
  (home) =>
  ({area}) =>
    Math.abs(area - home.area) > 0.002;
const larger =
  (home) =>
  ({area}) =>
    area > home.area * 1.2;
const shifted =
  (home) =>
  ({tipX}) =>
    tipX > home.tipX + 0.08;

beforeEach(async () => {
  app = await launchApp(PHONE);
  await app.importFiles([
    await picture('a.jpg'),
    tinyModel(),
    await picture('b.jpg'),
  ]);
});

afterEach(async () => {
  await app.close();
  if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
});

test('fingers orbit, zoom and pan, and never page or close', async () => {
  const home = await open();
  const touch = await touchOf(app.page);
  const fling = (by) => () => touch.drag(MIDDLE, by, {fling: true});
  const twoFingers = [150, 200].map((x) => [
    {x, y: 380},
    {x: x + 60, y: 380},
  ]);
  await expectMove(home, fling({x: -170, y: 0}), turned(home));
  await expectMove(home, fling({x: 0, y: 200}), turned(home));
  await expectMove(home, () => touch.pinch(MIDDLE, 100, 160), larger(home));
  await expectMove(home, () => touch.stroke(twoFingers), shifted(home));

  await touch.tap(MIDDLE);
  await app.button('Reset camera').waitFor({state: 'hidden'});
  await touch.tap(MIDDLE);
  await app.button('Reset camera').waitFor();
});

test('the mouse and the buttons do the same', async () => {
  const home = await open();
  const {mouse} = app.page;
  const drag = (button) => async () => {
    await mouse.move(MIDDLE.x, MIDDLE.y);
    await mouse.down({button});
    await mouse.move(MIDDLE.x + 60, MIDDLE.y, {steps: 4});
    await mouse.up({button});
  };
  const wheel = () =>
    mouse.move(MIDDLE.x, MIDDLE.y).then(() => mouse.wheel(0, -400));
  const click = (name) => () => app.button(name).click();
  await expectMove(home, drag('left'), turned(home));
  await expectMove(home, drag('right'), shifted(home));
  await expectMove(home, wheel, larger(home));

  await app.button('Camera buttons').click();
  await expectMove(home, click('Orbit up'), turned(home));
  await expectMove(home, click('Zoom in'), larger(home));
  await app.button('Arrows pan').click();
  await expectMove(home, click('Pan right'), shifted(home));
});

test('the keys work after a click on the model, and its page goes when it is left', async () => {
  const home = await open();
  const touch = await touchOf(app.page);
  await app.page.mouse.click(MIDDLE.x, MIDDLE.y);
  await touch.tap(MIDDLE);
  await press('+');
  await eventually(async () => expect(larger(home)(await shape())).toBe(true));
  await press('0');
  await expectHome(home);

  await press('ArrowRight');
  await eventually(() =>
    expect(
      app.page
        .frames()
        .map((frame) => frame.url())
        .join(),
    ).not.toContain('model.html'),
  );
  await press('ArrowLeft');
  await modelShown(app);
  await app.page.mouse.click(MIDDLE.x, MIDDLE.y);
  await press('Escape');
  await app.page.getByTestId('lightbox').waitFor({state: 'detached'});
});

test('Save frame adds what is on screen, as a picture with the model as its parent', async () => {
  const home = await open();
  await press('-');
  await eventually(async () =>
    expect((await shape()).width).toBeLessThan(home.width - 0.1),
  );
  const onScreen = await shape();
  await app.button('Save frame').click();
  await app.button('Show').click();
  await app.button('Info').click();
  await app.page
    .getByText('Saved from', {exact: true})
    .locator('..')
    .getByRole('button', {name: 'Show pyramid.glb'})
    .waitFor();
  await app.button('Close').click();

  const saved = await shownIn(app.tile('pyramid view.jpeg'));
  const {width, height} = await sharp(saved).metadata();
  expect(width / height).toBeCloseTo(390 / 844, 2);
  expect((await shapeIn(saved, 48)).width).toBeCloseTo(onScreen.width, 1);
});

test('without WebGL a model still imports, and the lightbox says why it cannot show it', async () => {
  await app.context.addInitScript(() => {
    const {getContext} = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function without3d(type, options) {
      return type.startsWith('webgl')
        ? null
        : getContext.call(this, type, options);
    };
  });
  await app.page.reload();
  await app.importFiles([tinyModel('second.glb')]);
  await app.tile('second.glb').click();
  await app.page.getByText('3D is not available here').waitFor();
  expect(await app.button('Save frame').count()).toBe(0);
});

test('a model whose file is gone cannot be read', async () => {
  await removeStored(app, 'originals');
  await app.tile('pyramid.glb').click();
  await app.page
    .getByTestId('current-page')
    .getByText("Couldn't read file")
    .waitFor();
  expect(await app.button('Save frame').count()).toBe(0);
});
