const {createHash} = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {eventually, launchApp} = require('../support/app');
const {file, picture, shownIn, skippedFiles} = require('../support/imports');
const {colorError} = require('../support/pictures');
const {storedHashes} = require('../support/storage');

const hashesOf = (files) =>
  files
    .map(({buffer}) => createHash('sha256').update(buffer).digest('hex'))
    .sort();

let app;
let desktop;
beforeEach(async () => {
  desktop = fs.mkdtempSync(path.join(os.tmpdir(), 'desktop-'));
  app = await launchApp();
});
afterEach(async () => {
  await app.close();
  fs.rmSync(desktop, {recursive: true});
});

const showsInOrder = (names) =>
  eventually(async () => expect(await app.tileNames()).toEqual(names));

/** Saves a file on the desktop, padded to `size` bytes, and gives its path. */
function save({name, buffer}, size = buffer.length) {
  const place = path.join(desktop, name);
  fs.writeFileSync(place, buffer);
  fs.truncateSync(place, size);
  return place;
}

test('oddly named files are kept byte for byte, shown and found', async () => {
  const long = `${'long'.repeat(49)}.jpg`;
  const files = await Promise.all([
    picture('PHOTO.JPG'),
    picture('scan.jpeg'),
    picture('download.jpg', 'webp'),
    picture('untitled', 'png'),
    picture('50% #2 手.png', 'png'),
    picture('<b>{{amount}} & $t(x).jpg'),
    picture(long),
    picture('IMG_0001.jpg'),
    picture('IMG_0001.jpg'),
  ]);

  await app.importFiles(files);

  expect(await storedHashes(app)).toEqual(hashesOf(files));
  for (const {name} of files) {
    await app.search(name);
    const expected = files.map((f) => f.name).filter((other) => other === name);
    await showsInOrder(expected);
    for (const tile of await app.tiles().all()) {
      expect(await colorError(await shownIn(tile))).toBeLessThan(8);
    }
  }
  expect(app.problems).toEqual([]);
});

test('each bad file is listed with its cause, and the rest go on', async () => {
  const good = await Promise.all([picture('first.jpg'), picture('last.jpg')]);
  const giant = Buffer.from(good[0].buffer);
  const frameHeader = giant.indexOf(Buffer.from([0xff, 0xc0]));
  giant.fill(0xea, frameHeader + 5, frameHeader + 9);

  await app.chooseFiles([
    good[0],
    file('page.jpg', '<!doctype html><title>Not found</title>'),
    file('cut.jpg', good[0].buffer.subarray(0, 700)),
    file('empty.png', ''),
    file('notes.txt', 'Draw more hands'),
    file('giant.jpg', giant),
    file('Thumbs.db', 'x'),
    good[1],
  ]);
  await app.button('Done').waitFor();

  expect(await skippedFiles(app)).toEqual([
    ['page.jpg', "Couldn't read file"],
    ['cut.jpg', "Couldn't read file"],
    ['empty.png', "Couldn't read file"],
    ['notes.txt', 'Unsupported format'],
    ['giant.jpg', 'Over the limit of 250 megapixels'],
  ]);
  await showsInOrder(['last.jpg', 'first.jpg']);
  expect(await storedHashes(app)).toEqual(hashesOf(good));
  expect(app.problems).toEqual([]);
});

test('a picture over the size limit is refused with the limit named', async () => {
  await app.chooseFiles([save(await picture('mural.jpg'), 501e6)]);
  await app.page.getByRole('heading', {name: 'Nothing imported'}).waitFor();

  expect(await skippedFiles(app)).toEqual([
    ['mural.jpg', 'Over the limit of 500 MB'],
  ]);
});

test('a file that does not fit in storage leaves nothing, and a small one goes on', async () => {
  const small = await picture('small.jpg');
  // Larger than one slice of the copy, so that it is cut off half way.
  const large = save(await picture('large.jpg'), 80e6);
  const {usage} = await app.page.evaluate(() => navigator.storage.estimate());
  const session = await app.context.newCDPSession(app.page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: app.origin,
    quotaSize: usage + 48e6,
  });

  await app.chooseFiles([large, save(small)]);
  await app.button('Done').waitFor();

  expect(await skippedFiles(app)).toEqual([
    ['large.jpg', expect.stringMatching(/^Storage is full/)],
  ]);
  expect(await storedHashes(app)).toEqual(hashesOf([small]));
});
