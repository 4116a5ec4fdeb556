import {measureColors} from '../../../lib/media/engine/measure/colors';
import {perceptualHash} from '../../../lib/media/engine/measure/perceptual-hash';
import {bitsApart} from '../../browser/support/pictures';

/** `colorAt` takes a place as fractions of the width and height. */
function draw(colorAt, width = 100, height = 80) {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let i = 0; i < width * height; i++) {
    const x = ((i % width) + 0.5) / width;
    const y = (Math.floor(i / width) + 0.5) / height;
    const [red, green, blue, alpha = 255] = colorAt(x, y);
    data.set([red, green, blue, alpha], i * 4);
  }
  return {data, width, height};
}

const CLEAR = [0, 0, 0, 0];
const apart = (a, b) => bitsApart(perceptualHash(a), perceptualHash(b));
const ring =
  (left, top, ground = CLEAR) =>
  (x, y) =>
    Math.abs(Math.hypot(x - left, y - top) - 0.2) < 0.04 ? [0, 0, 0] : ground;

describe('the perceptual hash', () => {
  test('is the same at another size', () => {
    const picture = ring(0.3, 0.4);
    expect(apart(draw(picture), draw(picture, 237, 190))).toBeLessThan(6);
  });

  test('sees a transparent ground as white', () => {
    const onWhite = draw(ring(0.3, 0.4, [255, 255, 255]));
    expect(apart(draw(ring(0.3, 0.4)), onWhite)).toBe(0);
  });

  test.each([
    ['two line drawings', ring(0.3, 0.4), ring(0.7, 0.55)],
    ['flat red and flat blue', () => [255, 0, 0], () => [0, 0, 255]],
    ['flat black and flat white', () => [0, 0, 0], () => [255, 255, 255]],
  ])('tells apart %s', (_, first, second) => {
    expect(apart(draw(first), draw(second))).toBeGreaterThan(5);
  });

  test('takes a picture of one pixel', () => {
    const red = () => [255, 0, 0];
    expect(apart(draw(red, 1, 1), draw(red))).toBe(0);
  });
});

describe('colours', () => {
  test('are shares of what shows, the largest first', () => {
    const {colorBins, palette} = measureColors(
      draw((x, y) => {
        const paint = x < 0.25 ? [200, 70, 10] : [0, 127, 128];
        return y < 0.5 ? CLEAR : paint;
      }),
    );
    expect(colorBins).toEqual(
      Object.assign(Array(64).fill(0), {52: 250, 6: 750}),
    );
    expect(palette).toEqual(['#007f80', '#c8460a']);
  });

  test('make a palette of six at most', () => {
    const rainbow = draw((x, y) => [x * 255, y * 255, 255 - x * 255]);
    expect(new Set(measureColors(rainbow).palette).size).toBe(6);
  });

  test('are none in an empty picture', () => {
    expect(measureColors(draw(() => CLEAR))).toEqual({
      colorBins: Array(64).fill(0),
      palette: [],
    });
  });
});

// Similar, Duplicates and the colour search compare new values with stored ones.
test('a picture gets the values that libraries already hold for it', () => {
  const picture = draw(
    (x, y) => [
      255 * x,
      255 * y * y,
      128 + 127 * Math.sin(9 * x * y),
      255 - 200 * x * y,
    ],
    509,
    383,
  );
  const {colorBins, palette} = measureColors(picture);
  expect(perceptualHash(picture)).toBe('aa3f346a50685060');
  expect(palette.join(' ')).toBe(
    '#642fe7 #c311ce #28179e #3bafd5 #ce5c36 #99bf44',
  );
  expect(colorBins.filter(Boolean).join(' ')).toBe(
    '125 26 25 36 14 31 10 27 49 94 5 48 1 7 11 19 7 7 8 8 1 37 99 12 17 14 3 27 4 18 4 1 7 13 36 72 35 3 7 7 6 3 1 3 10',
  );
});
