import fs from 'node:fs';
import nativeFs from '@dr.pogodin/react-native-fs';
import {documents} from '@react-native-documents/picker';
import {configureStore} from '@reduxjs/toolkit';
import {zipSync} from 'fflate';

import * as db from '../../../lib/db';
import {query} from '../../../lib/db/connection';
import {
  checkIntegrity,
  listColumns,
  listContents,
} from '../../../lib/db/snapshots';
import {checkLinks, exportLibrary, importFiles} from '../../../lib/intake';
import {ImageDecoder} from '../../../lib/media';
import {saveZip} from '../../../lib/platform/backup-file';
import {writeBytes} from '../../../lib/platform/files';
import {currentGeneration} from '../../../lib/platform/generations';
import {
  currentSettings,
  saveSettings,
  shareSettingsOf,
} from '../../../lib/state/current-settings';
import {settingsSlice} from '../../../lib/state/settings';
import {
  readFixture,
  rezip,
  sha256,
  unzip,
  withDatabase,
} from '../../support/backups';
import {fileOf, holdAt, resetPhone} from '../../support/intake';
import {addReference, namesIn} from '../../support/library';
import {
  everything,
  exportedBytes,
  onDisk,
  otherFiles,
  restore,
  startApp,
  startEngine,
  swapIn,
} from './support';

const add = async (...names) =>
  (await importFiles(names.map((name) => fileOf(name)))).added;
const firstOriginal = (files) =>
  Object.keys(files).find((name) => name.startsWith('originals/'));
const replaceText = (from, to) => (bytes) => {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  buffer.write(buffer.toString('latin1').replaceAll(from, to), 'latin1');
};

beforeAll(startEngine);
beforeEach(async () => {
  jest.restoreAllMocks();
  await resetPhone();
  await db.setLockState('off');
  shareSettingsOf(configureStore({reducer: {settings: settingsSlice.reducer}}));
});

test('an export of a locked library restores into an empty app, whole', async () => {
  const [hidden, trashed] = await add('hidden.jpg', 'trashed.jpg');
  // Longer than the bridge's chunks, and than the zip's.
  await importFiles([fileOf('clip.mov', `mov ${'frame'.repeat(300_000)}`)]);
  const [uri, side] = ['originals/aa/m.obj', 'originals/aa/m.side-1'];
  await writeBytes(uri, Buffer.from('model'));
  await writeBytes(side, Buffer.from(''));
  await addReference('m.obj', {
    uri,
    contentHash: sha256('model'),
    sideFiles: [{name: 'm.mtl', uri: side}],
  });
  await db.updateReferences([hidden], {hidden: true});
  await db.trashReferences([trashed]);
  await db.setLockState('locked');
  const before = await everything();
  const zip = await exportedBytes({locked: true});
  expect(otherFiles()).toEqual([]);

  await resetPhone();
  await db.setLockState('off');
  await restore(zip);
  expect(await everything()).toEqual(before);
  expect(before.hashes).toHaveLength(5);
  expect(currentSettings().lockEnabled).toBe(true);
  expect(await namesIn({scope: {kind: 'hidden'}})).toEqual([]);

  // The user may still turn the lock off.
  saveSettings({lockEnabled: false});
  await startApp();
  expect(currentSettings().lockEnabled).toBe(false);
});

test('a restore replaces the rows and the files, and leaves nothing else', async () => {
  await add('a.jpg', 'b.jpg');
  const before = await everything();
  const zip = await exportedBytes();
  await add('later.jpg');
  await restore(zip);
  await restore(zip);
  expect(await everything()).toEqual(before);
  expect(otherFiles()).toEqual(['db/library-2.db']);
});

test('a link comes back with its tags, as missing', async () => {
  const id = await addReference('far.jpg', {
    storage: 'linked',
    uri: 'link:folder-gone/far.jpg',
  });
  await db.addTag([id], 'Away');
  await restore(await exportedBytes());
  await checkLinks();
  expect(await db.listReferences({text: 'away'})).toMatchObject([
    {id, missing: true},
  ]);
});

