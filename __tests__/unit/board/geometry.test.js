import {
  carry,
  fit,
  reveal,
  toBoard,
  visibleBox,
} from '../../../lib/board/camera';
import {contains} from '../../../lib/board/geometry';
import {itemAt} from '../../../lib/board/hit-test';
import {resizeItems} from '../../../lib/board/transforms';
import {planTextures} from '../../../lib/board/render/texture-plan';
import {TEXTURE_BUDGET, textureBytes} from '../../../lib/picture/texture-sizes';
import {SIZE} from '../../support/board';

const box = (x, y, w = 200, h = 100) => ({x, y, w, h});
const shows = (camera, item) => contains(visibleBox(camera, SIZE), item);

describe('the camera', () => {
  test.each([
    [2, 2],
    [1000, 8],
    [0.0001, 0.05],
  ])('zoomed %s times keeps the point under the pointer', (factor, zoom) => {
    const start = {x: 5e6, y: -40, zoom: 1};
    const point = {x: 100, y: 500};
    const camera = carry(start, SIZE, point, point, factor);
    expect(camera.zoom).toBe(zoom);
    expect(toBoard(camera, SIZE, point)).toEqual(toBoard(start, SIZE, point));
  });

  test('fits everything', () => {
    const items = [box(-3000, 0), box(4000, 900)];
    expect(items.every((item) => shows(fit(SIZE, items), item))).toBe(true);
  });

  test('fits the busiest place when everything is too far apart', () => {
    const crowd = [box(-300, -300), box(100, 100), box(400, -200)];
    const camera = fit(SIZE, [box(9e5, 0), box(9e5, 200), ...crowd]);
    expect(camera.zoom).toBe(0.05);
    expect(crowd.every((item) => shows(camera, item))).toBe(true);
  });

  test('reveals a box near or far, and stays for one in view', () => {
    const camera = {x: 0, y: 0, zoom: 1};
    expect(reveal(camera, SIZE, box(0, 0))).toBe(camera);
    for (const item of [box(900, -700), box(1e7, 0)]) {
      expect(shows(reveal(camera, SIZE, item), item)).toBe(true);
    }
  });
});

describe('items', () => {
  test('the frontmost is the one hit', () => {
    const items = [box(0, 0), box(50, 50)].map((at) => ({
      ...at,
      type: 'reference',
    }));
    expect(itemAt(items, {x: 60, y: 60})).toBe(items[1]);
    expect(itemAt(items, {x: 10, y: 140})).toBeUndefined();
  });

  test('a selection resizes as one, about the facing corner', () => {
    expect(resizeItems([box(0, 0), box(200, 100)], 0, -400, -200)).toEqual([
      box(-400, -200, 400, 200),
      box(0, 0, 400, 200),
    ]);
  });

  test('a corner dragged past the facing one neither flips nor loses the item', () => {
    expect(resizeItems([box(0, 0)], 2, -900, -50)).toEqual([box(0, 0, 16, 8)]);
  });
});

describe('the texture plan', () => {
  const photo = {kind: 'image', width: 6000, height: 3000};
  const references = new Map([['photo', photo]]);
  const item = (id) => ({id, refId: 'photo', ...box(0, 0)});
  const planAt = (density, view = box(0, 0)) =>
    planTextures([item('a')], references, view, density).get('a');

  test('follows the size on screen', () => {
    expect([0.1, 1, 2, 5].map((density) => planAt(density).size)).toEqual([
      64,
      256,
      'thumbnail',
      'preview',
    ]);
    expect(planAt(5).tiles).toEqual([]);
  });

  test('asks only for the tiles in view', () => {
    const {tiles} = planAt(24, box(40, 5, 10, 10));
    expect(tiles.map(({size}) => size)).toEqual([
      {level: 0, column: 1, row: 0},
    ]);
  });

  test('gives each of a pile of 2,000 an image, within the budget', () => {
    const pile = Array.from({length: 2000}, (_, id) => item(id));
    const plan = planTextures(pile, references, box(0, 0), 24);
    const bytes = [...plan.values()]
      .flatMap(({size, tiles}) => [size, ...tiles.map((tile) => tile.size)])
      .reduce((sum, size) => sum + textureBytes(photo, size), 0);
    expect(plan.size).toBe(2000);
    expect(plan.get(1999).size).toBe('preview');
    expect(bytes).toBeLessThan(TEXTURE_BUDGET);
  });
});
