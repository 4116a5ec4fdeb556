import * as db from '../../../lib/db';
import {exec} from '../../../lib/db/connection';
import {addReference, namesIn, openEmptyLibrary} from '../../support/library';

const inScope = (kind, id) => namesIn({scope: {kind, id}, sort: 'name'});

beforeEach(openEmptyLibrary);

describe('sorting', () => {
  beforeEach(async () => {
    await addReference('10.jpg', {bytes: 2});
    await addReference('Zebra.jpg', {bytes: 3});
    await addReference('2.jpg', {bytes: 2});
    await addReference('été.jpg', {bytes: 1});
  });

  test.each([
    ['newest', 'été.jpg 2.jpg Zebra.jpg 10.jpg'],
    ['oldest', '10.jpg Zebra.jpg 2.jpg été.jpg'],
    ['name', '2.jpg 10.jpg été.jpg Zebra.jpg'],
    ['nameReversed', 'Zebra.jpg été.jpg 10.jpg 2.jpg'],
    ['largest', 'Zebra.jpg 2.jpg 10.jpg été.jpg'],
    ['smallest', 'été.jpg 10.jpg 2.jpg Zebra.jpg'],
  ])(
    '%s keeps its order across pages, with and without a search',
    async (sort, order) => {
      for (const text of ['', 'jpg']) {
        const first = await db.listReferences({sort, text}, {limit: 2});
        const rest = await db.listReferences({sort, text}, {after: first[1]});
        expect(
          [...first, ...rest].map(({fileName}) => fileName).join(' '),
        ).toBe(order);
      }
    },
  );
});

test('a folder includes its subfolders, which are listed under it', async () => {
  const hands = await db.ensureFolderPath(null, ['Figure', 'Hands']);
  await db.createFolder('Trees');
  await db.createFolder('Animals');
  const figure = await db.createFolder(' figure ');
  await addReference('fist.jpg', {folderId: hands});
  await addReference('pose.jpg', {folderId: figure});
  await addReference('loose.jpg');

  expect(await inScope('folder', figure)).toEqual(['fist.jpg', 'pose.jpg']);
  expect(await inScope('folder', hands)).toEqual(['fist.jpg']);
  expect(
    (await db.listFolders()).map(({name, depth}) => `${depth}${name}`),
  ).toEqual(['0Animals', '0Figure', '1Hands', '0Trees']);
});

test('case and Unicode form do not make a second tag', async () => {
  for (const name of ['Été', 'été', 'e\u0301te\u0301']) {
    await db.addTag([await addReference(`${name}.jpg`)], name);
  }
  const tags = await db.listTags();
  expect(tags).toMatchObject([{name: 'Été', count: 3}]);
  expect(await inScope('tag', tags[0].id)).toHaveLength(3);
});

test('a hidden or deleted reference shows in its own scope only', async () => {
  const [hidden, deleted] = [
    await addReference('h.jpg'),
    await addReference('d.jpg'),
  ];
  await db.addTag([hidden, deleted], 'secret');
  await db.updateReferences([hidden, deleted], {favourite: true});
  await db.updateReferences([hidden], {hidden: true});
  await db.trashReferences([deleted]);

  expect(await namesIn({text: 'jpg'})).toEqual([]);
  expect(await inScope('favourites')).toEqual([]);
  expect(await db.listTags()).toMatchObject([{count: 0}]);
  expect(await inScope('hidden')).toEqual(['h.jpg']);
  expect(await inScope('trash')).toEqual(['d.jpg']);

  await db.restoreReferences([deleted]);
  expect(await inScope('favourites')).toEqual(['d.jpg']);
});

test('the lock conceals hidden references, locked folders and locked boards', async () => {
  const inner = await db.ensureFolderPath(null, ['Private', 'Inner']);
  await addReference('folder.jpg', {folderId: inner});
  await addReference('open.jpg');
  const placed = await addReference('board.jpg');
  const hidden = await addReference('hidden.jpg');
  await db.updateReferences([hidden], {hidden: true});
  await exec("UPDATE folder SET locked = 1 WHERE name = 'Private'");
  await exec("INSERT INTO board VALUES ('b', 'Board', 1, 0, 0, NULL)");
  await exec(
    `INSERT INTO canvas_item (id, boardId, type, x, y, w, h, z, refId)
    VALUES ('i', 'b', 'reference', 0, 0, 1, 1, 0, ?)`,
    [placed],
  );

  await db.setLockState('locked');
  expect(await inScope('all')).toEqual(['open.jpg']);
  expect(await inScope('hidden')).toEqual([]);
  expect(await db.listFolders()).toEqual([]);
  expect(await db.getReferences([placed, hidden])).toEqual([]);

  await db.setLockState('unlocked');
  expect(await db.countReferences({})).toBe(4);
});