test('a zip that was unpacked and zipped again on a computer restores', async () => {
  const files = Object.entries(unzip(readFixture())).map(([name, bytes]) => [
    `Backup/${name}`,
    bytes,
  ]);
  const extra = ['__MACOSX/Backup/._library.db', 'Backup/.DS_Store'].map(
    (name) => [name, new Uint8Array(4)],
  );
  await restore(zipSync(Object.fromEntries([...files, ...extra])));
  expect(await namesIn({})).toContain('hand.png');
});

test('damaged originals are named, and do not stop the rest from coming back', async () => {
  const [gone, changed] = await db.getReferences(
    await add('gone.jpg', 'changed.jpg', 'good.jpg'),
  );
  fs.rmSync(onDisk(gone.uri));
  fs.writeFileSync(onDisk(changed.uri), 'other');
  const before = await everything();
  const {path, damagedNames} = await exportLibrary();
  expect(damagedNames).toEqual(['gone.jpg', 'changed.jpg']);
  await restore(fs.readFileSync(onDisk(path)));
  expect(await everything()).toEqual(before);
});

test('the zip is saved where the user chooses, unless they cancel', async () => {
  const {path} = await exportLibrary();
  const bytes = fs.readFileSync(onDisk(path));
  expect(await saveZip(path)).toBe(false);
  const chosen = `${nativeFs.CachesDirectoryPath}/chosen.zip`;
  documents.willPick([{path: chosen}]);
  expect(await saveZip(path)).toBe(true);
  expect(sha256(fs.readFileSync(chosen))).toBe(sha256(bytes));
});

test("the checks of a database run on the phone's SQLite", async () => {
  await add('a.jpg');
  await checkIntegrity(query);
  expect(await listColumns(query)).toContain('reference.uri');
  expect(await listContents(query)).toMatchObject({references: 1});
});

describe('an export that fails leaves no file', () => {
  beforeEach(() => add('a.jpg'));

  test('on a full disk', async () => {
    nativeFs.device.setFreeSpace(1000);
    await expect(exportLibrary()).rejects.toMatchObject({code: 'storage-full'});
    expect(otherFiles()).toEqual([]);
  });

  test('when it does not read back', async () => {
    const {writeArchive} = ImageDecoder;
    jest
      .spyOn(ImageDecoder, 'writeArchive')
      .mockImplementation(async (contents, path) => {
        const written = await writeArchive(contents, path);
        const bytes = fs.readFileSync(onDisk(path));
        replaceText('jpeg a.jpg', 'jpeg b.jpg')(bytes);
        fs.writeFileSync(onDisk(path), bytes);
        return written;
      });
    await expect(exportLibrary()).rejects.toMatchObject({code: 'bad-archive'});
    expect(otherFiles()).toEqual([]);
  });

  test('when it is cancelled', async () => {
    const stop = new AbortController();
    await expect(
      exportLibrary({signal: stop.signal, onProgress: () => stop.abort()}),
    ).rejects.toMatchObject({code: 'cancelled'});
    expect(otherFiles()).toEqual([]);
  });
});

