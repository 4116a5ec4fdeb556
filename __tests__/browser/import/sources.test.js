const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {eventually, launchApp, PHONE, TABLET} = require('../support/app');
const {dragOver, picture, pictures, shownIn} = require('../support/imports');
const {colorError} = require('../support/pictures');

let app;
let desktop;

beforeEach(() => {
  desktop = fs.mkdtempSync(path.join(os.tmpdir(), 'desktop-'));
});

afterEach(async () => {
  await app.close();
  fs.rmSync(desktop, {recursive: true});
});

async function save(name) {
  const place = path.join(desktop, name);
  fs.mkdirSync(path.dirname(place), {recursive: true});
  fs.writeFileSync(place, (await picture(name)).buffer);
  return place;
}

const showsOnly = (names) =>
  eventually(async () =>
    expect((await app.tileNames()).sort()).toEqual([...names].sort()),
  );

test('three gallery photos become three thumbnails, each marked "copied"', async () => {
  app = await launchApp(PHONE);
  await app.button('Import').click();
  for (const source of ['Gallery', 'Files']) {
    expect(
      await app
        .button(source)
        .evaluate((row) => row.ariaDescribedByElements[0].innerText),
    ).toContain('Copies into library');
  }
  const opening = app.page.waitForEvent('filechooser');
  await app.button('Gallery').click();
  const chooser = await opening;
  expect(await chooser.element().getAttribute('accept')).toMatch(
    /^image\/\*,video\/\*/,
  );

  await chooser.setFiles(await pictures(3));
  await app.button('Done').click();

  await showsOnly(['0.jpg', '1.jpg', '2.jpg']);
  for (const tile of await app.tiles().all()) {
    expect(await tile.innerText()).toContain('copied');
    expect(await colorError(await shownIn(tile))).toBeLessThan(8);
  }
  expect(app.problems).toEqual([]);
});

test('a dropped folder keeps its tree, and later drops land in the open folder', async () => {
  app = await launchApp(TABLET);
  const inside = ['a.jpg', 'Left/b.jpg', '.DS_Store', 'Left/._b.jpg'];
  await Promise.all(inside.map((name) => save(`Hands/${name}`)));

  const drop = await dragOver(app, [`${desktop}/Hands`, await save('top.jpg')]);
  const highlight = app.page.getByText('Drop to copy into library');
  await highlight.waitFor();
  await drop();
  await app.page.getByRole('heading', {name: '3 imported'}).waitFor();
  expect(await highlight.count()).toBe(0);
  await app.button('Done').click();

  await app.button('Hands').click();
  await showsOnly(['a.jpg', 'b.jpg']);
  await app.button('Left').click();
  await showsOnly(['b.jpg']);

  await (
    await dragOver(app, [await save('c.jpg')])
  )();
  await app.button('Done').click();
  await app.importFiles([await picture('d.jpg')]);
  await showsOnly(['b.jpg', 'c.jpg', 'd.jpg']);
  expect(app.problems).toEqual([]);
});

test('a folder of more files than one listing holds comes in whole', async () => {
  app = await launchApp(TABLET);
  await Promise.all(Array.from({length: 105}, (_, n) => save(`Many/${n}.jpg`)));

  await (
    await dragOver(app, [`${desktop}/Many`])
  )();
  await app.button('Done').waitFor({timeout: 100_000});

  expect(await app.page.getByRole('dialog').innerText()).toContain(
    '105 imported',
  );
  await eventually(async () =>
    expect((await app.tileNames()).slice(0, 2)).toEqual(['104.jpg', '103.jpg']),
  );
});

test('a pasted picture is imported, unless a text field has the focus', async () => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  app = await launchApp({...TABLET, permissions});
  await app.page.evaluate(
    (bytes) => {
      const blob = new Blob([new Uint8Array(bytes)], {type: 'image/png'});
      return navigator.clipboard.write([
        new ClipboardItem({'image/png': blob}),
      ]);
    },
    [...(await picture('', 'png')).buffer],
  );
  const field = app.page.getByRole('textbox', {name: 'Search'});

  await field.press('ControlOrMeta+v');
  await field.blur();
  await app.page.keyboard.press('ControlOrMeta+v');
  await app.button('Done').click();

  await showsOnly(['image.png']);
  expect(await colorError(await shownIn(app.tiles()))).toBeLessThan(8);
  expect(app.problems).toEqual([]);
});
