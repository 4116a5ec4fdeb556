const {degrees} = require('pdf-lib');
const sharp = require('sharp');

const {expectColor} = require('../media/support/stills');
const {eventually, launchApp, TABLET} = require('../support/app');
const {makePdf, pageColor} = require('../support/pdfs');
const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../support/samples');
const {pictureOnScreen, saveStill, stillShown} = require('../support/stills');
const {expectNothingStaged, storedFiles} = require('../support/storage');

let app;
const field = (label) => app.page.getByLabel(label, {exact: true});
const enter = async (label, text) => {
  await field(label).fill(text);
  await field(label).press('Enter');
};
async function expectPage(number, color = pageColor(number)) {
  await stillShown(app, number);
  await eventually(async () => expectColor(await pictureOnScreen(app), color));
}

beforeAll(async () => {
  app = await launchApp(TABLET);
  await app.importFiles([
    await makePdf('hands.pdf', {
      decorate: (page, number) => number === 4 && page.setRotation(degrees(90)),
    }),
    await makePdf('private.pdf', {password: 'umber'}),
  ]);
});
afterEach(async () => {
  await app.page.reload();
  if (app.problems.length > 0) throw new Error(app.problems.splice(0).join());
});
afterAll(() => app.close());

test('buttons, keys and a typed number turn the pages', async () => {
  await app.tile('hands.pdf').click();
  await app.button('Next page').click();
  await expectPage(2);
  await app.page.keyboard.press(',');
  await expectPage(1);

  await app.button('Page 1 of 12. Go to page').click();
  await enter('Page number', '13');
  await app.page.getByText('Type a number from 1 to 12.').waitFor();
  await enter('Page number', '4');
  await expectPage(4);
  const {width, height} = await sharp(await pictureOnScreen(app)).metadata();
  expect(width / height).toBeCloseTo(1.5, 1);
});

test('a zoomed page is drawn again, and study aids apply to it', async () => {
  await app.tile('hands.pdf').click();
  await expectPage(1);
  await app.page.keyboard.press('g');
  await eventually(async () => {
    const {dominant} = await sharp(await pictureOnScreen(app)).stats();
    expect(dominant.r).toBe(dominant.b);
    expect(dominant.r).toBeGreaterThan(50);
  });
  for (const key of '++++') await app.page.keyboard.press(key);
  await app.page.getByTestId('tiles').waitFor({state: 'attached'});
});

test('a protected PDF asks, and leaves only a saved page on disk', async () => {
  await app.tile('private.pdf').click();
  await enter('Password', 'ochre');
  await app.page.getByText('Wrong password. Try again.').waitFor();
  expect(await app.button('Study aids').count()).toBe(0);
  const cached = async () =>
    (await storedFiles(app, 'cache')).filter(
      (path) => !/previews\/\w{64}\./.test(path),
    );
  const before = await cached();
  await enter('Password', 'umber');
  await app.button('Next page').click();
  await expectPage(2);
  await app.button('Study aids').waitFor();
  expect(await cached()).toEqual(before);
  expect(
    await app.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain('umber');

  await expectColor(
    await saveStill(app, 'Save page', 'Saved page 2'),
    pageColor(2),
  );
  await expectNothingStaged(app);
  await app.button('Close').click();
  await app.tile('private page 2.png').waitFor();
  await app.tile('private.pdf').click();
  await field('Password').waitFor();
});

describeSamples('samples', () => {
  test.each(samplesWhere(({kind}) => kind === 'pdf'))(
    '$file opens at its first page',
    async ({file, password, pageCount, meanColor}) => {
      const name = file.split('/')[1];
      const buffer = readSample(file);
      await app.importFiles([{name, mimeType: 'application/pdf', buffer}]);
      await app.tile(name).click();
      if (password) await enter('Password', password);
      await app.page.getByText(`Page 1 of ${pageCount}`).waitFor();
      await expectPage(1, Buffer.from(meanColor.slice(1), 'hex'));
    },
  );
});
