const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {eventually, launchApp, PHONE} = require('../support/app');
const {dragOver, holdEngine, picture, pictures} = require('../support/imports');
const {removeStored, storedHashes} = require('../support/storage');

let app;
beforeEach(async () => {
  app = await launchApp(PHONE);
});
afterEach(() => app.close());

test('the grid scrolls during an import, and more files join it', async () => {
  await app.importFiles(await pictures(16, 'old'));
  const release = await holdEngine(app);
  await app.chooseFiles(await pictures(3));
  await app.page.getByText('0 of 3').waitFor();

  const tile = app.tile('old13.jpg');
  const {y} = await tile.boundingBox();
  await app.page.mouse.move(200, 300);
  await app.page.mouse.wheel(0, 100);
  await eventually(async () =>
    expect((await tile.boundingBox()).y).toBeLessThan(y),
  );

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'desktop-'));
  fs.writeFileSync(`${folder}/late.jpg`, (await picture('')).buffer);
  await (
    await dragOver(app, [`${folder}/late.jpg`])
  )();
  await app.page.getByText('0 of 4').waitFor();
  release();
  await app.page.getByRole('heading', {name: '4 imported'}).waitFor();
  fs.rmSync(folder, {recursive: true});
  expect(app.problems).toEqual([]);
});

test('Cancel stops an import and leaves no file behind', async () => {
  await holdEngine(app);
  await app.chooseFiles(await pictures(12));
  await app.page.getByRole('progressbar', {name: 'Importing'}).waitFor();

  await app.button('Cancel').click();
  await app.page.getByText('You cancelled the rest.').waitFor();
  await app.button('Done').click();

  expect(await storedHashes(app)).toEqual([]);
  expect(await app.tiles().count()).toBe(0);
});

test('copies that were cut off by closing the browser go at the next start', async () => {
  await app.importFiles([await picture('kept.jpg')]);
  const kept = await storedHashes(app);
  await holdEngine(app);
  await app.chooseFiles(await pictures(2));
  await eventually(async () => expect(await storedHashes(app)).toHaveLength(3));

  await app.restart();

  await eventually(async () => {
    expect(await storedHashes(app)).toEqual(kept);
    expect(await app.tileNames()).toEqual(['kept.jpg']);
  });
});

test('the finished sheet tags what came in, also with a tag that is only typed', async () => {
  await app.importFiles([await picture('earlier.jpg')]);
  await app.chooseFiles(await pictures(2));
  const field = app.page.getByRole('textbox', {name: 'Add tag'});

  await field.fill('hands');
  await field.press('Enter');
  await app.button('Remove tag hands').waitFor();
  await field.fill('anatomy');
  await app.button('Done').click();

  await app.search('hands anatomy');
  await eventually(async () =>
    expect(await app.tileNames()).toEqual(['1.jpg', '0.jpg']),
  );
  expect(app.problems).toEqual([]);
});

test('an import works after the folder of cached pictures was removed', async () => {
  await app.importFiles(await pictures(6));
  await removeStored(app, 'cache');

  await app.chooseFiles(await pictures(6));
  await app.button('Done').waitFor();

  expect(await app.page.getByRole('dialog').innerText()).toMatch(/^6 imported/);
});
