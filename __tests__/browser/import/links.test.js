const fs = require('node:fs');

const sharp = require('sharp');

const {eventually, launchApp, PHONE} = require('../support/app');
const {file, picture, shownIn} = require('../support/imports');
const {comeBack, createDesk, link, willPick} = require('../support/links');
const {storedHashes} = require('../support/storage');

let app;
let desk;
beforeEach(() => {
  desk = createDesk();
});
afterEach(async () => {
  await app.close();
  desk.remove();
});

const expectTiles = (...labels) =>
  eventually(async () =>
    expect(
      await app
        .tiles()
        .evaluateAll((all) =>
          all.map(({ariaLabel}) => ariaLabel.replace(/ · .*/, '')).sort(),
        ),
    ).toEqual(labels),
  );

async function tagAndFinish(tag) {
  await app.page.getByRole('textbox', {name: 'Add tag'}).fill(tag);
  await app.button('Done').click();
}

test('a linked file that is renamed while the app is closed keeps its tag, under its new name', async () => {
  desk.put(await picture('Refs/IMG_1.jpg'));
  app = await launchApp(PHONE);
  await link(app, 'Files', [desk.at('Refs/IMG_1.jpg')]);
  await willPick(app, [desk.at('Refs')]);
  await app.button('Allow folder').click();
  await app.page.getByText('will be followed').waitFor();
  await tagAndFinish('hands');
  await expectTiles('IMG_1.jpg, linked');
  expect(await storedHashes(app)).toEqual([]);

  desk.move('Refs/IMG_1.jpg', 'Refs/50% #2 手 palm.jpg');
  await app.restart();
  // The browser has forgotten its leave, which is not the same as a missing file.
  await app.button('Allow access').waitFor();
  await expectTiles('IMG_1.jpg, linked');
  await willPick(app, [desk.at('Refs')]);
  await app.button('Allow access').click();

  await expectTiles('50% #2 手 palm.jpg, linked');
  expect(await app.button('Allow access').count()).toBe(0);
  await app.search('IMG');
  await expectTiles();
  await app.search('hands palm');
  await app.tile('50% #2 手 palm.jpg').click();
  await app.page.getByTestId('current-page').getByTestId('preview').waitFor();
});

test('a linked folder keeps its tree, and follows moves, repaints and an unplugged drive', async () => {
  desk.put(
    await picture('Drive/a.jpg'),
    await picture('Drive/Feet/b.jpg'),
    file('Drive/.DS_Store', 'x'),
  );
  app = await launchApp();
  await link(app, 'Folder', [desk.at('Drive')]);
  expect(await app.page.getByTestId('skipped-file').count()).toBe(0);
  await tagAndFinish('study');
  await app.page.getByRole('button', {name: /^Feet/}).first().waitFor();
  await app.search('study');

  const before = await shownIn(app.tile('a.jpg'));
  desk.move('Drive/Feet/b.jpg', 'Drive/Toes/c.jpg');
  const red = {width: 90, height: 60, channels: 3, background: 'red'};
  desk.put(file('Drive/a.jpg', await sharp({create: red}).jpeg().toBuffer()));
  await comeBack(app);
  await expectTiles('a.jpg, linked', 'c.jpg, linked');
  await eventually(async () =>
    expect((await shownIn(app.tile('a.jpg'))).equals(before)).toBe(false),
  );

  desk.move('Drive', 'Away');
  await comeBack(app);
  await expectTiles('a.jpg, missing', 'c.jpg, missing');
  desk.move('Away', 'Drive');
  await comeBack(app);
  await expectTiles('a.jpg, linked', 'c.jpg, linked');
});

test('with two matches the grid asks which, and a folder granted twice is not two', async () => {
  desk.put(await picture('Refs/Sub/a.jpg'), await picture('Refs/Sub/b.jpg'));
  app = await launchApp(PHONE);
  await link(app, 'Folder', [desk.at('Refs/Sub')]);
  await app.button('Done').click();
  desk.copy('Refs/Sub/a.jpg', 'Refs/Sub/one.jpg');
  desk.move('Refs/Sub/a.jpg', 'Refs/Sub/two.jpg');
  await comeBack(app);

  await app.button('Relink missing a.jpg').click();
  await willPick(app, [desk.at('Refs')]);
  await app.button('Search a folder').click();
  await app.page.getByText('Refs / Sub').first().waitFor();
  await app.page.getByText('2 files are identical').waitFor();
  await app.button('two.jpg').click();
  await expectTiles('b.jpg, linked', 'two.jpg, linked');

  desk.move('Refs/Sub/b.jpg', 'Refs/Sub/c.jpg');
  await comeBack(app);
  await expectTiles('c.jpg, linked', 'two.jpg, linked');
  expect(app.problems).toEqual([]);
});

test('Relink in the lightbox searches a folder, and asks before it takes other bytes', async () => {
  desk.put(await picture('Old/a.jpg'), await picture('New/other.jpg'));
  app = await launchApp();
  await link(app, 'Files', [desk.at('Old/a.jpg')]);
  await tagAndFinish('hands');
  desk.remove('Old/a.jpg');
  await comeBack(app);
  await expectTiles('a.jpg, missing');

  await app.tile('a.jpg').click();
  await app.button('Relink').click();
  await willPick(app, [desk.at('New')]);
  await app.button('Search a folder').click();
  await app.page.getByText("It isn't in that folder").waitFor();
  await willPick(app, [desk.at('New/other.jpg')]);
  await app.button('Choose the file').click();
  await app.button('Link anyway').click();
  await app.page.getByTestId('current-page').getByTestId('preview').waitFor();

  await app.button('Close').click();
  await app.search('hands');
  await expectTiles('other.jpg, linked');
  expect(app.problems).toEqual([]);
});

test('each source says whether it copies or links, and Folder copies a tree', async () => {
  desk.put(await picture('Refs/Hands/a.jpg'));
  app = await launchApp();
  const labels = () =>
    Promise.all(
      ['Gallery', 'Files', 'Folder'].map((name) =>
        app
          .button(name)
          .evaluate((row) => row.ariaDescribedByElements[0].innerText),
      ),
    );
  await app.button('Import').click();
  await app.page.getByRole('radio', {name: 'Link'}).click();
  expect(await labels()).toEqual([
    'Copies into library',
    'Links in place',
    'Links in place',
  ]);
  await app.button('Cancel').click();

  await app.chooseFiles(desk.at('Refs'), 'Folder$');
  await app.button('Done').click();
  await expectTiles('a.jpg, copied');
  await app.page
    .getByRole('button', {name: /^Hands/})
    .first()
    .waitFor();
  expect(fs.existsSync(desk.at('Refs/Hands/a.jpg'))).toBe(true);
});

test('a browser without file handles says why it cannot link', async () => {
  app = await launchApp(PHONE);
  await app.page.addInitScript(() => delete window.showOpenFilePicker);
  await app.page.reload();
  await app.button('Import').click();
  await app.page.getByText("This browser can't link files").waitFor();
  expect(await app.page.getByRole('radio', {name: 'Link'}).isDisabled()).toBe(
    true,
  );
});
