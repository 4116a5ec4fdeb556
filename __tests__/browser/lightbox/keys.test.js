const {eventually, TABLET} = require('../support/app');
const {numberedPictures, setUpLightbox} = require('../support/lightbox');

const COUNT = 60;
const app = setUpLightbox(TABLET, () => numberedPictures(COUNT, 400, 300));

const focusedLabel = () =>
  app.page.evaluate(() => document.activeElement.ariaLabel);
const expectPosition = (text) =>
  app.lightbox().getByText(text, {exact: true}).waitFor();
const expectPressed = (name, within, pressed) =>
  within.getByRole('button', {name, pressed, exact: true}).waitFor();

test('arrow keys, buttons and the filmstrip page, and stop at the first', async () => {
  await app.open('2.png');
  await app.press('ArrowRight');
  await app.expectShown('3.png');
  await app.button('Next').click();
  await expectPosition(`4 of ${COUNT}`);
  await app.button('Show 7.png').click();
  await app.expectShown('7.png');
  await app.button('Previous').click();
  await app.expectShown('6.png');
  for (let press = 0; press < 8; press++) await app.press('ArrowLeft');
  await app.expectShown('1.png');
  expect(await app.button('Previous').isDisabled()).toBe(true);
});

test('+, - and 0 zoom, 1 shows actual pixels, and each has a button', async () => {
  const {width} = await app.open('2.png');
  await app.press('+');
  await app.press('+');
  await app.expectWidth(width * 1.6 ** 2);
  await app.press('-');
  await app.expectWidth(width * 1.6);
  await app.press('0');
  await app.expectWidth(width);
  await app.press('1');
  await app.expectWidth(400);
  expect(await app.button('100%. Fit to screen').textContent()).toBe('100%');

  await app.button('100%. Fit to screen').click();
  await app.button('Zoom in').click();
  await app.expectWidth(width * 1.6);
  await app.button('Zoom out').click();
  await app.expectWidth(width);
});

test('I, F, G, M, E, H and ? do what they stand for', async () => {
  await app.open('2.png');
  const topBar = app.page.getByTestId('top-bar');
  await app.press('f');
  await expectPressed('Favourite', topBar, true);
  await app.press('i');
  await app.panel('Info').waitFor();
  await app.press('i');
  await app.panel('Info').waitFor({state: 'detached'});
  await app.press('?');
  await app.panel('Keyboard shortcuts').waitFor();

  await app.press('g');
  await app.press('m');
  await app.button('Study aids').click();
  await expectPressed('Grayscale', app.panel('Study aids'), true);
  await expectPressed('Mirror', app.panel('Study aids'), true);

  await app.press('h');
  await topBar.waitFor({state: 'hidden'});
  await app.button('Show controls').press('Enter');
  await topBar.waitFor();

  await app.press('e');
  await app.button('Save').waitFor();
  await app.press('ArrowRight');
  await app.press('Escape');
  await app.button('Save').waitFor({state: 'detached'});
  expect(await topBar.locator('h1').textContent()).toBe('2.png');
});

test('no key fires while a field has the focus', async () => {
  const fitted = await app.open('3.png');
  await app.press('i');
  const note = app.page.getByRole('textbox', {name: 'Note'});
  await note.pressSequentially('fig 0+em?');
  for (const key of ['ArrowLeft', 'Delete', 'Backspace', 'ArrowRight'])
    await app.press(key);
  expect(await note.inputValue()).toBe('fig 0+e');
  await expectPosition(`3 of ${COUNT}`);
  await expectPressed('Favourite', app.page.getByTestId('top-bar'), false);
  await app.button('Done').click();
  await app.expectWidth(fitted.width);
});

test.each([
  ['Esc', () => app.press('Escape')],
  ['Back', () => app.page.goBack()],
])('%s closes one layer at a time', async (_, goBack) => {
  await app.open('2.png');
  await app.button('Info').click();
  await app.page.getByRole('button', {name: /^Folder:/}).click();
  const layers = app.page.getByRole('dialog');
  for (const open of [3, 2, 1]) {
    await eventually(async () => expect(await layers.count()).toBe(open));
    await goBack();
  }
  await app.expectClosed();
  expect(await app.tile('2.png').isVisible()).toBe(true);
});

