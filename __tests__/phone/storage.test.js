import {disk} from 'react-native-quick-sqlite';

import * as db from '../../lib/db';
import {exec, query} from '../../lib/db/connection';
import {migrate} from '../../lib/db/migrate';
import {MIGRATIONS} from '../../lib/db/migrations';
import {libraryFolder} from '../../lib/platform/files';
import {
  addReference,
  namesIn,
  openEmptyLibrary,
  referenceFacts,
} from '../support/library';

const version = async () =>
  (await query('PRAGMA user_version'))[0].user_version;

beforeEach(openEmptyLibrary);

test('the database lives in the library folder and is there after a restart', async () => {
  const id = await addReference('a.png', {
    hasAlpha: true,
    palette: ['#102030'],
  });
  await db.openLibrary();

  expect(`${libraryFolder}/db`.endsWith(`/${disk.opened.location}`)).toBe(true);
  expect(await db.getReference(id)).toMatchObject({
    fileName: 'a.png',
    hasAlpha: true,
    palette: ['#102030'],
    favourite: false,
    editRecipe: null,
  });
});

test('a failed write leaves nothing behind and tells no screen', async () => {
  const changed = jest.fn();
  const stop = db.onChange(['library'], changed);
  const reference = referenceFacts('a.jpg');
  await db.expectFiles([reference.uri]);

  disk.failing = /INTO search_index/;
  await expect(db.addReferences([reference])).rejects.toThrow('disk is full');
  expect(await namesIn({})).toEqual([]);
  expect(await db.listStrayFiles()).toEqual([reference.uri]);
  expect(changed).not.toHaveBeenCalled();

  disk.failing = null;
  await db.addReferences([reference]);
  expect(await db.listStrayFiles()).toEqual([]);
  expect(changed).toHaveBeenCalledTimes(1);
  stop();
});

test('a read never sees half of a transaction', async () => {
  const adding = db.addReferences([referenceFacts('a'), referenceFacts('b')]);
  const counts = await Promise.all([1, 2, 3].map(() => db.countReferences({})));
  await adding;
  expect(counts).toEqual([2, 2, 2]);
});

test('a migration follows a backup, and a failed one changes nothing', async () => {
  await addReference('a.jpg');
  expect(disk.backups).toEqual([]);

  await expect(
    migrate([...MIGRATIONS, ['DELETE FROM reference', 'nonsense']]),
  ).rejects.toThrow();
  expect(disk.backups).toEqual([`${libraryFolder}/db/before-migration.db`]);
  expect(await version()).toBe(MIGRATIONS.length);
  expect(await namesIn({})).toEqual(['a.jpg']);

  await migrate([...MIGRATIONS, ['CREATE TABLE later (id)']]);
  expect(await version()).toBe(MIGRATIONS.length + 1);
});

test('a library from a newer version is refused and kept', async () => {
  await addReference('a.jpg');
  await exec('PRAGMA user_version = 999');
  await expect(db.openLibrary()).rejects.toMatchObject({code: 'newer-library'});
  expect(await query('SELECT fileName FROM reference')).toEqual([
    {fileName: 'a.jpg'},
  ]);
});
