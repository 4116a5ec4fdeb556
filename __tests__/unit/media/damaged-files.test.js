// Our own parsers on damaged files. The decoders behind them are stand-ins.
import {HEAD_BYTES, identify} from '../../../lib/media/engine/formats';
import {callMagick} from '../../../lib/media/engine/magick/worker';
import {card} from '../../browser/support/pictures';
import {
  box,
  join,
  rafOf,
  rawFiles,
  sensorDng,
  tiffOf,
} from '../../support/image-files';
import {seededRandom} from '../../support/seeded-random';

jest.mock('../../../lib/media/engine/magick/worker', () => ({
  callMagick: jest.fn(async () => ({width: 8, height: 8, orientation: 1})),
}));
jest.mock('../../../lib/media/engine/load-bundle', () => {
  const open = async () => ({});
  return {loadBundle: async () => ({open}), openWithBundle: () => open};
});

const HUGE = 100000;
const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const be32 = (...values) =>
  Buffer.from(new Uint32Array(values).buffer).swap32();
const le32 = (...values) => Buffer.from(new Uint32Array(values).buffer);
const saved = (format, options) =>
  card(48, 32)
    .withMetadata({orientation: 6})
    .toFormat(format, options)
    .toBuffer();

const heif = (brand, side) =>
  join(
    box('ftyp', brand, be32(0), 'mif1'),
    box(
      'meta',
      be32(0),
      box(
        'iprp',
        box(
          'ipco',
          box('ispe', be32(0, side, side)),
          box('colr', 'nclx', hex('000c 000d 0006 80')),
        ),
      ),
    ),
    box('mdat', 'pixels'),
  );
const j2k = (side) => join(hex('ff4f ff51 0029 0000'), be32(side, side, 0, 0));
// Not small; a height of 18 bits; a ratio of 1:1.
const jxl = (side) => join(hex('ff0a'), le32(4 + (side - 1) * 8 + 2 ** 21));

/** Files with no pixels to speak of, whose headers claim a square of `side`. */
const claiming = (side, preview) => ({
  ...rawFiles(preview, {side, orientation: 6}),
  heic: heif('heic', side),
  avif: heif('avif', side),
  j2k: j2k(side),
  jp2: join(
    box('jP  ', '\r\n\x87\n'),
    box('jp2h', box('colr', hex('010000'), be32(16))),
    box('jp2c', j2k(side)),
  ),
  jxl: jxl(side),
  'jxl in boxes': join(
    box('JXL ', '\r\n\x87\n'),
    box('jxlp', be32(0), jxl(side)),
  ),
  tiff: tiffOf({256: side, 257: side, 273: 16, 279: 6}, 'pixels'),
  bmp: join(
    'BM',
    le32(58, 0, 54, 40, side, side, 0x80001, 1, 4, 0, 0, 0, 0, 0),
  ),
  png: join(
    '\x89PNG\r\n\x1a\n',
    be32(13),
    'IHDR',
    be32(side, side, 0, 0),
    '\0',
    be32(0),
    'IEND',
    be32(0),
  ),
  webp: join(
    'RIFF',
    le32(22),
    'WEBPVP8X',
    le32(10, 0),
    le32(side - 1).subarray(0, 3),
    le32(side - 1).subarray(0, 3),
  ),
});

const OTHERS = {
  mp4: join(box('ftyp', 'isom', be32(0), 'mp41'), box('mdat', 'frames')),
  mov: join(box('wide'), box('mdat', 'frames')),
  pdf: join('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF'),
  glb: join('glTF', le32(2, 20, 0), 'JSON'),
  gltf: join('{"asset": {"version": "2.0"}, "accessors": []}'),
  fbx: join('Kaydara FBX Binary  \0\x1a\0', le32(7400)),
  ply: join('ply\nformat ascii 1.0\nend_header\n'),
  dae: join('<?xml version="1.0"?>\n<COLLADA version="1.4.1"></COLLADA>'),
  '3mf': join('PK\x03\x04', Buffer.alloc(26), '3D/3dmodel.model'),
  '3ds': join('MM', le32(16), '\x02\0\x0a\0\0\0', le32(3)),
  stl: join(Buffer.alloc(80), le32(1), Buffer.alloc(50)),
  obj: join('v 0 0 0\nv 1 0 0\nv 0 1 0\nf 1 2 3\n'),
};

