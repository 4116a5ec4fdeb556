const sharp = require('sharp');

const {isRed, redTexture, shapeIn} = require('../support/model-pictures');
const {CORNERS, flatModel, gltf, PYRAMIDS} = require('../support/models');
const {HOST_NAMES, setUpEngine} = require('./support/engine');

jest.setTimeout(180000);

const firstPart = (name, share) => {
  const bytes = Buffer.from(PYRAMIDS[name]);
  return bytes.subarray(0, Math.floor(bytes.length * share));
};

describe.each(HOST_NAMES)('models in %s', (host) => {
  const engine = setUpEngine(host);

  async function inspectWith(model, files) {
    const sideFiles = [];
    for (const [name, bytes] of Object.entries(files)) {
      sideFiles.push({name, uri: await engine.store(bytes)});
    }
    const found = await engine.call('inspect', await engine.store(model), {
      sideFiles,
    });
    return engine.read(`cache/thumbnails/${found.pictureKey}.img`);
  }

  test("a model's colours leave out the ground that it is drawn on", async () => {
    const found = await engine.inspect(flatModel('white.glb', 1).buffer);
    expect(found.colorBins[63]).toBeGreaterThan(990);
    expect(found.palette).toHaveLength(1);
    expect(found.hasAlpha).toBe(false);
  });

  test.each(Object.keys(PYRAMIDS))(
    '%s is known by its bytes, and is drawn upright, lit and framed',
    async (name) => {
      const found = await engine.inspect(Buffer.from(PYRAMIDS[name]));
      expect(found).toMatchObject({
        kind: 'model3d',
        format: name.split('.')[1],
        width: null,
      });
      expect(await sharp(found.thumbnail).metadata()).toMatchObject({
        width: 512,
        height: 512,
      });

      const shape = await shapeIn(found.thumbnail, 90);
      expect(Math.max(shape.width, shape.height)).toBeGreaterThan(0.8);
      expect(Math.max(shape.width, shape.height)).toBeLessThan(0.9);
      expect(shape.middle.x).toBeCloseTo(0.5, 1);
      expect(shape.middle.y).toBeCloseTo(0.5, 1);
      // Upright, a pyramid has its tip over its middle and its weight low.
      expect(Math.abs(shape.tipX - 0.5)).toBeLessThan(0.08);
      expect(shape.weightY).toBeGreaterThan(0.53);
    },
  );

  test.each([
    ['plain.glb', 0.9],
    ['binary.stl', 0.9],
    ['binary.stl', 0.1],
    ['text.stl', 0.5],
    ['old.3ds', 0.9],
    ['print.3mf', 0.5],
    ['embedded.gltf', 0.5],
    ['z-up.dae', 0.5],
    ['mesh.ply', 0.9],
    ['cloud.ply', 0.5],
  ])('%s cut to %d of its length is unreadable', async (name, share) => {
    await expect(
      engine.inspect(firstPart(name, share), name),
    ).rejects.toMatchObject({code: 'unreadable'});
  });

  test.each(['obj', 'stl', 'glb', 'fbx'])(
    'a web page saved as .%s is unreadable',
    async (extension) => {
      const page = Buffer.from('<!doctype html><p>Not found</p>'.repeat(9));
      await expect(
        engine.inspect(page, `a.${extension}`),
      ).rejects.toMatchObject({code: 'unreadable'});
    },
  );

  test('a model has one thumbnail with its texture, and another without', async () => {
    const model = Buffer.from(gltf({bin: 'a.bin', texture: 'red%20paint.png'}));
    const bare = await inspectWith(model, {'a.bin': CORNERS});
    const painted = await inspectWith(model, {
      'a.bin': CORNERS,
      'red%20paint.png': await redTexture(),
    });
    expect((await shapeIn(bare, 90)).height).toBeGreaterThan(0.7);
    expect(await isRed(bare)).toBe(false);
    expect(await isRed(painted)).toBe(true);
  });

  test('a model loads no address that it names', async () => {
    const requests = [];
    const record = (request) => requests.push(request.url());
    engine.page.on('request', record);
    await engine.write('originals/private.png', await redTexture());
    const addresses = [
      new URL('private.png', engine.page.url()).href,
      `${engine.libraryFolder ?? ''}/originals/private.png`,
      'private.png',
    ];
    for (const texture of addresses) {
      const model = Buffer.from(gltf({bin: 'a.bin', texture}));
      expect(await isRed(await inspectWith(model, {'a.bin': CORNERS}))).toBe(
        false,
      );
      await expect(
        engine.inspect(Buffer.from(gltf({bin: texture}))),
      ).rejects.toMatchObject({
        code: 'side-file-missing',
        details: {name: texture},
      });
    }
    engine.page.off('request', record);
    expect(requests.filter((url) => url.includes('private'))).toEqual([]);
  });
});