test('Delete moves on at fit zoom, once however long it is held, and Undo comes back', async () => {
  const {width} = await app.open('4.png');
  await app.press('+');
  await app.page.keyboard.down('Delete');
  await app.expectShown('5.png');
  await app.page.keyboard.down('Delete');
  await app.page.keyboard.up('Delete');
  await expectPosition(`4 of ${COUNT - 1}`);
  await app.expectWidth(width);

  await app.button('Undo', app.lightbox()).click();
  await app.expectShown('4.png');
  await expectPosition(`4 of ${COUNT}`);
  expect(await app.button('Show 5.png').count()).toBe(1);
});

test('Trash offers Restore in place of Delete, and closes when it is empty', async () => {
  await app.open('4.png');
  await app.press('Delete');
  await app.expectShown('5.png');
  await app.button('Close').click();
  await app.button('Trash').click();
  await eventually(async () => expect(await app.tiles().count()).toBe(1));
  await app.open('4.png');
  await app.button('More').click();
  await app.panel('More').waitFor();
  expect(await app.button('Delete').count()).toBe(0);
  await app.button('Restore').click();
  await app.expectClosed();
  await app.page.getByText('Trash is empty').waitFor();
  await app.button('All references').click();
  await app.tile('4.png').waitFor();
});

test('a picture that stops fitting the view stays until the user moves on', async () => {
  await app.open('5.png');
  await app.press('f');
  await app.press('ArrowRight');
  await app.expectShown('6.png');
  await app.press('f');
  await app.button('Close').click();
  await app.button('Favourites').click();
  await app.tile('1.png').waitFor({state: 'detached'});
  await app.open('5.png');
  await app.press('f');
  await expectPosition('Outside this view');
  await app.press('ArrowRight');
  await app.expectShown('6.png');
  expect(await app.button('Show 5.png').count()).toBe(0);
  await app.button('Close').click();
  await app.button('All references').click();
});

test('Tab stays inside, and shows where it is', async () => {
  await app.open('2.png');
  await app.press('i');
  const stops = new Set();
  for (let press = 0; press < 40; press++) {
    await app.press('Tab');
    const stop = await app.lightbox().evaluate((lightbox) => {
      const focused = document.activeElement;
      return {
        inside: lightbox.contains(focused),
        name: focused.ariaLabel ?? focused.textContent,
        // A field's box draws its focus.
        marked:
          focused.matches('input, textarea') ||
          getComputedStyle(focused).outlineWidth === '2px',
      };
    });
    expect(stop).toMatchObject({inside: true, marked: true});
    stops.add(stop.name);
  }
  expect([...stops]).toEqual(
    expect.arrayContaining(['Close', 'Next', 'Zoom in', 'Add tag', 'Done']),
  );
});

test('far on, little is held, and closing finds the tile and focuses it', async () => {
  await app.open('1.png');
  for (let press = 0; press < 54; press++) await app.press('ArrowRight');
  await app.expectShown('55.png');
  const ready = app.page.getByTestId('ready-page');
  await eventually(async () =>
    expect(await ready.getByTestId('preview').count()).toBe(3),
  );
  const names = await ready
    .getByTestId('picture')
    .evaluateAll((all) => all.map((picture) => picture.ariaLabel));
  expect(names.sort()).toEqual(['54.png', '56.png', '57.png']);
  expect(await app.button('Show 55.png').isVisible()).toBe(true);
  expect(await app.button('Show 1.png').count()).toBe(0);

  await app.button('Close').click();
  await eventually(async () =>
    expect(await focusedLabel()).toMatch(/^55\.png/),
  );
  const {y, height} = await app.tile('55.png').boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y + height).toBeLessThan(TABLET.viewport.height);
});
