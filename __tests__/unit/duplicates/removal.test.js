import {disk} from 'react-native-quick-sqlite';

import {
  addReferencesToBoard,
  addTag,
  createBoard,
  getReference,
  getReferences,
  listBoardItems,
  listSharedTags,
  mergeDuplicates,
  readDuplicateFacts,
  setLockState,
  trashReferences,
  updateReferences,
} from '../../../lib/db';
import {planRemoval, rankMembers} from '../../../lib/duplicates/keep-pick';
import {addReference, namesIn, openEmptyLibrary} from '../../support/library';

beforeEach(openEmptyLibrary);

const ranked = async (ids) => rankMembers(await getReferences(ids));

describe('the keep pick', () => {
  test('is present, then largest', async () => {
    const members = await getReferences([
      await addReference('small', {width: 200, bytes: 9000}),
      await addReference('missing', {width: 4000}),
      await addReference('light', {bytes: 500}),
      await addReference('linked', {storage: 'linked'}),
      await addReference('best'),
      await addReference('later'),
    ]);
    members[1].missing = true;
    expect(rankMembers(members).map(({fileName}) => fileName)).toEqual([
      'best',
      'later',
      'linked',
      'light',
      'small',
      'missing',
    ]);
  });

  test('never preselects saved frames or edited variants for removal', async () => {
    const best = await addReference('best', {width: 4000});
    const frame = await addReference('frame', {sourceFrame: 0});
    const view = await addReference('view', {
      parentId: await addReference('model'),
    });
    const edited = await addReference('edited');
    await updateReferences([edited], {editRecipe: {flipH: true}});
    const plain = await addReference('plain');
    const members = await ranked([best, frame, view, edited, plain]);

    expect(planRemoval(members)).toEqual({
      keeperId: best,
      sparedIds: [frame, view, edited],
      removedIds: [plain],
    });
    expect(
      planRemoval(members, {pickedId: plain, releasedIds: [view]}),
    ).toEqual({
      keeperId: plain,
      sparedIds: [frame, edited],
      removedIds: [best, view],
    });
  });
});

describe('Remove others', () => {
  let keeperId;
  let removedIds;
  let frame;
  let board;

  beforeEach(async () => {
    keeperId = await addReference('keeper');
    removedIds = [await addReference('one'), await addReference('two')];
    frame = await addReference('frame', {parentId: removedIds[0]});
    await addTag([keeperId, removedIds[0]], 'hands');
    await addTag(removedIds, 'gloves');
    await updateReferences([keeperId, removedIds[0]], {note: 'Thumb'});
    await updateReferences([removedIds[1]], {
      note: 'Knuckles',
      favourite: true,
    });
    board = await createBoard('Study');
    await addReferencesToBoard(board, removedIds);
  });

  const state = async () => ({
    references: await getReferences([keeperId, ...removedIds, frame]),
    tags: (await listSharedTags([keeperId])).map(({name}) => name),
    items: await listBoardItems(board),
    found: await namesIn({text: 'gloves knuckles'}),
    kept: (await readDuplicateFacts()).kept,
  });

  test('hands tags, notes, favourite, board places and saved frames to the keeper', async () => {
    const before = await state();
    await mergeDuplicates({keeperId, removedIds});
    expect(await state()).toMatchObject({
      references: [
        {note: 'Thumb\n\nKnuckles', favourite: true, shelf: 'library'},
        {shelf: 'trash'},
        {shelf: 'trash'},
        {parentId: keeperId},
      ],
      tags: ['gloves', 'hands'],
      items: before.items.map((item) => ({...item, refId: keeperId})),
      found: ['keeper'],
    });
  });

  test('remembers what was spared, and Undo puts everything back', async () => {
    const before = await state();
    const undo = await mergeDuplicates({
      keeperId,
      removedIds,
      sparedIds: [frame],
    });
    expect((await state()).kept).toBe('[[1,4]]');
    await undo();
    expect(await state()).toEqual(before);
  });

  test('Undo leaves a note that was rewritten since', async () => {
    const undo = await mergeDuplicates({keeperId, removedIds});
    await updateReferences([keeperId], {note: 'Mine'});
    await undo();
    expect((await getReference(keeperId)).note).toBe('Mine');
  });

  test('changes nothing when its last write fails', async () => {
    const before = await state();
    disk.failing = /INTO search_index/;
    await expect(mergeDuplicates({keeperId, removedIds})).rejects.toThrow(
      'full',
    );
    expect(await state()).toEqual(before);
  });

  test('removes nothing when the keeper has gone', async () => {
    await trashReferences([keeperId]);
    await expect(mergeDuplicates({keeperId, removedIds})).rejects.toThrow(
      'keeper',
    );
    expect(await namesIn({})).toEqual(['frame', 'two', 'one']);
  });
});

test('a keeper that inherits from a hidden copy is hidden too, until that is undone', async () => {
  const [keeperId, secret] = [
    await addReference('open.jpg'),
    await addReference('secret.jpg'),
  ];
  await updateReferences([secret], {hidden: true, note: 'private'});
  await setLockState('unlocked');
  const undo = await mergeDuplicates({keeperId, removedIds: [secret]});
  await setLockState('locked');
  expect(await namesIn({text: 'private'})).toEqual([]);
  await undo();
  expect(await namesIn({})).toEqual(['open.jpg']);
  await setLockState('off');
});
