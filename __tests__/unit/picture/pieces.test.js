import {boundsOn, tilesOnStage} from '../../../lib/picture/pieces';
import {TEXTURE_BUDGET, textureBytes} from '../../../lib/picture/texture-sizes';

const photo = {width: 12000, height: 8400};
const stage = {width: 1366, height: 1024};
const fit = {width: 1366, height: 956.2};

const tilesAt = (pose, pixelRatio = 2) =>
  tilesOnStage(photo, stage, boundsOn({stage, fit}, pose), pixelRatio);

test('the preview serves until the screen has more pixels', () => {
  expect(tilesAt({x: 0, y: 0, zoom: 1.4}, 1)).toEqual([]);
});

test('a 100 MP photo is covered within the texture budget at every zoom', () => {
  for (let zoom = 1.05; zoom < 40; zoom *= 1.07) {
    const pose = {x: (zoom - 1) * 333, y: (1 - zoom) * 111, zoom};
    const tiles = tilesAt(pose);
    const held = [...tiles.map(({size}) => size), ...Array(4).fill('preview')];
    expect(
      held.reduce((sum, size) => sum + textureBytes(photo, size), 0),
    ).toBeLessThan(TEXTURE_BUDGET);

    const bounds = boundsOn({stage, fit}, pose);
    const onStage = (x) => bounds.x + (x * bounds.width) / photo.width;
    const {rect: last} = tiles.at(-1);
    expect(onStage(tiles[0].rect.x)).toBeLessThanOrEqual(0);
    expect(onStage(last.x + last.width)).toBeGreaterThanOrEqual(stage.width);
  }
});

test('at actual pixels, only the tiles on stage are taken, from the original', () => {
  const tiles = tilesAt({x: 0, y: 0, zoom: photo.width / fit.width}, 1);
  expect(tiles.map(({size}) => size)).toEqual([
    {level: 0, column: 5, row: 3},
    {level: 0, column: 6, row: 3},
    {level: 0, column: 5, row: 4},
    {level: 0, column: 6, row: 4},
  ]);
});
