// Builds the media engine into public/media, which the browser build serves and
// both phone builds bundle. See docs/media-engine.md.
const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const {ROOT} = require('./run');

const PAGES = path.join(ROOT, 'lib/media/pages');
const BUNDLES = path.join(ROOT, 'lib/media/engine/bundles');

// Classic scripts, since a WebView loads no modules from file URLs.
const OPTIONS = {
  bundle: true,
  format: 'iife',
  minify: true,
  target: ['chrome100', 'safari15'],
  resolveExtensions: ['.web.js', '.js', '.mjs', '.json'],
  define: {'import.meta.url': 'globalThis.location.href'},
  // Libraries reach for these only when they run in Node.
  external: [
    'node:*',
    'crypto',
    'fs',
    'module',
    'path',
    'url',
    'worker_threads',
  ],
  logLevel: 'error',
};

const filesIn = (folder, suffix) =>
  fs
    .readdirSync(folder)
    .filter((name) => name.endsWith(suffix))
    .map((name) => path.join(folder, name));

function buildBundle(file, outDir) {
  const name = path.basename(file, '.js');
  return esbuild.build({
    ...OPTIONS,
    entryPoints: [file],
    outfile: path.join(outDir, `${name}.bundle.js`),
    globalName: `mediaBundles[${JSON.stringify(name)}]`,
  });
}

/** A list maps each asset's name to a file or folder in node_modules. */
function copyAssets(list, outDir) {
  Object.entries(JSON.parse(fs.readFileSync(list))).forEach(([name, from]) =>
    fs.cpSync(path.join(ROOT, 'node_modules', from), path.join(outDir, name), {
      recursive: true,
    }),
  );
}

/** iOS copies the build next to the library whenever this id changes. */
function writeBuildId(outDir) {
  const hash = createHash('sha256');
  fs.readdirSync(outDir, {recursive: true})
    .sort()
    .filter((name) => fs.statSync(path.join(outDir, name)).isFile())
    .forEach((name) =>
      hash.update(name).update(fs.readFileSync(path.join(outDir, name))),
    );
  fs.writeFileSync(path.join(outDir, 'build-id.txt'), hash.digest('hex'));
}

async function buildMedia({outDir = path.join(ROOT, 'public/media')} = {}) {
  fs.rmSync(outDir, {recursive: true, force: true});
  await Promise.all([
    esbuild.build({
      ...OPTIONS,
      entryPoints: filesIn(PAGES, '.js'),
      outdir: outDir,
    }),
    ...filesIn(BUNDLES, '.js').map((file) => buildBundle(file, outDir)),
  ]);
  filesIn(PAGES, '.html').forEach((page) =>
    fs.copyFileSync(page, path.join(outDir, path.basename(page))),
  );
  filesIn(BUNDLES, '.assets.json').forEach((list) => copyAssets(list, outDir));
  writeBuildId(outDir);
}

module.exports = {buildMedia};

if (require.main === module) {
  buildMedia();
}
