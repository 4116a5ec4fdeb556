const {createHash} = require('node:crypto');
const {zipSync} = require('fflate');

const {card, colorError} = require('../support/pictures');
const {HOST_NAMES, setUpEngine} = require('./support/engine');

jest.setTimeout(120000);

const FORMATS = ['jpeg', 'png', 'gif', 'webp', 'avif'];
const saved = (format) => card(300, 200).toFormat(format).toBuffer();

describe.each(HOST_NAMES)('bad files in %s', (host) => {
  const engine = setUpEngine(host);
  const outcome = (bytes, name) =>
    engine.inspect(Buffer.from(bytes), name).then(
      () => 'imported',
      ({code}) => code,
    );

  test.each([
    ['empty.png', '', 'unreadable'],
    ['page.JPG', '<!doctype html><title>Not found</title>', 'unreadable'],
    ['notes.txt', 'BMW and other cars to draw', 'unsupported'],
    ['no extension', 'Some words', 'unsupported'],
    ['brushes.zip', zipSync({a: new Uint8Array(9)}), 'unsupported'],
  ])('%s is refused', async (name, bytes, code) => {
    expect(await outcome(bytes, name)).toBe(code);
  });

  test.each(FORMATS)('a %s that is cut off is unreadable', async (format) => {
    const bytes = await saved(format);
    for (const length of [30, bytes.length >> 1, bytes.length - 20]) {
      expect(await outcome(bytes.subarray(0, length))).toBe('unreadable');
    }
  });

  test.each(FORMATS)('a %s with data after its end imports', async (format) => {
    const bytes = Buffer.concat([await saved(format), Buffer.alloc(64)]);
    expect(
      await colorError((await engine.inspect(bytes)).thumbnail),
    ).toBeLessThan(5);
  });

  test('a picture past the limit is refused from its header', async () => {
    const bytes = await saved('png');
    bytes.writeUInt32BE(100000, 16);
    bytes.writeUInt32BE(100000, 20);
    await expect(engine.inspect(bytes)).rejects.toMatchObject({
      code: 'too-large',
      details: {limit: 'megapixels', max: host === 'workers' ? 250 : 110},
    });
  });

  test('a missing file fails and leaves no output', async () => {
    await expect(
      engine.call('preview', 'originals/gone.jpeg', 'cache/gone.img'),
    ).rejects.toMatchObject({code: 'unreadable'});
    expect(await engine.read('cache/gone.img')).toBeNull();
  });

  test('two copies of a file import at the same time', async () => {
    const bytes = await card(310, 200).jpeg().toBuffer();
    const copies = await Promise.all(
      [bytes, bytes].map((b) => engine.inspect(b)),
    );
    const hash = createHash('sha256').update(bytes).digest('hex');
    expect(copies.map(({contentHash}) => contentHash)).toEqual([hash, hash]);
  });
});
