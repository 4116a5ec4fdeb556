// Makes the picture files that sharp cannot: JPEG 2000, JPEG XL and camera RAW.
const fs = require('node:fs');
const magick = require('@imagemagick/magick-wasm');

const WASM = require.resolve('@imagemagick/magick-wasm/magick.wasm');
let started;

/** A picture saved again by ImageMagick, after `change(image)`. */
async function savedAs(format, bytes, change = () => {}) {
  started ??= magick.initializeImageMagick(fs.readFileSync(WASM));
  await started;
  return magick.ImageMagick.read(new Uint8Array(bytes), (image) => {
    change(image);
    return image.write(format, (saved) => Buffer.from(saved));
  });
}

const join = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
const shorts = (...values) => Buffer.from(new Uint16Array(values).buffer);
const longs = (...values) => Buffer.from(new Uint32Array(values).buffer);

function box(type, ...parts) {
  const body = join(type, ...parts);
  return join(longs(body.length + 4).reverse(), body);
}

// A tag's value is a number, a text, or `{type, count, bytes}`.
function fieldOf(value) {
  if (typeof value === 'string') {
    return {type: 2, count: value.length + 1, bytes: join(value, '\0')};
  }
  return value.bytes ? value : {type: 4, count: 1, bytes: longs(value)};
}

/** A TIFF whose `data` starts at byte 16, with its one directory at the end. */
function tiffOf(tags, data = '', signature = 'II*\0', mark = '') {
  const fields = Object.entries(tags).map(([tag, value]) => ({
    tag,
    ...fieldOf(value),
  }));
  const values = [];
  let at = 16 + data.length;
  const entries = fields.map(({tag, type, count, bytes}) => {
    const head = join(shorts(tag, type), longs(count));
    if (bytes.length <= 4) return Buffer.concat([head, bytes], 12);
    values.push(bytes);
    at += bytes.length;
    return join(head, longs(at - bytes.length));
  });
  return join(
    ...[signature, longs(at), mark.padEnd(8, '\0'), data, ...values],
    ...[shorts(entries.length), ...entries, longs(0)],
  );
}

/** A DNG with no preview, whose sensor saw `colorAt(x, y)` in shares of 1. */
function sensorDng(width, height, colorAt, tags = {}) {
  const samples = new Uint16Array(width * height).map((_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    return 65535 * colorAt(x, y)[(x % 2) + (y % 2)];
  });
  const data = Buffer.from(samples.buffer);
  return tiffOf(
    {
      ...{254: 0, 256: width, 257: height, 258: 16, 259: 1, 262: 32803},
      ...{271: 'Test', 272: 'Camera', 273: 16, 277: 1, 278: height},
      279: data.length,
      33421: {type: 3, count: 2, bytes: shorts(2, 2)},
      33422: {type: 1, count: 4, bytes: Buffer.from([0, 1, 1, 2])},
      50706: {type: 1, count: 4, bytes: Buffer.from([1, 4, 0, 0])},
      ...tags,
    },
    data,
  );
}

function crwHeap(data, type) {
  const record = join(shorts(1, type), longs(data.length, 0));
  return join(data, record, longs(data.length));
}

const DEGREES = {1: 0, 6: 90, 3: 180, 8: 270};

/** Each maker's container around `previews`, by format. `side` is the sensor's. */
function rawFiles(previews, {orientation = 1, side = 6000} = {}) {
  const tags = {256: side, 257: side, 274: orientation};
  const tiffBy = (make, more) =>
    tiffOf({...tags, 262: 32803, 271: make, ...more}, previews);
  const info = longs(side, side, 0, DEGREES[orientation]);
  return {
    nef: tiffBy('NIKON CORPORATION'),
    arw: tiffBy('SONY'),
    pef: tiffBy('RICOH IMAGING COMPANY, LTD.'),
    srw: tiffBy('SAMSUNG'),
    dng: tiffBy('Apple', {50706: 0x0401}),
    cr2: tiffOf({...tags, 271: 'Canon', 273: 16}, previews, 'II*\0', 'CR\x02'),
    orf: tiffOf(tags, previews, 'IIRO'),
    rw2: tiffOf(tags, previews, 'IIU\0'),
    cr3: join(
      box('ftyp', 'crx ', longs(0), 'isom'),
      box('moov', box('uuid', Buffer.alloc(16), box('CMT1', tiffOf(tags)))),
      box('mdat', previews),
    ),
    crw: join(
      ...['II', longs(14 + previews.length), 'HEAPCCDR', previews],
      crwHeap(crwHeap(info, 0x1810), 0x300a),
    ),
  };
}

const rafOf = (preview) =>
  join('FUJIFILMCCD-RAW '.padEnd(148, '\0'), preview, Buffer.alloc(64));

module.exports = {box, join, rafOf, rawFiles, savedAs, sensorDng, tiffOf};
