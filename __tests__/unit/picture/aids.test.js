import {Skia} from '@shopify/react-native-skia';

import {drawPicture} from '../../../lib/picture/skia/draw-picture';
import {beginImage} from '../../../lib/picture/skia/surface';
import {paintPng, pixelsOf} from '../../support/skia-pictures';

const whole = {width: 256, height: 48};
const MARGIN = 4;

async function drawn(colorAt, scene) {
  const bytes = await paintPng(whole.width, whole.height, colorAt);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const {canvas, finish} = beginImage({width: 270, height: 60});
  drawPicture(canvas, {
    whole,
    bounds: {x: MARGIN, y: MARGIN, ...whole},
    pieces: [{image, rect: {x: 0, y: 0, ...whole}}],
    gridColors: ['#ffffff', '#000000'],
    crisp: true,
    ...scene,
  });
  const {at} = await pixelsOf(finish().encodeToBytes());
  return (x, y) => at(x + MARGIN, y + MARGIN);
}

const ramp = (x) => [x, 255 - x, 40];
const columns = Array.from({length: whole.width}, (_, x) => x);

test('grayscale shows true luminance', async () => {
  const primaries = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [90, 90, 90],
  ];
  const at = await drawn((x) => primaries[x % 4], {aids: {grayscale: true}});
  expect([0, 1, 2, 3].map((x) => at(x, 0))).toEqual(
    [127, 220, 76, 90].map((grey) => [grey, grey, grey, 255]),
  );
});

test.each([2, 3, 4, 5, 6, 7, 8])(
  'posterize %i leaves that many values, from black to white',
  async (posterize) => {
    const at = await drawn((x) => [x, x, x], {
      aids: {posterize, grayscale: true},
    });
    const values = [...new Set(columns.map((x) => at(x, 0)[0]))];
    expect(values).toHaveLength(posterize);
    expect([values[0], values.at(-1)]).toEqual([0, 255]);
  },
);

test('posterize keeps colour without grayscale', async () => {
  const at = await drawn(ramp, {aids: {posterize: 2}});
  expect(at(200, 0)).toEqual([255, 0, 0, 255]);
});

test('mirror swaps left and right', async () => {
  const at = await drawn(ramp, {aids: {mirror: true}});
  columns.forEach((x) => expect(at(x, 9)).toEqual([...ramp(255 - x), 255]));
});

test('a grid of 4 has three lines each way', async () => {
  const at = await drawn(() => [90, 90, 90], {aids: {grid: 4}});
  const isLine = (x, y) => at(x, y)[0] === 255;
  expect(columns.filter((x) => isLine(x, 2))).toEqual([64, 128, 192]);
  expect(columns.slice(0, 48).filter((y) => isLine(2, y))).toEqual([
    12, 24, 36,
  ]);
});

test('a backing shows through, inside the bounds only, and aids leave it alone', async () => {
  const at = await drawn((x) => [0, 0, 0, x > 100 ? 255 : 0], {
    backing: ['#ffffff', '#cccccc'],
    aids: {posterize: 2},
  });
  expect([at(0, 0)[0], at(12, 0)[0], at(120, 0)[0]]).toEqual([255, 204, 0]);
  expect([at(-1, 0)[3], at(0, 48)[3]]).toEqual([0, 0]);
});
