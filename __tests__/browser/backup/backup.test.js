const {
  manifestOf,
  readFixture,
  rezip,
  unzip,
  withDatabase,
} = require('../../support/backups');
const {eventually, launchApp, PHONE} = require('../support/app');
const {seriousViolations} = require('../support/axe');
const {picture} = require('../support/imports');
const {addDeviceLock} = require('../support/lock');
const {expectNothingStaged, hashesIn} = require('../support/storage');
const {
  chooseZip,
  exportLibrary,
  restore,
  rowsIn,
  spoilDatabase,
} = require('./support');

const FIXTURE_TILES = ['far.png', 'tree.png', 'été 手.png', 'hand.png'];
const lockedFixture = () =>
  rezip(readFixture(), (_, manifest) =>
    Object.assign(manifest, {locked: true}),
  );

let app;
beforeEach(async () => {
  app = await launchApp(PHONE);
});
afterEach(() => app.close());

const expectTiles = (names) =>
  eventually(async () => expect(await app.tileNames()).toEqual(names));

async function restoreInSettings(zip) {
  await app.openTab('Settings');
  await restore(app, zip);
}

test('an exported library restores into an empty app with the same rows and files', async () => {
  await restoreInSettings(readFixture());
  await app.importFiles([await picture('mine.png', 'png')]);
  const hashes = await hashesIn(app.page, 'originals');
  const zip = await exportLibrary(app);
  const {'library.db': database, ...listed} = manifestOf(unzip(zip)).files;
  expect(Object.keys(hashes)).toHaveLength(5);
  expect(listed).toEqual(hashes);
  await expectNothingStaged(app);
  expect(app.problems).toEqual([]);

  await app.close();
  app = await launchApp(PHONE);
  await restoreInSettings(zip);
  await app.page.getByText('Library restored').waitFor();
  await app.restart();
  await expectTiles(['mine.png', ...FIXTURE_TILES]);
  expect(await hashesIn(app.page, 'originals')).toEqual(hashes);

  // The new picture's text may have been read in between.
  const comparable = (bytes) => {
    const {index_entry: entries, ...rows} = rowsIn(bytes);
    return {...rows, entries: entries.slice(0, -1)};
  };
  expect(comparable(await exportLibrary(app))).toEqual(comparable(zip));
  expect(comparable(zip).reference).toHaveLength(6);
  expect(app.problems).toEqual([]);
});

test('each bad zip is refused by its cause, and the library stays', async () => {
  await app.importFiles([await picture('mine.png', 'png')]);
  const hashes = await hashesIn(app.page, 'originals');
  const good = readFixture();
  await app.openTab('Settings');
  const expectRefusal = async (message) => {
    await app.page.getByRole('alert').getByText(message).waitFor();
    // Once the dialog has faded in.
    await eventually(async () =>
      expect(await seriousViolations(app.page)).toEqual([]),
    );
    await app.button('Close').click();
  };

  for (const [zip, message] of [
    [Buffer.from('hello'), 'is not a zip'],
    [good.subarray(0, -100), 'cut off'],
    [
      rezip(good, (_, manifest) =>
        Object.assign(manifest, {formatVersion: 999}),
      ),
      'newer version',
    ],
  ]) {
    await chooseZip(app, zip);
    await expectRefusal(message);
  }
  for (const [zip, message] of [
    [
      rezip(good, (files) => files['library.db'].fill(1, 0, 9)),
      'A file in the zip is damaged: library.db',
    ],
    [
      withDatabase(good, (bytes) => bytes.fill(7, 8192, 40_000)),
      'database in the zip is damaged',
    ],
    [
      withDatabase(good, (bytes) => bytes.fill(7)),
      'database in the zip is damaged',
    ],
    [lockedFixture(), 'this device cannot ask'],
  ]) {
    await chooseZip(app, zip);
    await app.button('Replace').click();
    await expectRefusal(message);
  }

  const session = await app.context.newCDPSession(app.page);
  const {usage} = await app.page.evaluate(() => navigator.storage.estimate());
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: app.origin,
    quotaSize: usage + 100_000,
  });
  await chooseZip(app, good);
  await app.button('Replace').click();
  await expectRefusal('not enough space');
  expect(await hashesIn(app.page, 'restore')).toEqual({});

  await app.restart();
  await expectTiles(['mine.png']);
  expect(await hashesIn(app.page, 'originals')).toEqual(hashes);
});

test('a library that was locked comes back locked, and then both calls authenticate', async () => {
  const deviceLock = await addDeviceLock(app);
  await restoreInSettings(lockedFixture());
  await expectTiles(FIXTURE_TILES);
  const zip = await exportLibrary(app);
  expect(manifestOf(unzip(zip)).locked).toBe(true);
  expect(rowsIn(zip).reference.map(({fileName}) => fileName)).toContain(
    'secret.png',
  );

  await deviceLock.recognises(false);
  const refused = app.page.getByText('Not confirmed, so nothing has changed.');
  await app.button('Export library').click();
  await refused.waitFor();
  expect(await app.page.getByRole('dialog').count()).toBe(0);
  await refused.waitFor({state: 'hidden'});
  await chooseZip(app, readFixture());
  await app.button('Replace').click();
  await refused.waitFor();
  expect(Object.keys(await hashesIn(app.page, 'generations'))).toEqual([
    'generations/1-locked',
  ]);
});

describe('a database that cannot be opened', () => {
  let databasePath;
  const storedHashes = async () => ({
    database: (await hashesIn(app.page, 'db'))[databasePath],
    ...(await hashesIn(app.page, 'originals')),
  });

  async function expectKept(at, bytes, message) {
    await restoreInSettings(readFixture());
    await expectTiles(FIXTURE_TILES);
    databasePath = await spoilDatabase(app, at, bytes);
    const before = await storedHashes();
    await app.page.goto(app.origin);
    await app.page.getByText(message).waitFor();
    await app.button('Try again').click();
    await app.page.getByText(message).waitFor();
    expect(await storedHashes()).toEqual(before);
    return before;
  }

  test('a newer one says so, and nothing is reset', async () => {
    await expectKept(60, [0, 0, 3, 231], 'saved by a newer version');
    expect(await app.button('Restore').count()).toBe(0);
  });

  test('a damaged one says so, offers Restore, and is kept', async () => {
    const before = await expectKept(
      0,
      Array(200).fill(7),
      'Its database is damaged',
    );
    await restore(app, readFixture());
    await expectTiles(FIXTURE_TILES);
    expect(await storedHashes()).toEqual(before);
  });
});
