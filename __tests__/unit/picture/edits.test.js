import sharp from 'sharp';

import {ImageDecoder, MediaError} from '../../../lib/media';
import {
  aspectOf,
  ensurePicture,
  exportPicture,
  NO_EDITS,
  rotated,
} from '../../../lib/picture';
import {namesIn} from '../../../lib/platform/files';
import {
  decodeWithSharp,
  paintPng,
  pixelsOf,
  readStored,
  storeReference,
} from '../../support/skia-pictures';

const CROP = {x: 0.25, y: 0.1, w: 0.5, h: 0.6};
const CROP_PIXELS = {left: 10, top: 3, width: 20, height: 18};
const numbered = (x, y) => [(x * 6) % 256, (y * 8) % 256, (x * y) % 251];

async function exported(bytes, editRecipe) {
  const {path} = await exportPicture(await storeReference(bytes, {editRecipe}));
  return pixelsOf(await readStored(path));
}

/** sharp has an order of its own, so each step gets a fresh pass. */
async function bySharp(bytes, ...steps) {
  let result = bytes;
  for (const step of steps) result = await step(sharp(result)).toBuffer();
  return pixelsOf(result);
}

function expectSame(actual, expected) {
  expect([actual.width, actual.height]).toEqual([
    expected.width,
    expected.height,
  ]);
  expect(actual.data.equals(expected.data)).toBe(true);
}

const expectNear = (actual, expected, tolerance = 1) =>
  expected.forEach((value, index) =>
    expect(Math.abs(actual[index] - value)).toBeLessThanOrEqual(tolerance),
  );

let small;
beforeAll(async () => {
  small = await paintPng(40, 30, numbered);
});
beforeEach(decodeWithSharp);

describe.each([0, 90, 180, 270])('turned by %i degrees', (rotation) => {
  test.each([
    [false, false],
    [true, false],
    [false, true],
    [true, true],
  ])('crop, rotate, flip H %s and V %s', async (flipH, flipV) => {
    expectSame(
      await exported(small, {crop: CROP, rotation, flipH, flipV}),
      await bySharp(
        small,
        (image) => image.extract(CROP_PIXELS),
        (image) => image.rotate(rotation),
        (image) => image.flop(flipH).flip(flipV),
      ),
    );
  });
});

test.each([
  [{flipH: true}, 90],
  [{flipV: true, rotation: 90}, 90],
  [{flipH: true, rotation: 270}, -90],
])('after %j, rotating by %i turns what is seen', async (before, degrees) => {
  const recipe = {...NO_EDITS, crop: CROP, ...before};
  const {data, width, height} = await exported(small, recipe);
  const seen = sharp(data, {raw: {width, height, channels: 4}});
  expectSame(
    await exported(small, rotated(recipe, degrees)),
    await pixelsOf(await seen.rotate(degrees).png().toBuffer()),
  );
});

test.each([
  [{brightness: 40}, [211, 151, 111]],
  [{brightness: -100}, [32, 0, 0]],
  [{contrast: 100}, [225, 45, 0]],
  [{contrast: -100}, [138, 118, 105]],
  [{saturation: -100}, [110, 110, 110]],
  [{saturation: 100}, [210, 90, 10]],
])('%j changes colours and keeps transparency', async (recipe, expected) => {
  const bytes = await paintPng(4, 1, (x) => [160, 100, 60, x ? 255 : 0]);
  const result = await exported(bytes, recipe);
  expectNear(result.at(2, 0), [...expected, 255]);
  expect(result.at(0, 0)[3]).toBe(0);
});

test.each([2, 3, 8, 13, 64])(
  'pixelate %i gives blocks from the corner, in their mean colours',
  async (pixelate) => {
    const ramp = await paintPng(100, 70, (x, y) => [2 * x, 3 * y, 90]);
    const result = await exported(ramp, {pixelate});
    const middle = (at, length) => {
      const start = at - (at % pixelate);
      return (start + Math.min(length, start + pixelate) - 1) / 2;
    };
    for (let y = 0; y < 70; y += 3) {
      for (let x = 0; x < 100; x += 3) {
        const mean = [2 * middle(x, 100), 3 * middle(y, 70), 90, 255];
        expectNear(result.at(x, y), mean, 3);
        expect(result.at(x, y)).toEqual(
          result.at(x - (x % pixelate), y - (y % pixelate)),
        );
      }
    }
  },
);

