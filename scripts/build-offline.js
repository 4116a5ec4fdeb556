// Adds the service worker to a finished build, so that it starts with no server.
const fs = require('node:fs');
const path = require('node:path');

const esbuild = require('esbuild');

const {ROOT} = require('./run');

const [out, version] = process.argv.slice(2);
const files = fs
  .readdirSync(out, {recursive: true})
  .filter((name) => fs.statSync(path.join(out, name)).isFile())
  .map((name) => encodeURI(`/${name.split(path.sep).join('/')}`));

esbuild.buildSync({
  entryPoints: [path.join(ROOT, 'lib/platform/offline.worker.js')],
  outdir: out,
  minify: true,
  define: {
    FILES: JSON.stringify(['/', ...files]),
    VERSION: JSON.stringify(version),
  },
});
