// Writes what the browser build loads by URL: the media engine, SQLite and Skia.
const {copyFile} = require('node:fs/promises');
const path = require('node:path');

const esbuild = require('esbuild');

const {buildMedia} = require('./build-media');
const {ROOT} = require('./run');

const vendor = path.join(ROOT, 'public', 'vendor');
const WORKERS = ['files.worker.js', 'sqlite.worker.js'];
const WASM = [
  '@sqlite.org/sqlite-wasm/sqlite3.wasm',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
];

async function buildVendor() {
  await esbuild.build({
    entryPoints: WORKERS.map((file) => path.join(ROOT, 'lib/platform', file)),
    outdir: vendor,
    bundle: true,
    format: 'esm',
    minify: true,
  });
  for (const file of WASM) {
    await copyFile(
      require.resolve(file),
      path.join(vendor, path.basename(file)),
    );
  }
}

Promise.all([buildVendor(), buildMedia()]);