test('pixelate comes after the crop, the flip and the colours', async () => {
  const stripes = await paintPng(40, 30, (x) => Array(3).fill((x % 2) * 255));
  // Black becomes 128 and white stays, where their mean would have become white.
  const brightened = await exported(stripes, {brightness: 100, pixelate: 2});
  expectNear(brightened.at(5, 5), [191, 191, 191]);

  const recipe = {crop: CROP, flipH: true, pixelate: 8};
  const {at} = await exported(small, recipe);
  expect(at(7, 7)).toEqual(at(0, 0));
  expect(at(8, 0)).not.toEqual(at(7, 0));
});

describe('a picture of several tiles', () => {
  const crop = {x: 0.02, y: 0.05, w: 0.96, h: 0.9};
  const cut = {left: 50, top: 60, width: 2400, height: 1080};
  let large;
  beforeAll(async () => {
    large = await paintPng(2500, 1200, numbered);
  });

  test('exports and zooms to its own pixels, with no seam', async () => {
    const editRecipe = {crop, rotation: 90, flipH: true};
    const steps = [
      (image) => image.extract(cut),
      (image) => image.rotate(90),
      (image) => image.flop(),
    ];
    expectSame(
      await exported(large, editRecipe),
      await bySharp(large, ...steps),
    );

    const reference = await storeReference(large, {editRecipe});
    const tile = await ensurePicture(reference, {level: 0, column: 0, row: 1});
    expectSame(
      await pixelsOf(await readStored(tile)),
      await bySharp(large, ...steps, (image) =>
        image.extract({left: 0, top: 1024, width: 1024, height: 1024}),
      ),
    );
  });

  test("has blocks in the original's pixels at every size", async () => {
    const reference = await storeReference(large, {
      editRecipe: {crop, pixelate: 60},
    });
    const read = async (path) => pixelsOf(await readStored(path));
    const full = await read((await exportPicture(reference)).path);
    // This block lies across two parts of the export.
    expect(full.at(539, 59)).toEqual(full.at(480, 0));
    expect(aspectOf(reference)).toBeCloseTo(2400 / 1080);

    for (const size of ['thumbnail', 'preview']) {
      const {at, width} = await read(await ensurePicture(reference, size));
      const scaled = (x, y) =>
        at(...[x, y].map((n) => Math.floor((n * width) / 2400)));
      expect(scaled(610, 310)).toEqual(scaled(650, 350));
      expect(scaled(670, 310)).not.toEqual(scaled(650, 310));
      expectNear(scaled(630, 330), full.at(630, 330), 10);
    }
  });
});

test('a photo exports as a JPEG without metadata, and is left as it was', async () => {
  const photo = await sharp(small)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();
  const reference = await storeReference(photo, {
    fileName: '50% #2 手.JPG',
    editRecipe: {rotation: 90},
  });
  const {path, ...file} = await exportPicture(reference);

  expect(file).toEqual({name: '50% #2 手-edited.jpg', mimeType: 'image/jpeg'});
  const {format, width, exif} = await sharp(await readStored(path)).metadata();
  expect([format, width, exif]).toEqual(['jpeg', 30, undefined]);
  expect((await readStored(reference.uri)).equals(photo)).toBe(true);
});

test('an export that fails says why, and leaves no parts behind', async () => {
  const reference = await storeReference(small, {editRecipe: {flipH: true}});
  const details = {limit: 'canvas', width: 40, height: 30};
  ImageDecoder.join.mockRejectedValueOnce(new MediaError('too-large', details));
  await expect(exportPicture(reference)).rejects.toThrow('hold 40 × 30 pixels');
  expect(await namesIn('cache/exports')).toEqual([]);

  await exportPicture(reference);
  expect(await namesIn('cache/exports')).toEqual([`${reference.id}.png`]);
});

test('each recipe has its own cached picture, and none is the plain one', async () => {
  const reference = await storeReference(small);
  const paths = [];
  for (const editRecipe of [null, NO_EDITS, {flipH: true}, {flipV: true}]) {
    paths.push(await ensurePicture({...reference, editRecipe}, 'thumbnail'));
  }
  expect(paths[1]).toBe(paths[0]);
  expect(new Set(paths).size).toBe(3);
});
