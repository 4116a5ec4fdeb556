import {identify} from '../../../lib/media/engine/formats';
import {readOrientation} from '../../../lib/media/engine/formats/exif';
import {readJpegHeader} from '../../../lib/media/engine/formats/jpeg';
import {toMediaError} from '../../../lib/media/media-error';
import {card} from '../../browser/support/pictures';

const saved = async (format) =>
  new Uint8Array(
    await card(48, 32)
      .withMetadata({orientation: 6})
      .toFormat(format)
      .toBuffer(),
  );
const fromHex = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

test.each([
  ['little-endian', '49492a00 08000000 0100 1201 0300 01000000 06000000', 6],
  ['big-endian', '4d4d002a 00000008 0001 0112 0003 00000001 00080000', 8],
  ['a long', '4d4d002a 00000008 0001 0112 0004 00000001 00000003', 3],
  ['out of range', '4d4d002a 00000008 0001 0112 0003 00000001 00090000', 1],
  ['past its end', '4d4d002a 7fffffff', 1],
  ['cut off', '4d4d002a 00000008 0009 0112', 1],
])('an EXIF orientation that is %s', (_, hex, expected) => {
  const block = fromHex(hex);
  expect(readOrientation(block, 0, block.length).orientation ?? 1).toBe(
    expected,
  );
});

test("a JPEG's embedded thumbnail gives neither its size nor its end", async () => {
  const inner = await card(8, 8).jpeg().toBuffer();
  const outer = await saved('jpeg');
  const marker = Buffer.from([0xff, 0xed, 0, 0]);
  marker.writeUInt16BE(inner.length + 2, 2);
  const bytes = Buffer.concat([
    outer.slice(0, 2),
    marker,
    inner,
    outer.slice(2),
  ]);
  expect(readJpegHeader(bytes)).toMatchObject({width: 48, whole: true});
  expect(readJpegHeader(bytes.subarray(0, -10)).whole).toBe(false);
});

describe.each(['jpeg', 'png', 'gif', 'webp', 'avif'])('a %s', (format) => {
  const outcome = async (bytes) => {
    try {
      const {openBytes} = identify(bytes, `file.${format}`);
      return (await openBytes(bytes, {maxMegapixels: 250})) && 'opened';
    } catch (error) {
      return toMediaError(error).code;
    }
  };

  beforeAll(() => {
    global.createImageBitmap = async () => ({width: 32, height: 48});
  });

  test('opens whole, and at no length that loses pixels', async () => {
    const bytes = await saved(format);
    expect(await outcome(bytes)).toBe('opened');
    for (let length = 0; length < bytes.length - 1; length += 3) {
      expect(await outcome(bytes.subarray(0, length))).toBe('unreadable');
    }
  });

  test('with a changed byte opens or is refused, and never hangs', async () => {
    const bytes = await saved(format);
    const outcomes = new Set();
    for (let at = 0; at < bytes.length; at++) {
      for (const value of [0, 255]) {
        outcomes.add(await outcome(bytes.slice().fill(value, at, at + 1)));
      }
    }
    outcomes.delete('too-large');
    expect([...outcomes].sort()).toEqual(['opened', 'unreadable']);
  });
});
