const sharp = require('sharp');

const {eventually, launchApp} = require('../support/app');

const RED = [200, 40, 40];
const GREEN = [40, 180, 70];
const BLUE = [50, 70, 210];
const YELLOW = [230, 210, 60];

/** A PNG to import, whose pixel at x, y is `colorAt(x, y)`. */
async function pngFile(name, width, height, colorAt) {
  const channels = colorAt(0, 0).length;
  const data = Buffer.alloc(width * height * channels);
  for (let at = 0; at < width * height; at++) {
    data.set(colorAt(at % width, Math.floor(at / width)), at * channels);
  }
  const image = sharp(data, {raw: {width, height, channels}});
  return {name, mimeType: 'image/png', buffer: await image.png().toBuffer()};
}

/** Red and green over blue and yellow. */
const quarters = (name = 'quarters.png') =>
  pngFile(
    name,
    600,
    400,
    (x, y) => [RED, GREEN, BLUE, YELLOW][(y < 200 ? 0 : 2) + (x < 300 ? 0 : 1)],
  );

/** `at(x, y)` takes shares of the picture, and `pixel(x, y)` whole pixels. */
async function colorsOf(bytes) {
  const {data, info} = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  const pixel = (x, y) => [
    ...data.subarray(3 * (y * width + x), 3 * (y * width + x + 1)),
  ];
  const at = (x, y) => pixel(Math.floor(x * width), Math.floor(y * height));
  return {width, height, pixel, at};
}

const seen = async (locator) =>
  colorsOf(
    await locator.page().screenshot({clip: await locator.boundingBox()}),
  );

function expectColor(actual, expected, tolerance = 4) {
  const near = expected.every((n, i) => Math.abs(n - actual[i]) <= tolerance);
  expect(near ? expected : actual).toEqual(expected);
}

const QUARTERS = [
  [0.3, 0.3],
  [0.7, 0.3],
  [0.3, 0.7],
  [0.7, 0.7],
];

const expectQuartersOf = ({at}, expected) =>
  QUARTERS.forEach((point, i) => expectColor(at(...point), expected[i]));

const expectQuarters = (locator, expected) =>
  eventually(async () => expectQuartersOf(await seen(locator), expected));

/** A fresh app for each test. `open(...files)` shows the last in the lightbox. */
function setUpLightbox(device) {
  const context = {};
  beforeEach(async () => {
    const app = await launchApp({
      ...device,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    Object.assign(context, app, {
      app,
      picture: app.page.getByTestId('current-page').getByTestId('picture'),
      slider: (name) => app.page.getByRole('slider', {name, exact: true}),
      async open(...files) {
        await app.importFiles(files);
        await app.tile(files.at(-1).name).click();
        await context.picture.getByTestId('preview').waitFor();
      },
    });
  });
  afterEach(async () => {
    await context.close();
    expect(context.problems).toEqual([]);
  });
  return context;
}

async function dragByTouch(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await send('touchStart', from);
  for (const share of [0.25, 0.5, 0.75, 1]) {
    await send('touchMove', {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    });
  }
  await send('touchEnd');
}

async function pointIn(locator, across, down) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + across * width, y: y + down * height};
}

module.exports = {
  BLUE,
  colorsOf,
  dragByTouch,
  expectColor,
  expectQuarters,
  expectQuartersOf,
  GREEN,
  pngFile,
  pointIn,
  quarters,
  RED,
  seen,
  setUpLightbox,
  YELLOW,
};