describe('a refused restore leaves the library as it was', () => {
  const good = readFixture();
  const because = (cause) => ({code: 'bad-archive', details: {cause}});

  async function expectRefusal(zip, error, options) {
    const before = await everything();
    await expect(swapIn(zip, options)).rejects.toMatchObject(error);
    expect(otherFiles()).toEqual([]);
    await startApp();
    expect(await everything()).toEqual(before);
  }

  beforeEach(() => add('mine.jpg'));

  test.each([
    ['a picture', () => Buffer.from('GIF89a'), because('not-zip')],
    ['an empty file', () => Buffer.alloc(0), because('not-zip')],
    ['half a zip', () => good.subarray(0, good.length / 2), because('cut-off')],
    [
      'another zip',
      () => zipSync({'a.txt': new Uint8Array(1)}),
      because('not-library'),
    ],
    [
      'a newer format',
      () =>
        rezip(good, (_, manifest) =>
          Object.assign(manifest, {formatVersion: 999}),
        ),
      {code: 'newer-library'},
    ],
    [
      'a newer database',
      () => withDatabase(good, (bytes) => bytes.fill(200, 63, 64)),
      {code: 'newer-library'},
    ],
    [
      'a damaged database',
      () => withDatabase(good, (bytes) => bytes.fill(7, 8192, 40_000)),
      {code: 'damaged-library'},
    ],
    [
      'no database at all',
      () => withDatabase(good, (bytes) => bytes.fill(7)),
      {code: 'damaged-library'},
    ],
    [
      'another schema',
      () => withDatabase(good, replaceText('reminderOn', 'remindedOn')),
      {code: 'damaged-library'},
    ],
    [
      'a row that points outside',
      () => withDatabase(good, replaceText('originals/', '../../../a')),
      because('unexpected-file'),
    ],
    [
      'a changed picture',
      () => rezip(good, (files) => files[firstOriginal(files)].fill(0, 50, 60)),
      because('damaged-file'),
    ],
    [
      'a picture that its row does not know',
      () =>
        rezip(good, (files, manifest) => {
          const name = firstOriginal(files);
          manifest.files[name] = sha256(files[name].fill(0));
        }),
      because('damaged-file'),
    ],
    [
      'a lost picture',
      () => rezip(good, (files) => delete files[firstOriginal(files)]),
      because('missing-file'),
    ],
    ...['../outside.png', 'generations/9', 'originals/aa/extra.png'].map(
      (name) => [
        name,
        () =>
          rezip(good, (files, manifest) => {
            files[name] = new Uint8Array(1);
            manifest.files[name] = sha256(files[name]);
          }),
        because('unexpected-file'),
      ],
    ),
  ])('%s', (_, make, error) => expectRefusal(make(), error));

  test('a full disk', () => {
    nativeFs.device.setFreeSpace(1000);
    return expectRefusal(good, {code: 'storage-full'});
  });

  test('a cancel', () => {
    const stop = new AbortController();
    const options = {signal: stop.signal, onProgress: () => stop.abort()};
    return expectRefusal(good, {code: 'cancelled'}, options);
  });

  test('a running import', async () => {
    const hold = holdAt('slow.jpg');
    const importing = add('slow.jpg');
    await hold.reached;
    await expect(swapIn(good)).rejects.toMatchObject({code: 'import-running'});
    hold.release();
    await importing;
    expect(await namesIn({})).toEqual(['slow.jpg', 'mine.jpg']);
  });
});

test('a kill before any change to the disk leaves one whole library or the other', async () => {
  await add('new.jpg');
  const [zip, restored] = [await exportedBytes(), await everything()];
  await resetPhone();
  await add('old.jpg');
  // As a generation of its own, whose database is a file that a restore deletes.
  await restore(await exportedBytes());
  const old = await everything();

  // What a kill would leave, before each call that changes the disk.
  const moments = [];
  nativeFs.device.beforeChange = () => {
    moments.push(`${nativeFs.DocumentDirectoryPath}/${moments.length}`);
    fs.cpSync(onDisk(''), moments.at(-1), {recursive: true});
  };
  await restore(zip);
  nativeFs.device.beforeChange = null;

  const outcomes = [];
  for (const moment of moments) {
    fs.rmSync(onDisk(''), {recursive: true});
    fs.cpSync(moment, onDisk(''), {recursive: true});
    await startApp();
    const {number} = await currentGeneration();
    expect(await everything()).toEqual(number === 1 ? old : restored);
    // This run's staged files go at the next one's start.
    expect(otherFiles().filter((path) => !path.startsWith('staging/'))).toEqual(
      [`db/library-${number}.db`],
    );
    outcomes.push(number);
  }
  expect(new Set(outcomes)).toEqual(new Set([1, 2]));
});

test('a restore over a damaged database keeps all of its files', async () => {
  await add('mine.jpg');
  await restore(await exportedBytes());
  const {hashes} = await everything();
  fs.writeFileSync(onDisk('db/library-1.db'), Buffer.alloc(4096, 7));
  await expect(startApp()).rejects.toMatchObject({code: 'damaged-library'});

  await restore(readFixture(), {keepPrevious: true});
  expect(await namesIn({})).toContain('hand.png');
  expect(fs.readFileSync(onDisk('db/library-1.db'))).toEqual(
    Buffer.alloc(4096, 7),
  );
  expect((await everything()).hashes).toContainEqual(hashes[0]);
});
