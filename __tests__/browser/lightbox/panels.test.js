const {readFileSync} = require('node:fs');

const sharp = require('sharp');

const {eventually, launchApp, TABLET} = require('../support/app');
const {file, picture} = require('../support/imports');
const {CARD, card} = require('../support/pictures');

let app;
const lightbox = () => app.page.getByTestId('lightbox');
const field = (name) => app.page.getByRole('textbox', {name});
const expectTiles = (names) =>
  eventually(async () => expect(await app.tileNames()).toEqual(names));
const expectShown = (text) =>
  eventually(async () =>
    expect(await app.page.getByTestId('top-bar').innerText()).toContain(text),
  );

async function open(fileName, panel) {
  await app.tile(fileName).click();
  await app.button(panel).click();
}
async function close() {
  await app.button('Close').click();
  await lightbox().waitFor({state: 'detached'});
}

beforeEach(async () => {
  app = await launchApp({
    ...TABLET,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const turned = await card(300, 200).rotate(90).png().toBuffer();
  await app.importFiles([
    file('c.png', turned),
    await picture('b.jpg'),
    await picture('a.jpg'),
  ]);
});

afterEach(async () => {
  await app.close();
  if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
});

test('a note saves as it is typed, to its own reference, however fast the paging', async () => {
  await open('a.jpg', 'Info');
  for (const [name, note] of [
    ['b.jpg', 'rim light'],
    ['c.png', 'cast shadow'],
  ]) {
    await field('Note').pressSequentially(note);
    await app.button('Next').click();
    await expectShown(name);
  }
  expect(await field('Note').inputValue()).toBe('');
  await close();
  await app.search('shadow');
  await expectTiles(['b.jpg']);

  await app.restart();
  await app.search('rim light');
  await expectTiles(['a.jpg']);
  await app.search('shadow');
  await expectTiles(['b.jpg']);
});

test('tags are created on the spot, suggested, and removed', async () => {
  await open('a.jpg', 'Info');
  await field('Add tag').fill('Été');
  await app.button('Create “Été”').click();
  await app.button('Remove tag Été').waitFor();
  await app.button('Next').click();
  await expectShown('b.jpg');
  await field('Add tag').fill('ete');
  await app.button('Tag with Été').click();
  await app.button('Remove tag Été').waitFor();
  await app.button('Previous').click();
  await expectShown('a.jpg');
  await app.button('Remove tag Été').click();
  await app.button('Tag with Été').waitFor();
  await close();

  await app.button('Été').click();
  await expectTiles(['b.jpg']);
});

test('a tag that is typed but not entered stays with its own reference', async () => {
  await open('a.jpg', 'Info');
  await field('Add tag').fill('paged');
  await app.button('Next').click();
  await expectShown('b.jpg');
  await field('Add tag').fill('closed');
  await close();

  await app.search('paged');
  await expectTiles(['a.jpg']);
  await app.search('closed');
  await expectTiles(['b.jpg']);
});

test('Info files a reference in a new folder and in Favourites', async () => {
  await open('b.jpg', 'Info');
  await app.button('Folder: No folder').click();
  await app.button('New folder').click();
  await app.button('Create').click();
  await app.page.getByText('Type a name.').waitFor();
  await field('Name').fill('Hands');
  await app.button('Create').click();
  await app.button('Folder: Hands').waitFor();
  await app.page.getByRole('checkbox', {name: 'Favourite'}).click();
  await close();

  await app.button('Hands').click();
  await expectTiles(['b.jpg']);
  await app.button('Favourites').click();
  await app.page.getByRole('heading', {name: 'Favourites'}).waitFor();
  await expectTiles(['b.jpg']);
});

test('Info gives the facts, and a swatch copies its hex', async () => {
  await open('c.png', 'Info');
  const info = await app.page.getByRole('dialog', {name: 'Info'}).innerText();
  expect(info).toMatch(/200 × 300[^]*PNG[^]*\d k?B[^]*Copied into library/);
  await app.button(CARD[0]).click();
  await app.button(`Copy ${CARD[0]}`).click();
  await app.page.getByText(`Copied ${CARD[0]}`).waitFor();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    CARD[0],
  );
});

test('Similar names the view it searches, and stays inside it', async () => {
  const results = app.page
    .getByRole('dialog', {name: 'Similar'})
    .getByTestId('tile');
  await open('a.jpg', 'Similar');
  await app.page.getByText('Like a.jpg, in All references').waitFor();
  await results.first().click();
  await expectShown('b.jpg');
  expect(await results.allInnerTexts()).toEqual([
    expect.stringContaining('b.jpg'),
  ]);
  await close();

  await app.search('a');
  await expectTiles(['a.jpg']);
  await open('a.jpg', 'Similar');
  await app.page.getByText('in All references matching “a”').waitFor();
  await app.page.getByText('Nothing similar here').waitFor();
});

test('Add to board makes a board and then adds to it', async () => {
  await open('a.jpg', 'Add to board');
  await app.button('New board').click();
  await field('Name').fill('Moods');
  await app.button('Create').click();
  await app.page.getByText('Added to Moods').waitFor();
  await app.button('Next').click();
  await app.button('Moods').click();
  await eventually(async () =>
    expect(
      await app.page.getByRole('dialog', {name: 'Add to board'}).innerText(),
    ).toContain('2 items'),
  );
});

test.each([
  ['Hide', 'Hidden', 'Unhide'],
  ['Delete', 'Trash', 'Restore'],
])(
  '%s moves a reference to %s, and %s brings it back',
  async (away, scope, back) => {
    await open('a.jpg', 'More');
    await app.button(away).click();
    await expectShown('b.jpg');
    await close();
    await expectTiles(['b.jpg', 'c.png']);

    await app.button(scope).click();
    await expectTiles(['a.jpg']);
    await open('a.jpg', 'More');
    await app.button(back).click();
    await app.button('All references').click();
    await expectTiles(['a.jpg', 'b.jpg', 'c.png']);
  },
);

test('Share downloads the original, under a name that fits its bytes', async () => {
  const webp = await sharp((await picture('')).buffer)
    .webp()
    .toBuffer();
  await app.importFiles([file('50% #2 手', webp)]);
  await open('50% #2 手', 'More');
  const downloading = app.page.waitForEvent('download');
  await app.button('Share').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('50% #2 手.webp');
  expect(readFileSync(await download.path()).equals(webp)).toBe(true);
});
