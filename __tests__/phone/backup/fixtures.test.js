// Each fixture was exported by a released format version. None is ever changed.
import * as db from '../../../lib/db';
import {FIXTURES, readFixture} from '../../support/backups';
import {resetPhone} from '../../support/intake';
import {namesIn} from '../../support/library';
import {everything, restore, startEngine} from './support';

beforeAll(startEngine);

test('this format version has a fixture', () => {
  expect(FIXTURES).toContain(`library-v${db.FORMAT_VERSION}.zip`);
});

test.each(FIXTURES)('%s restores with all that it holds', async (name) => {
  await resetPhone();
  await restore(readFixture(name));

  const [link, tree, summer, hand] = await db.listReferences({});
  expect(link).toMatchObject({fileName: 'far.png', storage: 'linked'});
  expect(summer).toMatchObject({
    fileName: 'été 手.png',
    editRecipe: {rotation: 90, flipH: true},
  });
  expect(hand).toMatchObject({note: 'Mind the knuckles', favourite: true});
  const {hashes, rows} = await everything();
  expect(hashes).toHaveLength(4);
  for (const {uri, contentHash} of [tree, summer, hand])
    expect(hashes).toContainEqual([uri, contentHash]);
  expect(rows.kept_duplicate).toHaveLength(2);

  expect(await namesIn({scope: {kind: 'hidden'}})).toEqual(['secret.png']);
  expect(await namesIn({text: 'anatomy'})).toEqual(['far.png', 'hand.png']);
  expect(await namesIn({text: 'knuckles'})).toEqual(['hand.png']);
  expect(await namesIn({text: 'quercus'})).toEqual(['tree.png']);
  expect(await namesIn({colour: '#1e8449'})).toEqual(['tree.png']);

  const [figure, hands] = await db.listFolders();
  expect(hands).toMatchObject({name: 'Hands', parentId: figure.id});
  expect(await namesIn({scope: {kind: 'folder', id: figure.id}})).toEqual([
    'hand.png',
  ]);
  const [smart] = await db.listSmartFolders();
  expect(await namesIn({scope: {kind: 'smart', id: smart.id}})).toEqual([
    'hand.png',
  ]);

  const [board] = await db.listBoards();
  expect(board.name).toBe('Studies');
  expect(await db.listBoardItems(board.id)).toMatchObject([
    {refId: hand.id},
    {refId: summer.id},
    {text: 'Warmer light'},
  ]);
  expect(await db.listPracticeSessions()).toMatchObject([
    {type: 'gesture', totalSec: 60, poses: 2},
  ]);
  expect(await db.listGoals()).toMatchObject([{metric: 'minutes', target: 90}]);
  expect(await db.listRoutines()).toMatchObject([
    {name: 'Warm-up', days: [1, 3]},
  ]);
});
