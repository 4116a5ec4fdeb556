const {rgb} = require('pdf-lib');

const {eventually, TABLET} = require('../support/app');
const {makePdf} = require('../support/pdfs');
const {stillShown} = require('../support/stills');
const {
  BLUE,
  dragByTouch,
  expectColor,
  expectQuarters,
  GREEN,
  pngFile,
  pointIn,
  quarters,
  RED,
  seen,
  setUpLightbox,
  YELLOW,
} = require('./support');

const ui = setUpLightbox(TABLET);
const greys = (...values) => values.map((value) => [value, value, value]);
const PLAIN = [RED, GREEN, BLUE, YELLOW];
const VALUES = greys(104, 157, 92, 208);
const choose = (name) =>
  ui.page.getByRole('radio', {name, exact: true}).click();

async function openAids(...files) {
  await ui.open(...files);
  await ui.button('Study aids').click();
}

test('each aid shows, holding shows the original, and nothing is stored', async () => {
  await openAids(await quarters());
  await ui.button('Grayscale').click();
  await expectQuarters(ui.picture, VALUES);
  await ui.button('Posterize').click();
  await ui.slider('Levels').press('Home');
  await expectQuarters(ui.picture, greys(0, 255, 0, 255));
  await ui.button('Mirror').click();
  await expectQuarters(ui.picture, greys(255, 0, 255, 0));

  await ui.button('Grid').click();
  await eventually(async () => {
    const {pixel, width, height} = await seen(ui.picture);
    const lit = Array.from({length: width}, (_, x) => x).filter(
      (x) => x > 0.55 * width && pixel(x, Math.round(height / 5))[0] > 100,
    );
    expect(lit.length).toBeGreaterThan(0);
    lit.forEach((x) => expect(x / width).toBeCloseTo(2 / 3, 2));
  });

  await ui.button('Hold to see the original').hover();
  await ui.page.mouse.down();
  await expectQuarters(ui.picture, PLAIN);
  await ui.page.mouse.up();
  await expectQuarters(ui.picture, greys(255, 0, 255, 0));

  await ui.button('Close').click();
  await ui.tiles().click();
  await expectQuarters(ui.picture, PLAIN);
});

test('aids stay on while paging', async () => {
  await ui.open(
    await quarters(),
    await pngFile('red.png', 600, 400, () => RED),
  );
  await ui.page.keyboard.press('g');
  await expectQuarters(ui.picture, greys(104, 104, 104, 104));
  await ui.page.keyboard.press('ArrowRight');
  await expectQuarters(ui.picture, VALUES);
});

test('the backing stays inside the picture, and the surround is remembered', async () => {
  const ink = (x) => [0, 0, 0, x < 100 ? 255 : 0];
  await openAids(await pngFile('ink.png', 200, 400, ink));
  const stage = () => seen(ui.app.page.getByTestId('stage'));
  await expectQuarters(ui.picture, greys(0, 255, 0, 255));
  await choose('Grey');
  await expectQuarters(ui.picture, greys(0, 128, 0, 128));
  await choose('Checker');
  await eventually(async () => {
    const {at} = await stage();
    const row = Array.from({length: 30}, (_, i) => at(0.6 + i / 300, 0.5)[0]);
    expect(row).toEqual(expect.arrayContaining([255, 204]));
    expectColor(at(0.85, 0.3), [16, 16, 16], 0);
  });

  await choose('Black');
  await eventually(async () =>
    expectColor((await stage()).at(0.85, 0.3), [0, 0, 0], 0),
  );
  await ui.app.restart();
  await ui.tiles().click();
  await eventually(async () =>
    expectColor((await stage()).at(0.85, 0.3), [0, 0, 0], 0),
  );
});

test('the eyedropper picks by touch, mouse and keys, and copies the hex', async () => {
  await openAids(await quarters('other.png'), await quarters());
  await ui.button('Eyedropper').click();
  await dragByTouch(
    ui.page,
    await pointIn(ui.picture, 0.9, 0.3),
    await pointIn(ui.picture, 0.1, 0.3),
  );
  await ui.page.getByTestId('loupe').getByText('#c82828').waitFor();
  expect(await ui.picture.getAttribute('aria-label')).toBe('quarters.png');

  await ui.button('Mirror').click();
  await ui.button('Copy #28b446').waitFor();
  const {x, y} = await pointIn(ui.picture, 0.49, 0.7);
  await ui.page.mouse.click(x, y);
  await ui.button('Copy #e6d23c').waitFor();
  await ui.page.getByRole('application').press('Shift+ArrowRight');
  await ui.button('Copy #3246d2').click();
  await eventually(async () =>
    expect(await ui.page.evaluate(() => navigator.clipboard.readText())).toBe(
      '#3246d2',
    ),
  );
});

test("aids and the eyedropper follow a PDF's pages", async () => {
  const decorate = (page, number) =>
    page.drawRectangle({
      ...page.getSize(),
      color: rgb(...PLAIN[number - 1].map((level) => level / 255)),
    });
  await ui.importFiles([await makePdf('book.pdf', {pages: 2, decorate})]);
  await ui.tiles().click();
  await stillShown(ui.app, 1);
  await ui.button('Study aids').click();
  await ui.button('Grayscale').click();
  await expectQuarters(ui.picture, greys(104, 104, 104, 104));
  await ui.button('Next page').click();
  await stillShown(ui.app, 2);
  await expectQuarters(ui.picture, greys(157, 157, 157, 157));

  await ui.button('Grayscale').click();
  await ui.button('Eyedropper').click();
  await ui.page.getByRole('application').click();
  await eventually(async () => {
    const {at} = await seen(ui.page.getByTestId('swatch').last());
    expectColor(at(0.5, 0.5), GREEN);
  });
});
