const {eventually, PHONE} = require('../support/app');
const {
  numberedPictures,
  placeOn,
  setUpLightbox,
} = require('../support/lightbox');

const {width: WIDTH, height: HEIGHT} = PHONE.viewport;
const MIDDLE = {x: WIDTH / 2, y: HEIGHT / 2};
const BELOW_TOP_BAR = 72;
// It all but fills the room between the bars, so zooming never has to recentre it.
const app = setUpLightbox(PHONE, () => numberedPictures(4, WIDTH * 3, 580 * 3));

function expectSamePlace(before, after, point) {
  const [from, to] = [before, after].map((box) => placeOn(box, point));
  expect(Math.abs(to.x - from.x)).toBeLessThan(0.02);
  expect(Math.abs(to.y - from.y)).toBeLessThan(0.02);
}

async function openZoomed(name) {
  await app.open(name);
  await app.touch.doubleTap(MIDDLE);
  await app.expectWidth(WIDTH * 2.5);
  return app.restingBox();
}

describe('zoom', () => {
  test('a pinch zooms about the fingers, and springs back to fit', async () => {
    const fitted = await app.open('2.png');
    const point = {x: 150, y: 300};
    await app.touch.pinch(point, 60, 240, {steps: 24});
    const zoomed = await app.restingBox();
    expect(zoomed.width).toBeCloseTo(WIDTH * 4, -1);
    expectSamePlace(fitted, zoomed, point);

    await app.touch.pinch(MIDDLE, 360, 30, {steps: 24});
    await eventually(async () =>
      expect(await app.restingBox()).toEqual(fitted),
    );
    await app.expectShown('2.png');
  });

  test('the wheel zooms about the pointer, and no further out than fit', async () => {
    const fitted = await app.open('2.png');
    const point = {x: 100, y: 250};
    await app.page.mouse.move(point.x, point.y);
    await app.page.mouse.wheel(0, -200);
    await app.page.mouse.wheel(0, -200);
    await app.expectWidth(WIDTH * 2);
    expectSamePlace(fitted, await app.restingBox(), point);
    await app.page.mouse.wheel(0, 300);
    await app.page.mouse.wheel(0, 300);
    await eventually(async () =>
      expect(await app.restingBox()).toEqual(fitted),
    );
  });

  test('a double tap zooms to that point and back, and leaves the controls', async () => {
    const fitted = await app.open('2.png');
    const point = {x: 280, y: 260};
    await app.touch.doubleTap(point);
    await app.expectWidth(WIDTH * 2.5);
    expectSamePlace(fitted, await app.restingBox(), point);
    await app.touch.doubleTap(MIDDLE);
    await eventually(async () =>
      expect(await app.restingBox()).toEqual(fitted),
    );
    expect(await app.button('Close').isVisible()).toBe(true);
  });
});

describe('pan', () => {
  test('a drag stops with the finger, and a flick coasts on', async () => {
    const start = await openZoomed('2.png');
    await app.touch.drag(MIDDLE, {x: 0, y: 100});
    const dragged = await app.restingBox();
    expect(dragged.y - start.y).toBeGreaterThan(70);
    expect(dragged.y - start.y).toBeLessThanOrEqual(100);

    await app.touch.drag(MIDDLE, {x: 0, y: -100}, {fling: true, steps: 6});
    expect(dragged.y - (await app.restingBox()).y).toBeGreaterThan(200);
  });

  test('it stops at the edges, and neither pages nor closes', async () => {
    await openZoomed('2.png');
    await app.touch.drag({x: 20, y: 100}, {x: 360, y: 500}, {fling: true});
    await app.touch.drag({x: 200, y: 100}, {x: 0, y: 500}, {fling: true});
    const {x, y} = await app.restingBox();
    expect(x).toBeCloseTo(0, 0);
    expect(y).toBeCloseTo(BELOW_TOP_BAR, 0);
    await app.expectShown('2.png');
  });

  test('a swipe from the edge of a zoomed picture pages, at fit zoom', async () => {
    await openZoomed('2.png');
    await app.touch.drag({x: 370, y: 400}, {x: -350, y: 0});
    const atEdge = await app.restingBox();
    expect(atEdge.x + atEdge.width).toBeCloseTo(WIDTH, 0);
    await app.expectShown('2.png');

    await app.touch.drag({x: 300, y: 400}, {x: -200, y: 0});
    await app.expectShown('3.png');
    await app.expectWidth(WIDTH);
    await app.press('ArrowLeft');
    await app.expectShown('2.png');
    await app.expectWidth(WIDTH);
  });
});

