import * as db from '../../../lib/db';
import {exec} from '../../../lib/db/connection';
import {addReference, namesIn, openEmptyLibrary} from '../../support/library';

const outline = async () =>
  (await db.listFolders()).map(({name, depth}) => `${depth}${name}`).join(' ');

let figure;
let hands;
let left;
beforeEach(async () => {
  await openEmptyLibrary();
  figure = await db.createFolder('Figure');
  hands = await db.createFolder('Hands', figure);
  left = await db.createFolder('Left', hands);
  await addReference('in hands', {folderId: hands});
  await addReference('in left', {folderId: left});
});

test('deleting a folder moves what it held up a level', async () => {
  await db.deleteFolder(hands);
  expect(await outline()).toBe('0Figure 1Left');
  expect(await namesIn({scope: {kind: 'folder', id: figure}})).toHaveLength(2);
});

test('a folder moves anywhere but into itself', async () => {
  for (const target of [figure, left]) {
    await expect(db.moveFolder(figure, target)).rejects.toMatchObject({
      code: 'folder-in-itself',
    });
  }
  await db.moveFolder(left, null);
  expect(await outline()).toBe('0Figure 1Hands 0Left');
});

test('neither deleting a locked folder nor moving out of one unlocks anything', async () => {
  await exec('UPDATE folder SET locked = 1 WHERE id = ?', [figure]);
  await db.moveFolder(hands, null);
  await db.deleteFolder(hands);
  await db.setLockState('locked');
  expect([await namesIn({}), await outline()]).toEqual([[], '']);
  await db.setLockState('unlocked');
  expect(await namesIn({})).toHaveLength(2);
});

test('a rename may change case, but not take a name that is in use', async () => {
  await db.createFolder('Feet', figure);
  await db.renameFolder(hands, 'HANDS');
  await expect(db.renameFolder(hands, 'feet')).rejects.toMatchObject({
    code: 'name-taken',
  });
  expect(await outline()).toBe('0Figure 1Feet 1HANDS 2Left');

  await db.createTag('oil');
  await expect(
    db.renameTag(await db.createTag('ink'), 'OIL'),
  ).rejects.toMatchObject({code: 'name-taken'});
});

test('a renamed tag is found by its new name only', async () => {
  await db.addTag([await addReference('a')], 'ink');
  await db.renameTag(await db.createTag('ink'), 'wash');
  expect([await namesIn({text: 'ink'}), await namesIn({text: 'wash'})]).toEqual(
    [[], ['a']],
  );
});

test('a tag that only hidden references have is not listed, and an unused one is', async () => {
  const id = await addReference('a');
  await db.addTag([id], 'secret');
  await db.updateReferences([id], {hidden: true});
  await db.createTag('spare');
  for (const state of ['off', 'locked']) {
    await db.setLockState(state);
    expect(await db.listTags()).toMatchObject([{name: 'spare', count: 0}]);
  }
});
