const sharp = require('sharp');

const {eventually, launchApp} = require('./app');
const {touchOf} = require('./touch');

const plainPicture = async (name, background, width = 1600, height = 1200) => ({
  name,
  mimeType: 'image/png',
  buffer: await sharp({create: {width, height, channels: 3, background}})
    .png()
    .toBuffer(),
});

/** `1.png` to `<count>.png`, each of a dark colour of its own. */
const numberedPictures = (count, width, height) =>
  Promise.all(
    Array.from({length: count}, (_, at) =>
      plainPicture(`${at + 1}.png`, {r: 40, g: 60, b: at}, width, height),
    ),
  );

const nextFrames = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++)
      await new Promise(requestAnimationFrame);
  });

function actionsOn(app) {
  const lightbox = () => app.page.getByTestId('lightbox');
  const picture = () =>
    app.page.getByTestId('current-page').getByTestId('picture');
  const title = () => app.page.getByTestId('top-bar').locator('h1');
  /** The picture's place on the screen, once it has stopped moving. */
  const restingBox = () =>
    eventually(async () => {
      const before = await picture().boundingBox();
      await nextFrames(app.page);
      expect(await picture().boundingBox()).toEqual(before);
      return before;
    });
  const expectShown = (name) =>
    eventually(async () => expect(await title().textContent()).toBe(name));
  return {
    lightbox,
    picture,
    restingBox,
    expectShown,
    panel: (name) => lightbox().getByRole('dialog', {name}),
    press: (key) => app.page.keyboard.press(key),
    expectWidth: (width) =>
      eventually(async () =>
        expect((await restingBox()).width).toBeCloseTo(width, 0),
      ),
    expectClosed: () => lightbox().waitFor({state: 'detached'}),
    async open(name) {
      await app.tile(name).click();
      await expectShown(name);
      await lightbox()
        .getByText(/^\d+ of \d+$/)
        .waitFor();
      return restingBox();
    },
  };
}

/**
 * One app for a test file, with `makeFiles()` imported and sorted by name. Each
 * test starts at the Library, and fails when the app logs an error.
 */
function setUpLightbox(options, makeFiles) {
  const app = {};
  beforeAll(async () => {
    const launched = await launchApp(options);
    Object.assign(app, launched, actionsOn(launched));
    app.touch = await touchOf(app.page);
    await app.importFiles(await makeFiles());
    await app.button('Sort and size').click();
    await app.button('Name, A to Z').click();
  });
  afterEach(async () => {
    await app.page.setViewportSize(options.viewport);
    await eventually(async () => {
      await app.press('Escape');
      expect(await app.lightbox().count()).toBe(0);
      expect(
        await app.page.evaluate(() => window.history.state?.layers ?? 0),
      ).toBe(0);
    });
    expect(app.problems.splice(0)).toEqual([]);
  });
  afterAll(() => app.close());
  return app;
}

/** Where a point of the screen is on the picture, from 0 to 1. */
const placeOn = (box, {x, y}) => ({
  x: (x - box.x) / box.width,
  y: (y - box.y) / box.height,
});

module.exports = {numberedPictures, placeOn, plainPicture, setUpLightbox};