describe('swipes', () => {
  test('sideways pages, up to each end, and a short one is taken back', async () => {
    const fitted = await app.open('1.png');
    const swipe = async (x, name, options) => {
      await app.touch.drag(MIDDLE, {x, y: 0}, options);
      await app.expectShown(name);
      await eventually(async () =>
        expect((await app.restingBox()).x).toBeCloseTo(fitted.x, 1),
      );
    };
    await swipe(150, '1.png');
    await swipe(-40, '1.png');
    await swipe(-150, '2.png');
    await swipe(-60, '3.png', {fling: true, steps: 5});
    await swipe(-150, '4.png');
    await swipe(-150, '4.png');
    await swipe(150, '3.png');
    expect(await app.lightbox().getByText('3 of 4').isVisible()).toBe(true);
  });

  test('quick swipes each turn a page', async () => {
    await app.open('1.png');
    for (let swipe = 0; swipe < 3; swipe++)
      await app.touch.drag(MIDDLE, {x: -150, y: 0}, {fling: true, steps: 4});
    await app.expectShown('4.png');
    expect((await app.restingBox()).x).toBeCloseTo(0, 1);
  });

  test('down closes, and a short one does not', async () => {
    const fitted = await app.open('2.png');
    await app.touch.drag(MIDDLE, {x: 0, y: 50});
    await eventually(async () =>
      expect(await app.restingBox()).toEqual(fitted),
    );
    await app.touch.drag(MIDDLE, {x: 0, y: 200});
    await app.expectClosed();
  });

  test('up opens Info, and down then closes only Info', async () => {
    await app.open('2.png');
    await app.touch.drag(MIDDLE, {x: 0, y: -200});
    await app.panel('Info').waitFor();
    await app.touch.drag({x: 195, y: 120}, {x: 0, y: 200});
    await app.panel('Info').waitFor({state: 'detached'});
    expect(await app.lightbox().isVisible()).toBe(true);
  });

  test('a slanted one does one thing only', async () => {
    await app.open('2.png');
    await app.touch.drag({x: 320, y: 300}, {x: -220, y: 180});
    await app.expectShown('3.png');
    await app.touch.drag({x: 80, y: 500}, {x: 220, y: -180});
    await app.expectShown('2.png');
    expect(await app.panel('Info').count()).toBe(0);

    await app.touch.drag({x: 320, y: 500}, {x: -180, y: -220});
    await app.panel('Info').waitFor();
    await app.expectShown('2.png');
  });

  test('one that starts on the filmstrip or a sheet never pages or closes', async () => {
    await app.open('2.png');
    const strip = await app.page.getByLabel('Filmstrip').boundingBox();
    await app.touch.drag({x: 300, y: strip.y + 26}, {x: -200, y: 0});
    await app.press('i');
    await app.panel('Info').waitFor();
    await app.touch.drag({x: 8, y: 540}, {x: 0, y: 250});
    await app.touch.drag({x: 382, y: 700}, {x: -250, y: 0});
    await app.restingBox();
    await app.expectShown('2.png');
    expect(await app.panel('Info').isVisible()).toBe(true);
  });
});

test('a tap hides the controls with their scrims, and shows them again', async () => {
  await app.open('2.png');
  const bars = ['top-bar', 'bottom-bar'].map((id) => app.page.getByTestId(id));
  await app.touch.tap(MIDDLE);
  await Promise.all(bars.map((bar) => bar.waitFor({state: 'hidden'})));
  await app.touch.tap(MIDDLE);
  await Promise.all(bars.map((bar) => bar.waitFor()));
  expect(await app.button('Close').isVisible()).toBe(true);
});
