import {disk} from 'react-native-quick-sqlite';

import {boxOnScreen, visibleBox} from '../../../lib/board/camera';
import {runCommand} from '../../../lib/board/commands';
import {edit, loadBoard, select, undo} from '../../../lib/board/edits';
import {
  centreOf,
  contains,
  cornersOf,
  moveItems,
} from '../../../lib/board/geometry';
import {placeAt, placeInView} from '../../../lib/board/place';
import {createPointers} from '../../../lib/board/pointers';
import {selectTool} from '../../../lib/board/tools/select';
import {
  addReferencesToBoard,
  createBoard,
  getBoard,
  listBoardItems,
  saveViewport,
} from '../../../lib/db';
import {showToast} from '../../../lib/ui/toasts';
import '../../../lib/app/translations';
import {openStage, SIZE} from '../../support/board';
import {addReference, openEmptyLibrary} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

jest.mock('../../../lib/ui/toasts');

const PHOTO = {id: 'photo', width: 400, height: 300};
let boardId;
let stage;
let pointers;

beforeEach(async () => {
  await openEmptyLibrary();
  boardId = await createBoard('Hands');
  stage = await openStage(boardId);
  pointers = createPointers(stage, selectTool, () => {});
});

const items = () => [...stage.items()];
const frameOf = (item) => boxOnScreen(stage.camera, SIZE, item);
const written = () =>
  new Promise((resolve) => {
    setTimeout(resolve);
  });

function drag({x, y}, dx, dy) {
  pointers.down([{id: 0, x, y}]);
  for (const share of [0.5, 1])
    pointers.move([{id: 0, x: x + dx * share, y: y + dy * share}]);
  pointers.up([{id: 0}]);
}

async function expectSaved() {
  await written();
  // SQLite parses the last digit of a long fraction in its own way.
  const near = ({x, y, w, h, ...item}) => ({
    ...item,
    ...Object.fromEntries(
      Object.entries({x, y, w, h}).map(([key, value]) => [
        key,
        expect.closeTo(value, 6),
      ]),
    ),
  });
  expect(await listBoardItems(boardId)).toEqual(items().map(near));
}

test.each([1, 2, 3, 4, 5])(
  'undo, redo and the database agree (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const pick = (list) => list[Math.floor(random() * list.length)];
    const far = () => (20 + random() * 200) * pick([-1, 1]);
    const onOne = (act) => () => {
      const item = pick(items());
      if (!item) return placeInView(stage, PHOTO);
      stage.dispatch(select([item.id]));
      return act(frameOf(item));
    };
    const operations = [
      () => placeInView(stage, PHOTO),
      () => placeAt(stage, PHOTO, {x: far(), y: far()}),
      onOne((frame) => drag(centreOf(frame), far(), far())),
      onOne((frame) => drag(pick(cornersOf(frame)), far(), far())),
      onOne(() => runCommand('remove', stage)),
    ];

    const states = [items()];
    while (states.length <= 60) {
      pick(operations)();
      expect(items()).not.toEqual(states.at(-1));
      states.push(items());
      if (random() < 0.2) {
        runCommand('undo', stage);
        states.pop();
      }
      expect(items()).toEqual(states.at(-1));
      if (random() < 0.3) await expectSaved();
    }
    pick(operations)();
    states.push(items());

    for (let back = 1; back <= 50; back++) {
      runCommand('undo', stage);
      expect(items()).toEqual(states.at(-1 - back));
    }
    runCommand('undo', stage);
    expect(items()).toEqual(states.at(-51));
    await expectSaved();
    for (let step = 0; step < 50; step++) runCommand('redo', stage);
    expect(items()).toEqual(states.at(-1));
    await expectSaved();
  },
);

test('a failed write takes back its change and those built on it, and says so', async () => {
  placeInView(stage, PHOTO);
  await written();
  const before = stage.board();
  disk.failing = /INTO canvas_item/;
  drag(centreOf(frameOf(items()[0])), 50, 0);
  drag(centreOf(frameOf(items()[0])), 50, 0);
  await written();
  expect(stage.board()).toEqual(before);
  expect(showToast.mock.calls).toEqual([
    ["Couldn't save that change: storage is full."],
  ]);

  disk.failing = null;
  await expectSaved();
  await stage.dispatch(edit(items(), moveItems(items(), 7, 0)));
  expect((await listBoardItems(boardId))[0].x).toBe(before[0].x + 7);
});

test('a second finger takes back a move, and pans and zooms instead', async () => {
  placeInView(stage, PHOTO);
  const before = items();
  pointers.down([{id: 0, x: 380, y: 300}]);
  pointers.move([{id: 0, x: 350, y: 300}]);
  pointers.down([{id: 1, x: 450, y: 300}]);
  pointers.move([
    {id: 0, x: 300, y: 300},
    {id: 1, x: 500, y: 300},
  ]);
  pointers.up([{id: 0}]);
  pointers.up([{id: 1}]);
  expect(items()).toBe(before);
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
  placeInView(stage, PHOTO);
  const refId = await addReference('a.jpg');
  await addReferencesToBoard(boardId, [refId]);
  await stage.dispatch(loadBoard(boardId));
  await stage.dispatch(undo());
  expect(items()).toMatchObject([{refId}]);
  await expectSaved();
});
