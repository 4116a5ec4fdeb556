import {disk} from 'react-native-quick-sqlite';

import {addItems} from '../../../lib/board/changes';
import {endsOf, spanning} from '../../../lib/board/items';
import {cameraForTyping, changeNote} from '../../../lib/board/notes/typing';
import {placeInView} from '../../../lib/board/place';
import {createBoard, overlaps} from '../../../lib/db';
import {openStage, SIZE} from '../../support/board';
import {handOn, written} from '../../support/board-hand';
import {openEmptyLibrary} from '../../support/library';

let stage;
let hand;

// With this camera, a point of the canvas is the same point of the board.
beforeEach(async () => {
  await openEmptyLibrary();
  stage = await openStage(await createBoard('Hands'));
  stage.update({camera: {x: SIZE.width / 2, y: SIZE.height / 2, zoom: 1}});
  hand = handOn(stage);
});

afterEach(written);

const at = (x, y) => ({x, y});
const picture = (x, y, refId = 'photo') => ({
  type: 'reference',
  refId,
  x,
  y,
  w: 100,
  h: 100,
});
const add = (...fields) => addItems(stage, fields);
const now = ({id}) => stage.itemById(id);
const selected = () => new Set(stage.board().selection);
const idsOf = (...items) => new Set(items.map(({id}) => id));
const types = () => stage.items().map(({type}) => type);
const about = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, expect.closeTo(value)]),
  );

describe('the pen', () => {
  beforeEach(() => hand.press('pen'));

  test('makes one stroke of a drag, and a dot of a tap', () => {
    hand.drag([at(10, 10), at(60, 110), at(110, 10)]);
    hand.tap(at(300, 300));
    expect(stage.items()).toMatchObject([
      {
        x: 10,
        y: 10,
        w: 100,
        h: 100,
        points: [0, 0, 0.5, 1, 1, 0],
        strokeWidth: 4,
      },
      {x: 300, y: 300, w: 0, h: 0, points: [0, 0]},
    ]);
    expect(stage.board().past).toHaveLength(2);
  });

  test.each(['before', 'after'])(
    'ignores a palm that lands %s the stylus',
    (when) => {
      const {pointers} = hand;
      const {camera} = stage;
      const palm = () => {
        pointers.down([{id: 1, x: 500, y: 500}]);
        pointers.move([{id: 1, x: 520, y: 520}]);
      };
      if (when === 'before') palm();
      pointers.down([{id: 0, x: 10, y: 10}], {stylus: true});
      if (when === 'after') palm();
      pointers.move([
        {id: 0, x: 60, y: 30},
        {id: 1, x: 540, y: 540},
      ]);
      pointers.up([{id: 0}]);
      pointers.move([{id: 1, x: 580, y: 580}]);
      pointers.up([{id: 1}]);
      expect(stage.items()).toMatchObject([{x: 10, y: 10, w: 50, h: 20}]);
      expect(stage.camera).toBe(camera);
    },
  );

  test('the eraser takes every stroke that a quick sweep crosses, in one step', () => {
    add(picture(0, 0));
    [20, 60, 400].forEach((x) => hand.drag([at(x, 0), at(x, 200)]));
    hand.press('eraser');
    hand.drag([at(0, 50), at(200, 50)]);
    expect(stage.items().map(({x}) => x)).toEqual([0, 400]);
    hand.press('undo');
    expect(stage.items()).toHaveLength(4);
  });

  test('a stroke on a board of 5,000 looks at none of the others', async () => {
    const line = {
      type: 'stroke',
      strokeWidth: 1,
      ...spanning([at(0, 0), at(9, 9)]),
    };
    addItems(stage, Array(5000).fill(line));
    await written();
    const [ordered, referenceIds, {table}] = [
      stage.items(),
      stage.referenceIds(),
      stage.board(),
    ];
    const logged = global.sqlLog.length;
    hand.drag([at(10, 10), at(60, 110)]);
    await written();

    expect(stage.items()).toBe(ordered);
    expect(ordered).toHaveLength(5001);
    expect(stage.referenceIds()).toBe(referenceIds);
    const copied = stage
      .board()
      .table.filter((shard, index) => shard !== table[index]);
    expect(copied.flatMap(Object.keys).length).toBeLessThan(100);
    const plans = global.sqlLog
      .slice(logged)
      .filter(({sql}) => sql.includes('canvas_item'))
      .flatMap(({sql, params}) =>
        disk.database.selectObjects(`EXPLAIN QUERY PLAN ${sql}`, params),
      );
    expect(plans.length).toBeGreaterThan(0);
    expect(
      plans.filter(({detail}) => /SCAN canvas_item|boardId=/.test(detail)),
    ).toEqual([]);
  });
});

describe('selecting', () => {
  test('Shift adds and takes away, and a tap on nothing clears', () => {
    const [a, b] = add(picture(0, 0), picture(200, 0));
    hand.tap(at(50, 50));
    hand.tap(at(250, 50), {shift: true});
    expect(selected()).toEqual(idsOf(a, b));
    hand.tap(at(50, 50), {shift: true});
    expect(selected()).toEqual(idsOf(b));
    hand.tap(at(600, 500));
    expect(selected()).toEqual(idsOf());
  });

  test('a marquee takes what it cuts, but not the picture that it is drawn on', () => {
    const line = (...points) => ({
      type: 'stroke',
      strokeWidth: 2,
      ...spanning(points),
    });
    const [, cut] = add(
      {...picture(0, 0), w: 600, h: 600},
      line(at(0, 150), at(500, 150)),
      line(at(0, 500), at(500, 0)),
    );
    hand.press('marquee');
    hand.drag([at(100, 100), at(200, 200)]);
    expect(selected()).toEqual(idsOf(cut));
  });

  test('a group is selected, moved and copied as one, until it is ungrouped', () => {
    const [a, b] = add(picture(0, 0), picture(200, 0));
    hand.press('selectAll', 'group', 'deselect');
    hand.dragBy(at(50, 50), 0, 300);
    expect([now(a).y, now(b).y]).toEqual([300, 300]);
    hand.press('duplicate');
    const groups = stage.items().map(({groupId}) => groupId);
    expect(groups).toEqual([groups[0], groups[0], groups[2], groups[2]]);
    expect(groups[2]).not.toBe(groups[0]);
    hand.press('remove', 'selectAll', 'ungroup');
    hand.tap(at(50, 350));
    expect(selected()).toEqual(idsOf(a));
  });
});

