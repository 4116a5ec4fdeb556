import {waitFor} from '@testing-library/react-native';

import {edit, redo, undo} from '../../../lib/board/edits';
import {spanning} from '../../../lib/board/items';
import * as painters from '../../../lib/board/render/paint-items';
import {createBoard, newId, saveBoardItems} from '../../../lib/db';
import {openStage} from '../../support/board';
import {colors, showStage} from '../../support/board-screen';
import {openEmptyLibrary} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

const [RED, BLUE] = ['#c82828', '#283cc8'];
const ORIGIN = {x: 0, y: 0};

jest.setTimeout(120_000);

let stage;
let screen;

const eventually = (check) => waitFor(check, {timeout: 30_000});
const expectColour = (point, colour, views) =>
  eventually(() => expect(screen.colourAt(point, views)).toBe(colour));

/** A thick level line with its middle at a point. */
const line = ({x, y}, strokeColor, z) => ({
  id: newId(),
  type: 'stroke',
  strokeColor,
  strokeWidth: 30,
  z,
  ...spanning([
    {x: x - 40, y},
    {x: x + 40, y},
  ]),
});

async function open(put) {
  await openEmptyLibrary();
  const id = await createBoard('Lines');
  await saveBoardItems(id, {put});
  stage = await openStage(id);
  screen = showStage(stage);
}

afterEach(() => {
  screen.stop();
  stage.settle();
  jest.restoreAllMocks();
});

test('a gesture moves the picture, and rest draws it again', async () => {
  await open([line({x: 100, y: 50}, RED, 1)]);
  await expectColour({x: 100, y: 50}, RED);
  const drawings = screen.drawings('settled');
  const paint = jest.spyOn(painters, 'paintItems');

  stage.update({camera: {x: 180, y: -20, zoom: 1.5}, moving: true});
  await expectColour({x: 100, y: 50}, RED);
  expect(screen.drawings('settled')).toBe(drawings);
  expect(paint).not.toHaveBeenCalled();

  stage.settle();
  await eventually(() =>
    expect(screen.drawings('settled')).toBeGreaterThan(drawings),
  );
  expect(paint.mock.lastCall[2].density).toBe(1.5);
  await expectColour({x: 100, y: 50}, RED);
});

test.each([
  ['pan', {x: 3000, y: 0, zoom: 1}],
  ['zoom out', {x: 0, y: 0, zoom: 0.1}],
])('a long %s shows what it reaches before it ends', async (_, camera) => {
  const far = {x: 3000, y: 0};
  await open([line(ORIGIN, RED, 1), {...line(far, BLUE, 2), strokeWidth: 400}]);
  await expectColour(ORIGIN, RED);
  // A slow device, which paints only a few cells a frame.
  let now = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => ++now);
  stage.update({camera, moving: true});
  await expectColour(far, BLUE);
});

test('a new stroke is the only item painted, however many lie under it', async () => {
  await open(Array.from({length: 100}, (_, z) => line(ORIGIN, RED, z)));
  await expectColour({x: 10, y: 10}, RED);
  await expectColour({x: -10, y: -10}, RED);
  await expectColour({x: 10, y: -10}, RED);
  await expectColour({x: -10, y: 10}, RED);
  const paint = jest.spyOn(painters, 'paintItems');

  const added = line({x: 0, y: 20}, BLUE, 100);
  await stage.dispatch(edit([], [added]));
  await expectColour({x: 10, y: 10}, BLUE, ['settled']);
  await expectColour({x: 10, y: -10}, RED, ['settled']);
  const painted = paint.mock.calls.flatMap(([, items]) => items);
  expect(new Set(painted)).toEqual(new Set([added]));
});

test('a lifted item moves on the live view, and drops back into its order', async () => {
  const [start, end] = [
    {x: -200, y: 100},
    {x: 100, y: 100},
  ];
  await open([line(start, RED, 1), line(end, BLUE, 2)]);
  const [red] = stage.items();
  const moved = {...red, x: red.x + 300, y: red.y + 20};
  const below = {x: 100, y: 125};
  await expectColour(start, RED);

  stage.update({lifted: [moved]});
  await expectColour(start, colors.ground);
  await expectColour(below, RED, ['live']);

  stage.dispatch(edit([red], [moved]));
  stage.update({lifted: []});
  await expectColour(below, colors.ground, ['live']);
  await expectColour(below, RED);
  await expectColour({x: 100, y: 110}, BLUE);
});

test('a draft is live, and a stroke under the eraser is hidden until it is let go', async () => {
  await open([line(ORIGIN, RED, 1)]);
  const aside = {x: 0, y: 100};
  stage.update({
    draft: line(aside, BLUE, 2),
    hidden: new Set([stage.items()[0].id]),
  });
  await expectColour(aside, BLUE, ['live']);
  await expectColour(ORIGIN, colors.ground);
  stage.update({draft: null, hidden: new Set()});
  await expectColour(aside, colors.ground);
  await expectColour(ORIGIN, RED, ['settled']);
});

test('after any edits and moves, the screen is what a new renderer draws', async () => {
  const random = seededRandom(6);
  const anywhere = () => ({x: 900 * random() - 450, y: 700 * random() - 350});
  const anyLine = (z) => line(anywhere(), random() < 0.5 ? RED : BLUE, z);
  const anyItem = () =>
    stage.items()[Math.floor(random() * stage.items().length)];
  const change = (item, changes) => edit([item], [{...item, ...changes}]);
  const actions = [
    () => edit([], [anyLine(stage.items().at(-1).z + 1)]),
    () => edit([anyItem()], []),
    () => change(anyItem(), {...anywhere(), rotation: 360 * random()}),
    () => change(anyItem(), {z: -random()}),
    undo,
    redo,
    () => () => stage.look({...anywhere(), zoom: 0.5 + random()}),
    () => stage.settle,
  ];
  await open(Array.from({length: 60}, (_, z) => anyLine(z)));
  for (let step = 0; step < 60; step++) {
    await stage.dispatch(actions[Math.floor(random() * actions.length)]());
    await new Promise(requestAnimationFrame);
  }
  stage.settle();

  const fresh = showStage(stage);
  await eventually(() => {
    const expected = fresh.settledPixels();
    expect(expected.includes(RED.slice(1), 'hex')).toBe(true);
    expect(screen.settledPixels().equals(expected)).toBe(true);
  }).finally(fresh.stop);
});
