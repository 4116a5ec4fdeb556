const {createHash} = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {eventually, launchApp} = require('../support/app');
const {
  dragOver,
  file,
  picture,
  shownIn,
  skippedFiles,
} = require('../support/imports');
const {isRed, redTexture, shapeIn} = require('../support/model-pictures');
const {
  CORNERS,
  gltf,
  modelShown,
  mtl,
  obj,
  PYRAMIDS,
} = require('../support/models');
const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../support/samples');
const {removeStored, storedHashes} = require('../support/storage');

jest.setTimeout(300000);

let app;
const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const expectTiles = (names) =>
  eventually(async () =>
    expect((await app.tileNames()).sort()).toEqual([...names].sort()),
  );

beforeEach(async () => {
  app = await launchApp();
});

afterEach(async () => {
  await app.close();
  if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
});

test('dropped models take their side files, share a texture, and leave other pictures', async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'models-'));
  const red = await redTexture();
  const files = {
    'bust.obj': obj('My Bust.MTL'),
    'my bust.mtl': mtl('-s 1 1 1 C:\\Users\\me\\Maps\\RED PAINT.png'),
    'hand.gltf': gltf({bin: 'h%C3%A4nd.bin', texture: 'maps/red%20paint.png'}),
    'händ.bin': CORNERS,
    'maps/red paint.png': red,
    'maps/sketch.jpg': (await picture('sketch.jpg')).buffer,
  };
  fs.mkdirSync(path.join(folder, 'maps'));
  Object.entries(files).forEach(([name, bytes]) =>
    fs.writeFileSync(path.join(folder, name), bytes),
  );
  await (
    await dragOver(app, [folder])
  )();
  await app.button('Done').waitFor({timeout: 100000});
  fs.rmSync(folder, {recursive: true});
  expect(await skippedFiles(app)).toEqual([]);

  // Thumbnails are made again from what was stored.
  await removeStored(app, 'cache');
  await app.restart();
  await expectTiles(['bust.obj', 'hand.gltf', 'sketch.jpg']);
  expect(await storedHashes(app)).toEqual(
    [...Object.values(files), red].map(hashOf).sort(),
  );
  expect(await isRed(await shownIn(app.tile('bust.obj')))).toBe(true);
  expect(await isRed(await shownIn(app.tile('hand.gltf')))).toBe(true);
});

test('a missing texture is forgiven, a missing buffer is named, and a cut file is unreadable', async () => {
  await app.chooseFiles([
    file('bare.obj', obj('bare.mtl')),
    file('bare.mtl', mtl('gone.png')),
    file('lone.gltf', gltf({bin: 'data/my%20scene.bin'})),
    file('cut.glb', PYRAMIDS['plain.glb'].subarray(0, -20)),
    file('cut.stl', PYRAMIDS['binary.stl'].subarray(0, -20)),
  ]);
  await app.button('Done').waitFor({timeout: 100000});
  expect(await skippedFiles(app)).toEqual([
    [
      'lone.gltf',
      'Needs my scene.bin. Import the model and that file together.',
    ],
    ['cut.glb', "Couldn't read file"],
    ['cut.stl', "Couldn't read file"],
  ]);
  await app.button('Done').click();
  expect(await storedHashes(app)).toHaveLength(2);
  await app.tile('bare.obj').click();
  await app.page.getByText('Imported without gone.png').waitFor();
});

describeSamples('the sample models', () => {
  test('each is one reference, kept byte for byte, and opens', async () => {
    const samples = samplesWhere(({kind}) => kind === 'model3d');
    const all = samples.flatMap((model) => [model, ...(model.sideFiles ?? [])]);
    const nameOf = (sample) => path.basename(sample.file);
    await app.importFiles(
      all.map((sample) => file(nameOf(sample), readSample(sample.file))),
    );
    await expectTiles(samples.map(nameOf));
    expect(await storedHashes(app)).toEqual(
      all.map(({sha256}) => sha256).sort(),
    );

    for (const sample of samples) {
      await app.tile(nameOf(sample)).click();
      await modelShown(app);
      const clip = {x: 0, y: 180, width: 1180, height: 440};
      expect(
        (await shapeIn(await app.page.screenshot({clip}), 64)).area,
      ).toBeGreaterThan(0.005);
      await app.button('Info').click();
      await app.page
        .getByText(new RegExp(`^${sample.format.toUpperCase()}\\b`))
        .last()
        .waitFor();
      await app.button('Close').click();
    }
  });
});
