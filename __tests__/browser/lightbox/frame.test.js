const sharp = require('sharp');

const {eventually, PHONE} = require('../support/app');
const {
  numberedPictures,
  placeOn,
  setUpLightbox,
} = require('../support/lightbox');

const {width: WIDTH, height: HEIGHT} = PHONE.viewport;
const app = setUpLightbox(PHONE, () => numberedPictures(3));

async function pixelAt(left, top) {
  const pixel = await sharp(await app.page.screenshot())
    .extract({left, top, width: 1, height: 1})
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex')}`;
}

// Of a 4:3 picture, between one row of controls above and one below.
const fitWidth = (stageHeight) => ((stageHeight - 140) * 4) / 3;

const pageLook = () =>
  app.page.evaluate(() => ({
    scheme: getComputedStyle(document.documentElement).colorScheme,
    themeColor: document.querySelector('meta[name=theme-color]').content,
  }));

const expectSheetTop = (y) =>
  eventually(async () =>
    expect((await app.panel('Info').boundingBox()).y).toBeCloseTo(y, -1),
  );

/** The buttons that are too small, off the screen, or cut their own text. */
const faultyButtons = () =>
  app
    .lightbox()
    .getByRole('button', {name: /^(?!Show \d)/})
    .evaluateAll((buttons) =>
      buttons
        .filter((button) => {
          const {width, height, left, right, bottom} =
            button.getBoundingClientRect();
          return (
            Math.min(width, height) < 44 ||
            left < 0 ||
            right > window.innerWidth ||
            bottom > window.innerHeight ||
            button.scrollWidth > button.clientWidth + 1 ||
            button.scrollHeight > button.clientHeight + 1
          );
        })
        .map((button) => button.ariaLabel ?? button.textContent),
    );

test('in the light theme the background is dark, and the page is restored after', async () => {
  const light = {scheme: 'light', themeColor: '#ecf0f1'};
  expect(await pageLook()).toEqual(light);
  await app.open('1.png');
  expect(await pixelAt(20, 180)).toBe('#101010');
  expect(await pageLook()).toEqual({scheme: 'dark', themeColor: '#101010'});
  await app.button('Close').click();
  await app.expectClosed();
  expect(await pageLook()).toEqual(light);
  expect(await pixelAt(20, 600)).toBe('#ecf0f1');
});

test('its first frame is opaque and holds the picture', async () => {
  await app.tile('3.png').locator('img').waitFor();
  const watching = await app.page.evaluateHandle(() => ({
    firstFrame: new Promise((resolve) => {
      const look = () => {
        const lightbox = document.querySelector('[data-testid=lightbox]');
        if (!lightbox) return requestAnimationFrame(look);
        const {opacity, backgroundColor} = getComputedStyle(lightbox);
        const image = lightbox.querySelector('[data-testid=picture] img');
        return resolve({opacity, backgroundColor, width: image?.width});
      };
      look();
    }),
  }));
  await app.open('3.png');
  expect(await watching.evaluate(({firstFrame}) => firstFrame)).toEqual({
    opacity: '1',
    backgroundColor: 'rgb(16, 16, 16)',
    width: WIDTH,
  });
});

test('a sheet has half and full height, by button or drag, and stays while paging', async () => {
  await app.open('1.png');
  await app.button('Info').click();
  await expectSheetTop(HEIGHT / 2);
  const above = await app.restingBox();
  expect(above.y + above.height).toBeLessThanOrEqual(HEIGHT / 2);
  await app.touch.drag({x: 300, y: 200}, {x: -200, y: 0});
  await app.expectShown('2.png');

  await app.button('Full height').click();
  await expectSheetTop(56);
  await app.touch.drag({x: 150, y: 80}, {x: 0, y: 250});
  await expectSheetTop(HEIGHT / 2);
  await app.touch.drag({x: 150, y: HEIGHT / 2 + 25}, {x: 0, y: -200});
  await expectSheetTop(56);
  await app.button('Half height').click();
  await expectSheetTop(HEIGHT / 2);
  await app.touch.drag({x: 150, y: HEIGHT / 2 + 25}, {x: 0, y: 200});
  await app.panel('Info').waitFor({state: 'detached'});
  expect(await app.lightbox().isVisible()).toBe(true);
});

test('a sheet keeps its field clear of the keyboard', async () => {
  await app.open('1.png');
  await app.button('Info').click();
  const note = app.page.getByRole('textbox', {name: 'Note'});
  await note.focus();
  await app.page.setViewportSize({width: WIDTH, height: 480});
  await eventually(async () => {
    const {y, height} = await note.boundingBox();
    expect(y + height).toBeLessThanOrEqual(480);
  });
});

test('rotating keeps the picture, the zoom and half-typed text', async () => {
  await app.open('2.png');
  await app.button('Info').click();
  await expectSheetTop(HEIGHT / 2);
  await app.touch.doubleTap({x: 150, y: 200});
  await app.expectWidth(fitWidth(HEIGHT / 2) * 2.5);
  const middle = async () => {
    const {width, height} = await app.page.getByTestId('stage').boundingBox();
    return placeOn(await app.restingBox(), {x: width / 2, y: height / 2});
  };
  const before = await middle();
  const field = (name) => app.page.getByRole('textbox', {name});
  await field('Add tag').fill('anato');
  await field('Note').fill('The light on the');

  await app.page.setViewportSize({width: HEIGHT, height: WIDTH});
  await app.expectWidth(fitWidth(WIDTH) * 2.5);
  expect((await app.panel('Info').boundingBox()).x).toBe(HEIGHT - 340);
  expect((await middle()).x).toBeCloseTo(before.x, 2);
  await app.expectShown('2.png');
  await app.page.keyboard.type(' cheek');
  expect(await field('Note').inputValue()).toBe('The light on the cheek');
  expect(await field('Add tag').inputValue()).toBe('anato');
});

test('targets are 44 dp, and text at 200% on a small phone is not clipped', async () => {
  await app.open('2.png');
  expect(await faultyButtons()).toEqual([]);
  await app.page.setViewportSize({width: 320, height: 568});
  await app.expectWidth(320);
  await app
    .lightbox()
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts.forEach((text) => {
        const {fontSize, lineHeight} = getComputedStyle(text);
        text.style.fontSize = `calc(2 * ${fontSize})`;
        text.style.lineHeight = `calc(2 * ${lineHeight})`;
      }),
    );
  expect(await faultyButtons()).toEqual([]);
});

test('the screen stays awake until it closes', async () => {
  const locks = await app.page.evaluateHandle(() => {
    const held = new Set();
    navigator.wakeLock.request = async (type) => {
      const lock = {type, release: () => held.delete(lock)};
      held.add(lock);
      return lock;
    };
    return held;
  });
  const held = () => locks.evaluate((all) => [...all].map(({type}) => type));
  await app.open('1.png');
  expect(await held()).toEqual(['screen']);
  await app.button('Close').click();
  await eventually(async () => expect(await held()).toEqual([]));
});

test('with reduced motion a zoom has no frames between its ends', async () => {
  await app.page.emulateMedia({reducedMotion: 'reduce'});
  await app.page.reload();
  await app.open('1.png');
  const widths = await app.picture().evaluateHandle((picture) => {
    const seen = new Set();
    const look = () => {
      seen.add(Math.round(picture.getBoundingClientRect().width));
      if (picture.isConnected) requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  await app.press('+');
  await app.expectWidth(WIDTH * 1.6);
  expect(await widths.evaluate((seen) => [...seen])).toEqual([390, 624]);
});
