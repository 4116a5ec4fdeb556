// A linked reference does what a copied one does, and its file is only read.
const fs = require('node:fs');

const sharp = require('sharp');

const {eventually, launchApp} = require('../support/app');
const {file, picture} = require('../support/imports');
const {comeBack, createDesk, link} = require('../support/links');
const {CORNERS, gltf, modelShown} = require('../support/models');
const {makePdf} = require('../support/pdfs');
const {stillShown} = require('../support/stills');
const {storedHashes} = require('../support/storage');
const {describeWithFfmpeg, makeVideo} = require('../support/videos');

let app;
let desk;
beforeAll(async () => {
  desk = createDesk();
  app = await launchApp();
});
afterAll(async () => {
  await app.close();
  desk.remove();
});
afterEach(() => app.page.reload());

async function linkAndOpen(made) {
  const name = made.name ?? made.split('/').pop();
  desk.put(made.name ? made : file(name, fs.readFileSync(made)));
  await link(app, 'Files', [desk.at(name)]);
  await app.button('Done').click();
  await app.tile(name).click();
}

async function download(name) {
  const downloading = app.page.waitForEvent('download');
  await app.page.getByRole('button', {name}).click();
  return fs.readFileSync(await (await downloading).path());
}

test('a picture is edited, exported, shared and deleted, and its file stays as it was', async () => {
  const original = await picture('pose.jpg');
  await linkAndOpen(original);
  await app.button('Edit').click();
  await app.button('Rotate right').click();
  await app.button('Save').click();
  await app.button('More').click();

  const exported = await sharp(await download(/^Export copy/)).metadata();
  expect(exported.width).toBe(200);
  expect((await download(/^Share/)).equals(original.buffer)).toBe(true);
  await app.button('Delete').click();
  await app.page.getByText('Moved to Trash').first().waitFor();
  expect(fs.readFileSync(desk.at('pose.jpg')).equals(original.buffer)).toBe(
    true,
  );
});

test('an animation plays', async () => {
  const frames = await Promise.all(
    ['red', 'blue'].map((background) =>
      sharp({create: {width: 80, height: 60, channels: 3, background}})
        .png()
        .toBuffer(),
    ),
  );
  const gif = sharp(frames, {join: {animated: true}}).gif({delay: [300, 300]});
  await linkAndOpen(file('blink.gif', await gif.toBuffer()));
  await eventually(async () => {
    const clip = {x: 590, y: 400, width: 1, height: 1};
    const [red, , blue] = await sharp(await app.page.screenshot({clip}))
      .raw()
      .toBuffer();
    expect(blue - red).toBeGreaterThan(240);
  });
});

test('a PDF turns its pages', async () => {
  await linkAndOpen(await makePdf('book.pdf', {pages: 2}));
  await app.button('Next page').click();
  await expect(stillShown(app, 2)).resolves.toBeUndefined();
});

test('a model is one reference with its side files, also after their folder is renamed', async () => {
  desk.put(
    file(
      'Models/v1/head.gltf',
      gltf({bin: 'head.bin', texture: 'maps/skin.png'}),
    ),
    file('Models/v1/head.bin', CORNERS),
    await picture('Models/v1/maps/skin.png', 'png'),
  );
  await link(app, 'Folder', [desk.at('Models')]);
  await app.page.getByText('1 imported').waitFor();
  await app.button('Done').click();

  desk.move('Models/v1', 'Models/v2');
  desk.move('Models/v2/head.gltf', 'Models/v2/bust.gltf');
  await comeBack(app);
  await app.tile('bust.gltf').click();
  await modelShown(app);
  expect(await app.page.getByText('skin.png').count()).toBe(0);
});

describeWithFfmpeg('a video', () => {
  test('is stepped and played', async () => {
    await linkAndOpen(makeVideo('walk.mp4'));
    await app.button('Next frame').click();
    await stillShown(app, 1);
    await app.button('Play').click();
    await expect(
      app.page.waitForFunction(
        () => document.querySelector('video').currentTime > 0.1,
      ),
    ).resolves.toBeTruthy();
  });
});

test('none of them left a copy in the library, or an error', async () => {
  expect(await storedHashes(app)).toEqual([]);
  expect(app.problems).toEqual([]);
});
