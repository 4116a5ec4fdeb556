// The viewer's page as the phone runs it: from a file URL, over the bridge.
const path = require('node:path');
const {pathToFileURL} = require('node:url');

const {eventually} = require('../support/app');
const {isRed, redTexture, shapeIn} = require('../support/model-pictures');
const {mtl, obj, PYRAMIDS} = require('../support/models');
const {setUpEngine} = require('./support/engine');

jest.setTimeout(180000);

const LOOK = {ground: '#101010'};

function countDraws() {
  const {prototype} = WebGL2RenderingContext;
  const {clear} = prototype;
  window.draws = 0;
  prototype.clear = function countedClear(mask) {
    window.draws += 1;
    clear.call(this, mask);
  };
}

describe.each(['webview', 'bare webview'])('the 3D page in a %s', (host) => {
  const engine = setUpEngine(host);
  let page;
  let link;
  let taps;

  const urlOf = async (bytes) =>
    pathToFileURL(path.join(engine.libraryFolder, await engine.store(bytes)))
      .href;
  const open = async (format, bytes, sideFiles = []) =>
    link.call('open', {format, url: await urlOf(bytes), sideFiles, look: LOOK});
  const command = (name, args) => link.call('command', {name, args});
  const frames = () =>
    page.evaluate(async () => {
      for (let count = 0; count < 10; count++)
        await new Promise(requestAnimationFrame);
      return window.draws;
    });

  beforeEach(async () => {
    taps = 0;
    link = engine.createPageLink(() => ({tap: () => ++taps}));
    page = await engine.openPage(link);
    await page.setViewportSize({width: 390, height: 844});
    await page.addInitScript(countDraws);
    await page.goto(new URL('model.html', engine.page.url()).href);
  });
  afterEach(() => page.close());

  test('a model is drawn with its side files, and what it lacks is named', async () => {
    const shown = await open('obj', obj('a.mtl b.mtl'), [
      {name: 'a.mtl', url: await urlOf(mtl('-clamp on maps\\red.png'))},
      {name: 'maps\\red.png', url: await urlOf(await redTexture())},
    ]);
    expect(shown).toEqual({missingFiles: ['b.mtl']});
    expect(await isRed(await page.screenshot())).toBe(true);
  });

  test('Draco decodes', async () => {
    await open('glb', PYRAMIDS['draco.glb']);
    expect((await shapeIn(await page.screenshot(), 64)).width).toBeCloseTo(
      0.86,
      1,
    );
  });

  test('it draws only after a change, and frees its context when left', async () => {
    await open('glb', PYRAMIDS['plain.glb']);
    const atRest = await frames();
    expect(await frames()).toBe(atRest);
    await command('orbit', {x: 1, y: 0});
    expect(await frames()).toBe(atRest + 1);

    const lost = await page.evaluate(() => {
      window.dispatchEvent(new PageTransitionEvent('pagehide'));
      return document
        .querySelector('canvas')
        .getContext('webgl2')
        .isContextLost();
    });
    expect(lost).toBe(true);
  });

  test('a drag orbits and is no tap, and mirroring keeps the view', async () => {
    await open('glb', PYRAMIDS['plain.glb']);
    const home = await command('getView');
    await page.mouse.move(200, 400);
    await page.mouse.down();
    await page.mouse.move(260, 400);
    await page.mouse.up();
    const turned = await command('getView');
    expect(turned.position[0]).not.toBeCloseTo(home.position[0], 1);
    expect(taps).toBe(0);

    await page.mouse.click(200, 400);
    await eventually(() => expect(taps).toBe(1));

    const before = await shapeIn(await page.screenshot(), 40);
    await command('setLook', {...LOOK, mirror: true});
    await frames();
    expect((await shapeIn(await page.screenshot(), 40)).tipX).toBeCloseTo(
      1 - before.tipX,
      1,
    );
    expect((await command('getView')).position).toEqual(
      turned.position.map((n) => expect.closeTo(n)),
    );
  });
});
