const sharp = require('sharp');

const {eventually, launchApp, PHONE, TABLET} = require('./support/app');
const {seriousViolations} = require('./support/axe');

const drawing = (shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">${shapes}</svg>`,
    ),
  );
const scene = () =>
  drawing(`<rect width="640" height="480" fill="#9cc"/><circle cx="170" cy="140" r="90" fill="#fd4"/>
    <path d="M0 480L260 230L380 350L500 120L640 480z" fill="#354"/>`);
const lines = (path) =>
  drawing(`<path d="${path}" fill="none" stroke="#000" stroke-width="3"/>`);
const flat = (colour) =>
  drawing(`<rect width="640" height="480" fill="${colour}"/>`);
const file = async (name, picture) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: await picture.toBuffer(),
});

let app;
afterEach(() => app.close());

const groups = () => app.page.getByTestId('duplicate-group');
const shows = (text) => app.page.getByText(text, {exact: true}).waitFor();
const pick = (name) =>
  app.page.getByRole('radio', {name: `Keep ${name}`, exact: true});
const openDuplicates = () =>
  app.page.getByRole('button', {name: /^Duplicates/}).click();
const expectTiles = (names) =>
  eventually(async () => expect((await app.tileNames()).sort()).toEqual(names));

test('the same JPEG imported twice is one group of 2, and Remove others leaves 1', async () => {
  app = await launchApp(TABLET);
  const photo = await file('hills.jpg', scene().jpeg());
  await app.importFiles([photo]);
  await app.importFiles([photo]);
  await openDuplicates();
  await shows('2 exact duplicates');
  expect(await groups().count()).toBe(1);
  expect(await app.page.getByTestId('duplicate').count()).toBe(2);

  await app.button('Remove others').click();
  await shows('No duplicates');
  await app.button('Undo').click();
  await app.button('Remove others').click();
  await shows('No duplicates');
  await app.page.goBack();
  await expectTiles(['hills.jpg']);

  await app.page.getByRole('button', {name: /^Trash/}).click();
  await expectTiles(['hills.jpg']);
  expect(app.problems).toEqual([]);
});

test('a smaller copy is near, look-alikes are not, and Keep all is remembered', async () => {
  app = await launchApp(TABLET);
  await app.importFiles([
    await file('small.jpg', scene().resize(320).jpeg({quality: 60})),
    await file('large.png', scene().png()),
    await file('arm.png', lines('M60 400Q200 40 340 260T600 90').png()),
    await file(
      'box.png',
      lines('M120 90H420V330H120zM420 90L540 180V420L420 330').png(),
    ),
    await file('red.png', flat('#f00').png()),
    await file('blue.png', flat('#00f').png()),
  ]);
  await openDuplicates();
  await app.page.setViewportSize(PHONE.viewport);
  await shows('2 near duplicates');
  await shows('1 group');
  expect(await groups().innerText()).toMatch(
    /large\.png\s+640 × 480[^]+small\.jpg\s+320 × 240/,
  );
  expect(await pick('large.png').isChecked()).toBe(true);
  expect(await seriousViolations(app.page)).toEqual([]);

  // The lightbox pages through the group alone, and the pick outlasts it.
  await pick('small.jpg').click();
  await app.button('View large.png').click();
  const lightbox = app.page.getByTestId('lightbox');
  await lightbox.getByText(/^[12] (of|\/) 2$/).waitFor();
  await app.button('Close', lightbox).click();
  await lightbox.waitFor({state: 'detached'});
  expect(await pick('small.jpg').isChecked()).toBe(true);

  await app.button('Keep all').click();
  await shows('No duplicates');
  await app.restart();
  await eventually(async () => expect(await app.tiles().count()).toBe(6));
  await openDuplicates();
  await shows('No duplicates');
  expect(app.problems).toEqual([]);
});
