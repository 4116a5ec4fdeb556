const path = require('node:path');

const {eventually, launchApp, PHONE, TABLET} = require('./support/app');
const {seriousViolations} = require('./support/axe');
const {file} = require('./support/imports');
const {plainPicture} = require('./support/lightbox');
const {describeSamples, readSample} = require('./support/samples');
const {touchOf} = require('./support/touch');

const COLOURS = {a: '#e02020', b: '#e02828', c: '#2020e0', d: '#20e020'};

let app;
const click = async (...names) => {
  for (const name of names) await app.button(name).last().click();
};
const type = (name, text) => app.page.getByRole('textbox', {name}).fill(text);
const expectTiles = (letters) =>
  eventually(async () =>
    expect(
      (await app.tileNames())
        .map(([first]) => first)
        .sort()
        .join(''),
    ).toBe(letters),
  );
const expectText = (text) =>
  eventually(async () =>
    expect(await app.page.getByText(text).count()).toBeGreaterThan(0),
  );

async function start(device) {
  app = await launchApp(device);
  await app.importFiles(
    await Promise.all(
      Object.entries(COLOURS).map(([name, colour]) =>
        plainPicture(`${name}.png`, colour, 90, 60),
      ),
    ),
  );
}

afterEach(async () => {
  await app.close();
  if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
});

test('a range is tagged, moved and put on a board; tags and folders are edited', async () => {
  await start(TABLET);
  const selectRange = async () => {
    await app.tile('a.png').click({modifiers: ['ControlOrMeta']});
    await app.tile('c.png').click({modifiers: ['Shift']});
    await expectText('3 selected');
  };
  await selectRange();
  expect(await seriousViolations(app.page)).toEqual([]);
  await click('Tag');
  await type('Add tag', 'study');
  await click('Done');
  await app.page.getByRole('toolbar').waitFor({state: 'detached'});
  await selectRange();
  await click('Move', 'New folder');
  await type('Name', 'Set');
  await click('Create');
  await expectText('3 moved');
  await selectRange();
  await click('Add to board', 'New board', 'Create');
  await expectText('Added to Untitled board');

  await click('Options for study', 'Rename');
  await type('Name', 'sketch');
  await click('Rename', 'sketch');
  await expectTiles('abc');
  await click('Set', 'Options for Set', 'Delete', 'Delete');
  await expectTiles('abcd');
  expect(await app.button('Set').count()).toBe(0);
});

test('on a phone, long presses select a range, which Trash can restore or empty', async () => {
  await start(PHONE);
  const hold = (name) => app.tile(name).click({delay: 900});
  await hold('d.png');
  await expectText('1 selected');
  await hold('b.png');
  await expectText('3 selected');
  await (
    await touchOf(app.page)
  ).tap(
    await app
      .tile('c.png')
      .boundingBox()
      .then(({x, y}) => ({x: x + 50, y: y + 50})),
  );
  await expectText('2 selected');
  await click('Delete');
  await expectTiles('ac');
  await click('Undo');
  await expectTiles('abcd');

  await click('Select', 'Select all');
  await expectText('4 selected');
  await click('Delete', 'Folders and tags', 'Trash', 'Select');
  await app.tile('a.png').click();
  await click('Restore');
  await expectTiles('bcd');
  await click('Empty Trash');
  await expectText('Delete 3 references for good?');
  await click('Delete for good');
  await expectText('Trash is empty');
  await click('Folders and tags', 'All references');
  await expectTiles('a');
});

test('a smart folder is made from rules, follows the library, and can be changed', async () => {
  await start(TABLET);
  await click('New smart folder');
  await type('Name', 'Reds');
  await click('Save');
  await expectText('give each a value');
  await click('Look at: Tag', 'Colour near', 'Choose a colour');
  await type('Hex code', 'red');
  expect(await seriousViolations(app.page)).toEqual([]);
  await click('Done', 'Add rule', 'Look at: Tag', 'Text contains');
  await type('Words', 'c');
  await app.page.getByRole('radio', {name: 'Match any rule'}).click();
  await click('Save');
  await expectTiles('abc');

  await click(
    'Options for Reds',
    'Rename or edit rules',
    'Remove rule 2',
    'Save',
  );
  await expectTiles('ab');
  await app.importFiles([await plainPicture('e.png', '#ff0000', 90, 60)]);
  await app.restart();
  await expectTiles('abe');
});

test('colour is searched from the chip, with words, and from a lightbox swatch', async () => {
  await start(TABLET);
  await click('Colour');
  await expectText('In these references');
  await click('#e02020');
  await expectTiles('ab');
  await app.search('b');
  await expectTiles('b');
  await click('Clear', 'Clear colour');

  await app.tile('c.png').click();
  await click('Info', 'Search by this colour');
  await app.page.getByTestId('lightbox').getByTestId('tile').waitFor();
  await click('Show in Library');
  await expectTiles('c');
});

describeSamples('on real photos', () => {
  test('#ff0000 finds the pepper and the drapery, and not the oak', async () => {
    app = await launchApp(TABLET);
    const names = ['red-pepper.jpg', 'oak-tree.jpg', 'red-drapery.jpg'];
    await app.importFiles(
      names.map((name) => file(name, readSample(path.join('photos', name)))),
    );
    await click('Colour');
    await type('Hex code', '#ff0000');
    await click('Done');
    await eventually(async () =>
      expect(await app.tileNames()).toEqual([
        'red-drapery.jpg',
        'red-pepper.jpg',
      ]),
    );
  });
});
