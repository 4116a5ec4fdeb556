// The parts of a phone build that need no Xcode or Android SDK. `npm test` runs
// them, and so does `node scripts/check-phone.js`.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');
const {ROOT, run, runNode} = require('./run');
const {Skip, createTally} = require('./tally');

const PLATFORMS = ['ios', 'android'];
const OUTPUT = path.join(ROOT, 'build/phone');
const MODULES = path.join(ROOT, 'node_modules');

const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

// Native libraries that have nothing to do on the other platform.
const ONLY_ON = {'@zoontek/react-native-navigation-bar': 'android'};

const reactNative = (...args) =>
  runNode('node_modules/react-native/cli.js', args, {quiet: true});

const bundlePath = (platform) => path.join(OUTPUT, platform, 'index.bundle');

function bundle(platform) {
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave minifying to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath(platform)}`,
    `--assets-dest=${path.join(OUTPUT, platform)}`,
  );
}

function compile(platform) {
  const machine = `${process.platform}-${process.arch}`;
  if (!HERMESC[machine]) {
    throw new Skip(`React Native ships no hermesc for ${machine}`);
  }
  const source = bundlePath(platform);
  run(
    path.join(MODULES, 'hermes-compiler/hermesc', HERMESC[machine]),
    ['-emit-binary', '-O', '-w', '-out', `${source}.hbc`, source],
    {quiet: true},
  );
}

/** The dependencies that ship native code, judged by their own files. */
function nativeLibraries(platform) {
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) => (ONLY_ON[name] ?? platform) === platform)
    .filter((name) =>
      fs
        .readdirSync(path.join(MODULES, name))
        .some((file) => file === 'android' || file.endsWith('.podspec')),
    );
}

function autolink(platform) {
  const config = JSON.parse(reactNative('config', '--platform', platform));
  assert.ok(config.project[platform], `No project found in ${platform}/`);
  const unlinked = nativeLibraries(platform).filter(
    (name) => !config.dependencies[name]?.platforms[platform],
  );
  assert.ok(unlinked.length === 0, `Not linked: ${unlinked.join(', ')}`);
}

function codegen(platform) {
  const log = runNode(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ['-p', ROOT, '-t', platform, '-o', path.join(OUTPUT, platform, 'codegen')],
    {quiet: true},
  );
  const missed = nativeLibraries(platform)
    .map((name) => path.join(MODULES, name, 'package.json'))
    .map((file) => JSON.parse(fs.readFileSync(file)).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map(({name}) => name)
    .filter((name) => !log.includes(`Code for ${name} - ${platform}`));
  assert.ok(missed.length === 0, `No code generated for ${missed.join(', ')}`);
}

function checkPhone(tally) {
  fs.rmSync(OUTPUT, {recursive: true, force: true});
  for (const platform of PLATFORMS) {
    fs.mkdirSync(path.join(OUTPUT, platform), {recursive: true});
    const check = (name, action) =>
      tally.check(`${platform}: ${name}`, () => action(platform));
    if (check('Metro makes a release bundle', bundle)) {
      check('hermesc compiles the bundle', compile);
    }
    check('autolinking finds every native library', autolink);
    check('codegen runs', codegen);
  }
}

if (require.main === module) {
  const tally = createTally();
  checkPhone(tally);
  process.exitCode = tally.finish();
}

module.exports = {checkPhone};
