// Writes __tests__/fixtures/library-v<format version>.zip, by running the app's
// own import, database and export code in Chromium. See docs/backups.md.
const path = require('node:path');
const esbuild = require('esbuild');
const {chromium} = require('playwright-core');
const sharp = require('sharp');

const {chromiumOptions} = require('./chromium');
const {ROOT, runNode} = require('./run');
const {serve} = require('./server');

const COLOURS = {
  'hand.png': '#c0392b',
  'été 手.png': '#2471a3',
  'tree.png': '#1e8449',
  'secret.png': '#222222',
};

async function picture([name, background], index) {
  const disc = `<svg width="96" height="64"><circle cx="${20 + 18 * index}" cy="24" r="14" fill="white"/></svg>`;
  const bytes = await sharp({
    create: {width: 96, height: 64, channels: 3, background},
  })
    .composite([{input: Buffer.from(disc)}])
    .png()
    .toBuffer();
  return {name, bytes: [...bytes]};
}

async function bundle() {
  const {outputFiles} = await esbuild.build({
    entryPoints: [path.join(__dirname, 'fixture/fill-library.js')],
    bundle: true,
    write: false,
    globalName: 'fixture',
    jsx: 'automatic',
    loader: {'.js': 'jsx'},
    alias: {'react-native': 'react-native-web'},
    resolveExtensions: ['.web.js', '.js', '.mjs', '.json'],
    footer: {js: 'window.fixture = fixture'},
  });
  return outputFiles[0].text;
}

async function makeFixture() {
  runNode('scripts/build-assets.js');
  const server = await serve({dir: path.join(ROOT, 'public'), port: 0});
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    const url = `http://localhost:${server.address().port}/`;
    await page.route(url, (route) => route.fulfill({contentType: 'text/html'}));
    await page.goto(url);
    await page.evaluate(await bundle());
    const pictures = await Promise.all(Object.entries(COLOURS).map(picture));
    const [download, version] = await Promise.all([
      page.waitForEvent('download', {timeout: 0}),
      page.evaluate(
        (files) => globalThis.fixture.fillAndExport(files),
        pictures,
      ),
    ]);
    const file = `__tests__/fixtures/library-v${version}.zip`;
    await download.saveAs(path.join(ROOT, file));
    console.log(`Wrote ${file}`);
  } finally {
    await browser.close();
    server.close();
  }
}

makeFixture();
