// `npm run build`: writes the browser app to out/.
const fs = require('node:fs');
const path = require('node:path');
const {installPackages} = require('./install-packages');
const {ROOT, runMain, runNode} = require('./run');
const {sourceHash} = require('./source-hash');

const OUT = path.join(ROOT, 'out');
const STAMP = path.join(OUT, '.source-hash');

function build() {
  // Taken first, so that a file saved during the build counts as a change.
  const hash = sourceHash(ROOT);
  fs.rmSync(STAMP, {force: true});
  runNode('scripts/build-assets.js');
  runNode('node_modules/next/dist/bin/next', ['build', '--webpack'], {
    env: {NEXT_TELEMETRY_DISABLED: '1', NODE_ENV: 'production'},
  });
  runNode('scripts/build-offline.js', [OUT, hash]);
  fs.writeFileSync(STAMP, hash);
}

/** Builds unless out/ was made from the present sources. */
function buildIfChanged() {
  const built = fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8');
  if (built !== sourceHash(ROOT)) {
    console.log('Building the app…');
    build();
  }
}

if (require.main === module) {
  runMain(() => {
    installPackages();
    build();
  });
}

module.exports = {buildIfChanged};