describe('arranging', () => {
  test('a turned picture is hit, and resized, where it is drawn', () => {
    const [item] = add({...picture(200, 250), w: 200});
    hand.tap(at(300, 300));
    hand.drag([at(300, 218), at(400, 302)]);
    expect(now(item)).toMatchObject({x: 200, y: 250, rotation: 90});
    hand.tap(at(210, 300));
    expect(selected()).toEqual(idsOf());
    hand.tap(at(300, 390));
    hand.dragBy(at(250, 400), -100, 200);
    expect(now(item)).toMatchObject(about({x: 50, y: 300, w: 400, h: 200}));
  });

  test('a lone shape stretches, and a line moves by its end', () => {
    hand.press('ellipse');
    hand.drag([at(100, 100), at(200, 200)]);
    hand.dragBy(at(200, 200), 100, -50);
    hand.press('arrow');
    hand.drag([at(500, 400), at(400, 300)]);
    hand.dragBy(at(400, 300), 200, 0);
    const [ellipse, arrow] = stage.items();
    expect(ellipse).toMatchObject({x: 100, y: 100, w: 200, h: 50});
    expect(endsOf(arrow)).toEqual([at(500, 400), at(600, 300)]);
  });

  test('several placed at once, or packed, overlap nothing', () => {
    const clashes = () =>
      stage
        .items()
        .filter((a) => stage.items().some((b) => a !== b && overlaps(a, b)));
    add(picture(350, 250));
    placeInView(
      stage,
      [300, 900, 100, 500].map((width) => ({id: 'photo', width, height: 300})),
    );
    expect(clashes()).toEqual([]);
    hand.press('duplicate');
    expect(clashes()).not.toEqual([]);
    hand.press('pack');
    expect(clashes()).toEqual([]);
  });

  test('forward and backward pass the next item that overlaps', () => {
    add(
      picture(0, 0, 'a'),
      picture(500, 0, 'far'),
      picture(60, 0, 'b'),
      picture(80, 0, 'c'),
    );
    const orderAfter = (name) => {
      hand.press(name);
      return stage
        .items()
        .map(({refId}) => refId)
        .join(' ');
    };
    hand.tap(at(10, 10));
    expect(
      ['forward', 'toFront', 'backward', 'toBack'].map(orderAfter),
    ).toEqual(['far b a c', 'far b c a', 'far b a c', 'a far b c']);
  });
});

describe('a connector', () => {
  const ends = () => endsOf(stage.items()[2]);
  beforeEach(() => {
    add(picture(0, 0), picture(300, 0));
    hand.press('connector');
    hand.tap(at(50, 50));
    hand.tap(at(350, 50));
  });

  test('runs from edge to edge, and follows an end during its drag and after', () => {
    expect(ends()).toEqual([about(at(106, 50)), about(at(294, 50))]);
    hand.pointers.down([{id: 0, x: 350, y: 50}]);
    hand.pointers.move([{id: 0, x: 50, y: 450}]);
    const down = [about(at(50, 106)), about(at(50, 394))];
    expect(endsOf(stage.lifted.at(-1))).toEqual(down);
    hand.pointers.up([{id: 0}]);
    expect(ends()).toEqual(down);
  });

  test.each([50, 350])('goes and comes back with the end at %i', (x) => {
    hand.tap(at(x, 50));
    hand.press('remove');
    expect(types()).toEqual(['reference']);
    hand.press('undo');
    expect(types()).toEqual(['reference', 'reference', 'connector']);
  });

  test('is copied between the copies of its ends', () => {
    hand.press('selectAll', 'duplicate');
    const [from, to, copy] = stage.items().slice(3);
    expect(copy).toMatchObject({fromId: from.id, toId: to.id});
  });
});

describe('a note', () => {
  test('is one step to write, and another to edit again', () => {
    const type = (...texts) => {
      texts.forEach((text) => changeNote(stage, {text}));
      hand.tap(at(5, 5));
    };
    hand.press('note');
    type('手', '手の');
    hand.press('edit');
    type('手の形', '手の形!');
    hand.press('undo');
    expect(stage.items()).toMatchObject([{text: '手の'}]);
    hand.press('undo');
    expect(stage.items()).toEqual([]);
    hand.press('redo', 'redo');
    expect(stage.items()).toMatchObject([{text: '手の形!'}]);
  });

  test('too small to read is zoomed to for typing', () => {
    const note = {x: 0, y: 0, w: 200, h: 200, rotation: 0};
    const near = {x: 0, y: 0, zoom: 1};
    expect(cameraForTyping(near, SIZE, note)).toBe(near);
    expect(cameraForTyping({...near, zoom: 0.1}, SIZE, note)).toMatchObject({
      x: 100,
      zoom: 1,
    });
  });
});
