import {disk} from 'react-native-quick-sqlite';

import {visibleBox} from '../../../lib/board/camera';
import {edit, loadBoard, undo} from '../../../lib/board/edits';
import {contains, moveItems} from '../../../lib/board/geometry';
import {placeInView} from '../../../lib/board/place';
import {
  addReferencesToBoard,
  createBoard,
  getBoard,
  listBoardItems,
  saveViewport,
} from '../../../lib/db';
import {showToast} from '../../../lib/ui/overlays/toasts';
import '../../../lib/app/translations';
import {openStage, SIZE} from '../../support/board';
import {expectSaved, handOn, written} from '../../support/board-hand';
import {addReference, openEmptyLibrary} from '../../support/library';

jest.mock('../../../lib/ui/overlays/toasts');

const PHOTO = {id: 'photo', width: 400, height: 300};
let boardId;
let stage;
let hand;

beforeEach(async () => {
  await openEmptyLibrary();
  boardId = await createBoard('Hands');
  stage = await openStage(boardId);
  hand = handOn(stage);
});

afterEach(written);

const items = () => [...stage.items()];

test('a failed write takes back its change and those built on it, and says so', async () => {
  placeInView(stage, [PHOTO]);
  await written();
  const before = items();
  const {past} = stage.board();
  disk.failing = /INTO canvas_item/;
  hand.dragBy(hand.middleOf(items()[0]), 50, 0);
  hand.dragBy(hand.middleOf(items()[0]), 50, 0);
  await written();
  expect(items()).toEqual(before);
  expect(stage.board().past).toEqual(past);
  expect(showToast.mock.calls).toEqual([
    ["Couldn't save that change: storage is full."],
  ]);

  disk.failing = null;
  await expectSaved(stage);
  await stage.dispatch(edit(items(), moveItems(items(), 7, 0)));
  expect((await listBoardItems(boardId))[0].x).toBe(before[0].x + 7);
});

test('a second finger takes back a move, and pans and zooms instead', async () => {
  placeInView(stage, [PHOTO]);
  const before = items();
  hand.pointers.down([{id: 0, x: 380, y: 300}]);
  hand.pointers.move([{id: 0, x: 350, y: 300}]);
  hand.pointers.down([{id: 1, x: 450, y: 300}]);
  hand.pointers.move([
    {id: 0, x: 300, y: 300},
    {id: 1, x: 500, y: 300},
  ]);
  hand.pointers.up([{id: 0}]);
  hand.pointers.up([{id: 1}]);
  expect(items()).toEqual(before);
  expect((await getBoard(boardId)).viewport).toEqual({x: 0, y: 0, zoom: 2});
});

test('what is added from elsewhere is in view at the next opening, and only that one', async () => {
  await saveViewport(boardId, {x: 0, y: 0, zoom: 8});
  await addReferencesToBoard(boardId, [await addReference('a.jpg')]);
  await addReferencesToBoard(boardId, [await addReference('b.jpg')]);
  stage = await openStage(boardId);
  const view = visibleBox(stage.camera, SIZE);
  expect(items().map((item) => contains(view, item))).toEqual([true, true]);
  expect((await getBoard(boardId)).viewport).toEqual(stage.camera);
});

test('undo leaves alone what was added from elsewhere meanwhile', async () => {
  placeInView(stage, [PHOTO]);
  const refId = await addReference('a.jpg');
  await addReferencesToBoard(boardId, [refId]);
  await stage.dispatch(loadBoard(boardId));
  await stage.dispatch(undo());
  expect(items()).toMatchObject([{refId}]);
  await expectSaved(stage);
});
