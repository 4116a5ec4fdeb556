import {createHash} from 'node:crypto';
import * as fs from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {documents} from '@react-native-documents/picker';
import {waitFor} from '@testing-library/react-native';
import {AppState, Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';

import * as db from '../../lib/db';
import * as intake from '../../lib/intake';
import {createPageFiles} from '../../lib/media/webview/page-files';
import * as files from '../../lib/platform/files';
import {pickFolder} from '../../lib/platform/link-pickers';
import {listPlaces, savePlace} from '../../lib/platform/linked-files';
import {createLoans} from '../../lib/platform/loans';
import {resetPhone, storedFiles, textAt} from '../support/intake';
import {namesIn} from '../support/library';
import {userStorage as user} from '../support/user-storage';

const {checkLinks, importFiles} = intake;
const willPick = (...paths) =>
  documents.willPick(paths.map((path) => ({path})));
const sha256 = (text) => createHash('sha256').update(text).digest('hex');

async function link(pick, ...paths) {
  willPick(...paths);
  return (await importFiles(await pick())).added;
}
const linkFiles = (...paths) => link(intake.pickFilesToLink, ...paths);
const linkFolder = (path) => link(intake.pickFolderToLink, path);

function allowFolder(path) {
  willPick(path);
  return intake.searchFolderForLinks();
}

const states = async (ids) =>
  (await db.getReferences(ids)).map(({fileName, missing}) =>
    missing ? `${fileName} missing` : fileName,
  );

const matchesOf = (id) =>
  intake
    .getLinkStatus()
    .matches.get(id)
    .map(({folders, name}) => [...folders, name].join('/'));

beforeEach(async () => {
  jest.restoreAllMocks();
  user.reset();
  await AsyncStorage.clear();
  await resetPhone();
});

test('a linked file that is renamed keeps its tag and note, under its new name', async () => {
  user.put('Refs/IMG_1.jpg', 'jpeg palm');
  const [id] = await linkFiles('Refs/IMG_1.jpg');
  await allowFolder('Refs');
  await db.addTag([id], 'hands');
  await db.updateReferences([id], {note: 'rim light'});

  user.move('Refs/IMG_1.jpg', 'Refs/50% #2 手.jpg');
  await checkLinks();

  expect(await namesIn({text: 'hands rim 手'})).toEqual(['50% #2 手.jpg']);
  expect(await namesIn({text: 'IMG'})).toEqual([]);
  expect(storedFiles()).toEqual([]);
  const reference = await db.getReference(id);
  expect(reference).toMatchObject({storage: 'linked', missing: false});
  expect(await textAt(reference.uri)).toBe('jpeg palm');
});

test('links are checked at start and on each resume', async () => {
  user.put('Refs/a.jpg');
  const ids = await linkFolder('Refs');
  const becomes = (name) =>
    waitFor(async () => expect(await states(ids)).toEqual([name]), {
      timeout: 30_000,
    });
  const listen = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({remove() {}});
  user.move('Refs/a.jpg', 'Refs/b.jpg');
  const stop = intake.watchLinks();
  await becomes('b.jpg');

  user.move('Refs/b.jpg', 'Refs/c.jpg');
  listen.mock.lastCall[1]('active');
  await becomes('c.jpg');
  stop();
  expect(listen).toHaveBeenCalledTimes(1);
});

test('a granted folder that is renamed is followed, or found again in one search', async () => {
  user.put('Refs/Deep/er/a.jpg');
  const ids = await linkFolder('Refs');
  user.move('Refs', 'Studies');
  await checkLinks();
  expect(await states(ids)).toEqual([
    Platform.OS === 'ios' ? 'a.jpg' : 'a.jpg missing',
  ]);
  await allowFolder('Studies');
  expect(await states(ids)).toEqual(['a.jpg']);
});

test('a file renamed before its folder is granted takes its name once it is', async () => {
  user.put('Refs/a.jpg');
  const ids = await linkFiles('Refs/a.jpg');
  user.move('Refs/a.jpg', 'Refs/b.jpg');
  await checkLinks();
  // A bookmark follows the file, but does not tell its name.
  expect(await states(ids)).toEqual([
    Platform.OS === 'ios' ? 'a.jpg' : 'a.jpg missing',
  ]);

  await allowFolder('Refs');
  expect(await states(ids)).toEqual(['b.jpg']);
});

test.each([
  ['linked', intake.pickFolderToLink],
  ['copied', pickFolder],
])(
  'a %s folder keeps its tree, and its files stay as they were',
  async (storage, pick) => {
    ['10.jpg', '2.jpg', 'Feet/c.jpg', '.DS_Store', '.Trash/d.jpg'].forEach(
      (name) => user.put(`My refs/${name}`),
    );
    const before = user.snapshot();

    const references = await db.getReferences(await link(pick, 'My refs'));

    const folderOf = ({folderId: id}) => db.getScopeName({kind: 'folder', id});
    expect(references.map((each) => [each.fileName, each.storage])).toEqual(
      ['2.jpg', '10.jpg', 'c.jpg'].map((name) => [name, storage]),
    );
    expect(await Promise.all(references.map(folderOf))).toEqual([
      'My refs',
      'My refs',
      'Feet',
    ]);
    expect(user.snapshot()).toEqual(before);
  },
);

test('a check hashes nothing while all is as it was, and then only files of the size sought', async () => {
  user.put('Refs/a.jpg', 'jpeg aaaa');
  user.put('Refs/b.jpg', 'jpeg bbbb');
  const ids = await linkFolder('Refs');
  user.put('Refs/decoy.jpg', 'jpeg cccc');
  user.put('Refs/longer.jpg', 'jpeg ccccc');
  const hash = jest.spyOn(
    Platform.OS === 'ios' ? fs.default : FileSystem,
    'hash',
  );
  const changed = jest.fn();
  const stop = db.onChange(['library'], changed);
  await checkLinks();
  stop();
  expect([hash.mock.calls, changed.mock.calls]).toEqual([[], []]);

  user.move('Refs/a.jpg', 'Refs/Deep/er/z.jpg');
  await checkLinks();
  expect(await states(ids)).toEqual(['z.jpg', 'b.jpg']);
  expect(hash).toHaveBeenCalledTimes(2);
});

test('a repainted file keeps its tags and gets a new hash, though a backup holds the old bytes', async () => {
  user.put('Refs/a.jpg', 'jpeg old');
  const [id] = await linkFolder('Refs');
  await db.addTag([id], 'hands');
  const {uri} = await db.getReference(id);
  expect(await textAt(uri)).toBe('jpeg old');

  user.move('Refs/a.jpg', 'Refs/a.jpg~');
  user.put('Refs/a.jpg', 'jpeg new');
  await checkLinks();

  expect(await db.getReference(id)).toMatchObject({
    uri,
    contentHash: sha256('jpeg new'),
  });
  expect(await namesIn({text: 'hands'})).toEqual(['a.jpg']);
  expect(await textAt(uri)).toBe('jpeg new');
});

test('a half-saved file is missing until it is whole', async () => {
  user.put('Refs/a.jpg');
  const ids = await linkFolder('Refs');
  user.put('Refs/a.jpg', 'unreadable');
  await checkLinks();
  expect(await states(ids)).toEqual(['a.jpg missing']);
  user.put('Refs/a.jpg', 'jpeg whole');
  await checkLinks();
  expect(await states(ids)).toEqual(['a.jpg']);
});

test('renumbered files keep their own tags', async () => {
  user.put('Refs/1.jpg');
  user.put('Refs/2.jpg');
  const ids = await linkFolder('Refs');
  user.move('Refs/2.jpg', 'Refs/3.jpg');
  user.move('Refs/1.jpg', 'Refs/2.jpg');
  user.put('Refs/1.jpg', 'jpeg a newcomer');
  await checkLinks();
  expect(await states(ids)).toEqual(['2.jpg', '3.jpg']);
});

test('with two matches it asks, and takes the answer', async () => {
  user.put('Refs/a.jpg', 'jpeg twin');
  const [id] = await linkFolder('Refs');
  user.move('Refs/a.jpg', 'Refs/Final/b.jpg');
  user.put('Refs/Old/c.jpg', 'jpeg twin');
  await checkLinks();
  expect(await states([id])).toEqual(['a.jpg missing']);
  expect(matchesOf(id)).toEqual(['Refs/Final/b.jpg', 'Refs/Old/c.jpg']);

  await intake.relinkTo(
    await db.getReference(id),
    intake.getLinkStatus().matches.get(id)[1],
  );
  expect(await states([id])).toEqual(['c.jpg']);
});

test('one file seen through two grants is one match, and a twin with its own link is none', async () => {
  user.put('Refs/Sub/a.jpg');
  user.put('Refs/Sub/b.jpg', 'jpeg twin');
  user.put('Refs/Sub/c.jpg', 'jpeg twin');
  const ids = await linkFolder('Refs/Sub');
  await allowFolder('Refs');
  user.move('Refs/Sub/a.jpg', 'Refs/Sub/z.jpg');
  user.remove('Refs/Sub/b.jpg');
  await checkLinks();
  expect(await states(ids)).toEqual(['z.jpg', 'b.jpg missing', 'c.jpg']);
});

test('an unplugged drive forgets nothing, is not swapped for a backup, and comes back', async () => {
  user.put('Drive/Sub/a.jpg', 'jpeg a');
  user.put('Backup/a.jpg', 'jpeg a');
  const [id] = await linkFolder('Drive');
  await allowFolder('Backup');
  await db.addTag([id], 'hands');
  const before = await db.getReference(id);

  user.unplug('Drive');
  await checkLinks();
  expect(await db.getReference(id)).toEqual({...before, missing: true});
  expect(await namesIn({text: 'hands'})).toEqual(['a.jpg']);
  expect(matchesOf(id)).toEqual(['Backup/a.jpg']);

  user.plugIn('Drive');
  await checkLinks();
  expect(await db.getReference(id)).toEqual(before);
});

test('hidden and trashed links are followed while the library is locked', async () => {
  user.put('Refs/a.jpg');
  user.put('Refs/b.jpg');
  const ids = await linkFolder('Refs');
  await db.updateReferences([ids[0]], {hidden: true});
  await db.trashReferences([ids[1]]);
  await db.setLockState('locked');
  user.move('Refs/a.jpg', 'Refs/c.jpg');
  user.move('Refs/b.jpg', 'Refs/d.jpg');
  await checkLinks();

  expect(await states(ids)).toEqual(['d.jpg']);
  await db.setLockState('unlocked');
  expect(await states(ids)).toEqual(['c.jpg', 'd.jpg']);
});

test('the library reads a linked file, and cannot write, move or remove it', async () => {
  user.put('Refs/clip.mov', 'mov clip');
  user.put('alone.jpg');
  const ids = [
    ...(await linkFolder('Refs')),
    ...(await linkFiles('alone.jpg')),
  ];
  const references = await db.getReferences(ids);
  const before = user.snapshot();

  const page = createPageFiles();
  const path = references[0].uri;
  expect(await files.urlOf(path)).toMatch(/^file:.*\.mov$/);
  expect(await page.stat({path})).toMatchObject({size: 8});
  expect(atob(await page.read({path, start: 4, end: 8}))).toBe('clip');

  for (const reference of references) {
    expect(db.storedPathsOf(reference)).toEqual([]);
    await files.remove(reference.uri);
    await files.move(reference.uri, 'originals/taken').catch(() => {});
    await files.writeBytes(reference.uri, Buffer.from('spoilt'));
  }
  expect(user.snapshot()).toEqual(before);
});

test('a file without lasting access is skipped with its cause, and cancelling links nothing', async () => {
  user.put('a.jpg');
  user.put('b.jpg');
  documents.willPick([{path: 'a.jpg', refused: true}, {path: 'b.jpg'}]);
  const {added, skipped} = await importFiles(await intake.pickFilesToLink());
  expect(await states(added)).toEqual(['b.jpg']);
  expect(skipped).toMatchObject([{name: 'a.jpg', code: 'no-lasting-access'}]);

  expect(await intake.pickFilesToLink()).toBeNull();
  expect(await intake.pickFolderToLink()).toBeNull();
});

test("an earlier run's grant of a file that no link uses is given up", async () => {
  user.put('a.jpg');
  const {uri: address} = user.grant('a.jpg');
  await savePlace('file-earlier', {name: 'a.jpg', address});
  await savePlace('folder-earlier', {name: 'Refs', address: 'elsewhere'});
  await checkLinks();
  expect(await listPlaces()).toEqual(['folder-earlier']);
  expect(user.grants.has(address)).toBe(Platform.OS === 'ios');
});

test('passing copies stay within their budget, the oldest going first', async () => {
  const names = [...'abcde'];
  names.forEach((name) => user.put(`Refs/${name}.jpg`));
  const references = await db.getReferences(await linkFolder('Refs'));
  const remove = jest.fn();
  const loans = createLoans({
    prefix: 'lent-',
    copy: async () => 120 * 2 ** 20,
    remove,
  });
  for (const index of [0, 1, 2, 3, 0, 4, 4])
    await loans.lend(references[index].uri);
  await new Promise(setImmediate);
  expect(remove.mock.calls).toEqual([['lent-1.jpg']]);
});
