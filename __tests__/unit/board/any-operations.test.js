import {movable} from '../../../lib/board/arrange';
import {selectItems} from '../../../lib/board/changes';
import {itemsIn} from '../../../lib/board/item-table';
import {rejoin} from '../../../lib/board/items';
import {changeNote} from '../../../lib/board/notes/typing';
import {handlesOf} from '../../../lib/board/overlay';
import {placeAt, placeInView, placePalette} from '../../../lib/board/place';
import {SHAPES} from '../../../lib/board/tools/shape';
import {createBoard} from '../../../lib/db';
import {openStage, SIZE} from '../../support/board';
import {expectSaved, handOn} from '../../support/board-hand';
import {openEmptyLibrary} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

const PHOTO = {id: 'photo', width: 400, height: 300};
const ON_SELECTION = [
  'remove',
  'duplicate',
  'group',
  'ungroup',
  'pack',
  'toFront',
  'forward',
  'backward',
  'toBack',
  'left',
];

function operationsOn(stage, random) {
  const hand = handOn(stage);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const far = () => (20 + random() * 200) * pick([-1, 1]);
  const anywhere = () => ({
    x: random() * SIZE.width,
    y: random() * SIZE.height,
  });
  const anItem = () => hand.middleOf(pick(stage.items()));
  const using = (tool, path) => () => {
    stage.chooseTool(tool);
    hand.drag(path());
    stage.chooseTool('select');
  };
  const onSome = (act) => () => {
    selectItems(
      stage,
      [pick(stage.items()), pick(stage.items())].slice(pick([0, 1])),
    );
    if (movable(stage).length > 0) act(handlesOf(stage, movable(stage)));
  };
  const adding = [
    () => placeInView(stage, [PHOTO, PHOTO]),
    () => placeAt(stage, [PHOTO], anywhere()),
    () => placePalette(stage, ['#112233', '#ffeedd']),
    () => {
      hand.press('note');
      ['É', 'Été', 'Été 参考 🎨'].forEach((text) => changeNote(stage, {text}));
      hand.tap(anywhere());
    },
    using('pen', () => Array.from({length: pick([1, 2, 9])}, anywhere)),
    () => using(pick(SHAPES), () => [anywhere(), anywhere()])(),
  ];
  const changing = [
    using('eraser', () => [anywhere(), anItem()]),
    using('connector', () => [anItem(), anItem()]),
    using('connector', () => [anItem(), anItem()]),
    onSome(({frame}) =>
      hand.dragBy(
        {x: frame.x + frame.w / 2, y: frame.y + frame.h / 2},
        far(),
        far(),
      ),
    ),
    onSome(({corners}) => hand.dragBy(pick(corners), far(), far())),
    onSome(({turn}) => hand.dragBy(turn, far(), far())),
    ...ON_SELECTION.map((name) => onSome(() => hand.press(name))),
  ];
  return () => pick(stage.items().length ? [...adding, ...changing] : adding)();
}

function expectSound(stage) {
  const items = stage.items();
  expect(new Set(items)).toEqual(new Set(itemsIn(stage.board().table)));
  expect(items.filter((item, index) => item.z <= items[index - 1]?.z)).toEqual(
    [],
  );
  for (const connector of items.filter(({fromId}) => fromId)) {
    const {x, y, w, h} = rejoin(
      stage.itemById(connector.fromId),
      stage.itemById(connector.toId),
    );
    expect(
      Math.hypot(
        x - connector.x,
        y - connector.y,
        w - connector.w,
        h - connector.h,
      ),
    ).toBeLessThan(1e-6);
  }
}

test.each([1, 2, 3, 4, 5, 6])(
  'any 50 steps undo to the first board and redo to the last, and the database agrees (seed %i)',
  async (seed) => {
    await openEmptyLibrary();
    const stage = await openStage(await createBoard('Hands'));
    const random = seededRandom(seed);
    const operate = operationsOn(stage, random);
    const {press} = handOn(stage);
    const items = () => [...stage.items()];

    const states = [items()];
    while (states.length <= 70) {
      const revision = stage.revision();
      operate();
      if (stage.revision() !== revision) states.push(items());
      if (states.length > 1 && states.length < 65 && random() < 0.15) {
        press('undo');
        states.pop();
      }
      expect(items()).toEqual(states.at(-1));
      expectSound(stage);
      if (random() < 0.1) await expectSaved(stage);
    }

    for (let back = 1; back <= 50; back++) {
      press('undo');
      expect(items()).toEqual(states.at(-1 - back));
    }
    press('undo');
    expect(items()).toEqual(states.at(-51));
    await expectSaved(stage);
    for (let step = 0; step < 50; step++) press('redo');
    expect(items()).toEqual(states.at(-1));
    await expectSaved(stage);
  },
);
