const sharp = require('sharp');

const {bitsApart, colorError} = require('../support/pictures');
const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../support/samples');
const {HOST_NAMES, setUpEngine} = require('./support/engine');

jest.setTimeout(180000);

const images = samplesWhere(({file}) =>
  /^(images|raw)\/(?!.*-stub)/.test(file),
);
const photos = samplesWhere(({file}) => file.startsWith('photos/'));

// Big files go to the host with the least help from its web engine. The Workers
// get them through the app, in import/samples.test.js.
const isQuick = ({width, height}) => !(width * height > 1e6);
const CMYK_JXL = 'images/cmyk-layers.jxl';
const IMAGES = {
  workers: images.filter(isQuick),
  webview: images.filter(isQuick),
  'bare webview': images.filter(({file}) => file !== CMYK_JXL),
};

describeSamples.each(HOST_NAMES)('samples in %s', (host) => {
  const engine = setUpEngine(host);

  test.each(IMAGES[host])('$file matches the manifest', async (sample) => {
    const found = await engine.inspect(readSample(sample.file));
    expect(found).toMatchObject({
      kind: 'image',
      format: sample.format,
      bytes: sample.bytes,
      contentHash: sample.sha256,
      width: sample.width,
      height: sample.height,
      animated: sample.frames > 1,
    });
    expect(await colorError(found.thumbnail, sample.quadrants)).toBeLessThan(8);
    const preview =
      (await engine.read(`cache/previews/${found.contentHash}.img`)) ??
      (await engine.output('preview', [found.path]));
    expect(await colorError(preview, sample.quadrants)).toBeLessThan(8);
  });

  test('a CMYK JPEG XL is refused where its black ink would be lost', async () => {
    const outcome = await engine.inspect(readSample(CMYK_JXL)).then(
      ({format}) => format,
      ({code}) => code,
    );
    expect(outcome).toBe(host === 'bare webview' ? 'unsupported' : 'jxl');
  });

  test('a photo groups with its small copy, and with no other photo', async () => {
    const hashes = [];
    const distances = [];
    const copyHashes = [];
    for (const {file, width, height, sha256, quadrants} of photos) {
      const bytes = readSample(file);
      const smaller = await sharp(bytes)
        .rotate()
        .resize(Math.round(width / 2))
        .jpeg({quality: 60})
        .toBuffer();
      const [found, copy] = await Promise.all(
        [bytes, smaller].map((picture) => engine.inspect(picture)),
      );
      expect(found).toMatchObject({width, height, contentHash: sha256});
      expect(await colorError(found.thumbnail, quadrants)).toBeLessThan(8);
      distances.push(bitsApart(found.perceptualHash, copy.perceptualHash));
      hashes.push(found.perceptualHash);
      copyHashes.push(copy.perceptualHash);
    }
    const betweenPhotos = hashes.flatMap((hash, i) =>
      hashes.slice(0, i).map((other) => bitsApart(hash, other)),
    );
    expect(Math.max(...distances)).toBeLessThanOrEqual(5);
    expect(Math.min(...betweenPhotos)).toBeGreaterThan(5);

    const all = [...hashes, ...copyHashes];
    const column = (read) => JSON.stringify(all.map(read));
    const groups = await engine.call('groupDuplicates', {
      seqs: column((_, at) => at),
      highs: column((hash) => parseInt(hash.slice(0, 8), 16)),
      lows: column((hash) => parseInt(hash.slice(8), 16)),
      identical: '[]',
      kept: '[]',
    });
    expect(groups.reverse()).toEqual(
      hashes.map((_, at) => [at, at + hashes.length]),
    );
  });
});