const files = {};
let preview;

beforeAll(async () => {
  global.document = {};
  global.createImageBitmap = jest.fn(() =>
    Promise.reject(new Error('No decoder')),
  );
  preview = await card(512, 8).jpeg().toBuffer();
  Object.assign(files, claiming(600, preview), OTHERS, {
    raf: rafOf(preview),
    'dng of sensor data': sensorDng(4, 4, () => [1, 1, 1]),
    'tiff that is big': await saved('tiff', {bigtiff: true, tile: true}),
  });
  for (const format of ['jpeg', 'png', 'gif', 'webp', 'avif', 'tiff']) {
    files[format] = await saved(format);
  }
});

/** The format, or the failure. Reading past the end counts as unreadable. */
async function outcome(content, name) {
  const bytes = new Uint8Array(content);
  const job = {args: {name}, maxMegapixels: 250};
  try {
    const row = identify(bytes.subarray(0, HEAD_BYTES), name, bytes.length);
    const source = await row.open({bytes: async () => bytes}, job);
    return {format: source.facts?.format ?? row.format};
  } catch (error) {
    return {
      failure:
        error.name === 'RangeError'
          ? 'unreadable'
          : (error.code ?? error.stack),
    };
  }
}

const CLAIMS = Object.keys(claiming(1, Buffer.alloc(0)));
const NAMES = [
  ...[...CLAIMS, ...Object.keys(OTHERS)],
  ...['jpeg', 'gif', 'raf', 'dng of sensor data', 'tiff that is big'],
];

test.each(NAMES)(
  '200 cuts and 200 flips of a %s open or are refused',
  async (kind) => {
    const [format] = kind.split(' ');
    const bytes = files[kind];
    expect(await outcome(bytes, 'unnamed')).toEqual({format});

    const random = seededRandom(NAMES.indexOf(kind) + 1);
    const below = (limit) => Math.floor(random() * limit);
    // Headers and directories lie at either end.
    const place = () => {
      const at = below(
        random() < 0.7 ? Math.min(160, bytes.length) : bytes.length,
      );
      return random() < 0.5 ? at : bytes.length - 1 - at;
    };
    const failures = new Set();
    for (let round = 0; round < 200; round++) {
      const flipped = Buffer.from(bytes);
      for (let flips = 1 + below(4); flips > 0; flips--) {
        flipped[place()] = [0, 255, below(256)][below(3)];
      }
      for (const damaged of [bytes.subarray(0, place()), flipped]) {
        failures.add((await outcome(damaged, `file.${format}`)).failure);
      }
    }
    const allowed = [undefined, 'unreadable', 'too-large'];
    expect([...failures].filter((code) => !allowed.includes(code))).toEqual([]);
  },
);

describe('a small file that claims a huge picture meets no decoder', () => {
  async function expectRefused(bytes) {
    jest.clearAllMocks();
    expect(await outcome(bytes, 'file')).toEqual({failure: 'too-large'});
    expect(callMagick).not.toHaveBeenCalled();
    expect(global.createImageBitmap).not.toHaveBeenCalled();
  }

  test.each(CLAIMS)('%s', (kind) =>
    expectRefused(claiming(HUGE, preview)[kind]),
  );

  test('JPEG, RAF and GIF, whose sides end at 65,535', async () => {
    const frame = preview.indexOf(hex('ffc0'));
    const jpeg = Buffer.from(preview).fill(255, frame + 5, frame + 9);
    await expectRefused(jpeg);
    await expectRefused(rafOf(jpeg));
    await expectRefused(Buffer.from(files.gif).fill(255, 6, 10));
  });
});
