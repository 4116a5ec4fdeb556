const {eventually, launchApp, PHONE} = require('../support/app');
const {picture} = require('../support/imports');
const {plainPicture} = require('../support/lightbox');
const {tinyModel} = require('../support/models');
const {makePdf} = require('../support/pdfs');
const {storedFiles} = require('../support/storage');
const {HAS_FFMPEG, makeVideo} = require('../support/videos');

let app;
afterEach(() => app.close());

const cached = () => storedFiles(app, 'cache');

async function expectPicture(name) {
  const image = app.tile(name).locator('img');
  await eventually(
    async () =>
      expect(
        await image.evaluate(({naturalWidth}) => naturalWidth),
      ).toBeGreaterThan(0),
    100_000,
  );
}

test('Clear empties the cache, and the Library fills it again as it scrolls', async () => {
  app = await launchApp(PHONE);
  const kinds = await Promise.all([
    picture('photo.jpg', 'jpeg'),
    makePdf('book.pdf', {pages: 1}),
    tinyModel('bust.glb'),
    ...(HAS_FFMPEG ? [makeVideo('walk.mp4')] : []),
  ]);
  const fillers = await Promise.all(
    Array.from({length: 60}, (_, n) =>
      plainPicture(`${n}.png`, `rgb(${n * 4},90,90)`, 32, 64),
    ),
  );
  await app.importFiles(kinds);
  await app.importFiles(fillers);
  await expectPicture('59.png');
  const all = await cached();

  await app.openTab('Settings');
  await app.page.getByText(/^Thumbnail cache: [\d.]+ kB$/).waitFor();
  await app.button('Clear').click();
  await app.page.getByText('Thumbnail cache: 0 B').waitFor();
  // Drawing every mounted screen again must make no picture.
  await app.page.getByText('Dark', {exact: true}).click();
  await app.page.setViewportSize({width: 400, height: 844});
  await app.page
    .getByText('The index is up to date.')
    .or(app.page.getByText(/waiting/))
    .waitFor();
  expect(await cached()).toEqual([]);

  await app.openTab('Library');
  await expectPicture('59.png');
  expect(await app.tile('photo.jpg').count()).toBe(0);
  await app.tile('59.png').hover();
  await eventually(async () => {
    await app.page.mouse.wheel(0, 600);
    expect(await app.tile('photo.jpg').count()).toBe(1);
  });
  for (const {name} of kinds) await expectPicture(name);
  expect(all).toEqual(expect.arrayContaining(await cached()));
  expect(app.problems).toEqual([]);
}, 240_000);
