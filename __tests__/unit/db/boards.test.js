import {
  addReferencesToBoard,
  createBoard,
  deleteBoard,
  getBoard,
  getPlacedReferences,
  listBoardItems,
  listBoards,
  overlaps,
  renameBoard,
  restoreReferences,
  saveBoardItems,
  setLockState,
  trashReferences,
  updateReferences,
} from '../../../lib/db';
import {exec, query} from '../../../lib/db/connection';
import {addReference, namesIn, openEmptyLibrary} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

let boardId;
beforeEach(async () => {
  await openEmptyLibrary();
  boardId = await createBoard('Hands');
});

test('a name is kept as typed, and an empty one is refused', async () => {
  await renameBoard(boardId, ` Été'); DROP TABLE board; -- 参考 `);
  await expect(renameBoard(boardId, '  ')).rejects.toMatchObject({
    code: 'name-empty',
  });
  expect((await getBoard(boardId)).name).toBe(
    `Été'); DROP TABLE board; -- 参考`,
  );
});

test('every field of an item comes back as it was saved', async () => {
  const box = {x: -1234567.25, y: 0.5, w: 3, h: 4, rotation: 0};
  const put = [
    {...box, id: 'a', z: 1, type: 'stroke', points: [0, 1.5], strokeWidth: 2},
    {...box, id: 'b', z: 2, type: 'note', text: '["🎨"]', colors: ['#247ba0']},
  ];
  await saveBoardItems(boardId, {put});
  expect(await listBoardItems(boardId)).toEqual(put);
});

test('added references keep their proportions and overlap nothing', async () => {
  const random = seededRandom(1);
  const aspects = new Map();
  for (const count of [1, 7, 1, 1, 20, 2]) {
    const ids = [];
    while (ids.length < count) {
      const [width, height] = [random(), random()].map((n) =>
        Math.ceil(n * 4000),
      );
      ids.push(await addReference('a.jpg', {width, height}));
      aspects.set(ids.at(-1), width / height);
    }
    await addReferencesToBoard(boardId, ids);
  }
  const items = await listBoardItems(boardId);
  expect(items.map(({refId}) => refId)).toEqual([...aspects.keys()]);
  for (const item of items) {
    expect(item.w / item.h).toBeCloseTo(aspects.get(item.refId));
    expect(items.filter((other) => overlaps(item, other))).toEqual([item]);
  }
});

test.each([
  ['deleted', trashReferences, restoreReferences],
  [
    'hidden',
    (ids) => updateReferences(ids, {hidden: true}),
    (ids) => updateReferences(ids, {hidden: false}),
  ],
])(
  'a %s reference is missing until it comes back',
  async (_, remove, restore) => {
    const id = await addReference('a.jpg');
    await addReferencesToBoard(boardId, [id]);
    await remove([id]);
    expect((await getPlacedReferences([id])).get(id)).toBeNull();
    expect(await listBoards()).toMatchObject([{itemCount: 1, cover: []}]);

    await restore([id]);
    expect((await getPlacedReferences([id])).get(id).fileName).toBe('a.jpg');
    expect(await listBoards()).toMatchObject([{cover: [{id}]}]);
  },
);

test('a locked board shows nothing of itself', async () => {
  await addReferencesToBoard(boardId, [await addReference('a.jpg')]);
  await exec('UPDATE board SET locked = 1');
  await setLockState('locked');
  expect(await listBoards()).toEqual([]);
  expect(await getBoard(boardId)).toBeNull();
  expect(await listBoardItems(boardId)).toEqual([]);
});

test("a board's view lists only its own references", async () => {
  await addReference('elsewhere.jpg');
  await addReferencesToBoard(boardId, [await addReference('a.jpg')]);
  expect(await namesIn({scope: {kind: 'board', id: boardId}})).toEqual([
    'a.jpg',
  ]);
});

test('deleting a board takes its items and leaves their references', async () => {
  await addReferencesToBoard(boardId, [await addReference('a.jpg')]);
  await deleteBoard(boardId);
  expect(await query('SELECT id FROM canvas_item')).toEqual([]);
  expect(await namesIn({})).toEqual(['a.jpg']);
});
