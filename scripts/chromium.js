const fs = require('node:fs');
const path = require('node:path');

const PROGRAM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

// Without these, the browser itself calls Google's hosts at every start.
const QUIET_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

// The board needs WebGL, also on a machine without a graphics card.
const SOFTWARE_WEBGL_ARG = '--enable-unsafe-swiftshader';

function installPlaces(env) {
  const windowsFolders = [
    env.PROGRAMFILES,
    env['PROGRAMFILES(X86)'],
    env.LOCALAPPDATA,
  ].filter(Boolean);
  const macFolders = ['/', env.HOME].filter(Boolean);
  return [
    ...macFolders.flatMap((folder) =>
      ['Google Chrome', 'Chromium'].map((name) =>
        path.join(folder, `Applications/${name}.app/Contents/MacOS/${name}`),
      ),
    ),
    ...windowsFolders.flatMap((folder) =>
      ['Google/Chrome', 'Chromium'].map((name) =>
        path.join(folder, name, 'Application/chrome.exe'),
      ),
    ),
    '/opt/google/chrome/chrome',
  ];
}

const isFile = (file) =>
  Boolean(fs.statSync(file, {throwIfNoEntry: false})?.isFile());

/** The path of the machine's Chrome or Chromium, or undefined without one. */
function findChromium(env = process.env) {
  if (env.CHROMIUM_PATH) {
    if (!isFile(env.CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH is not a file: ${env.CHROMIUM_PATH}`);
    }
    return env.CHROMIUM_PATH;
  }
  const folders = (env.PATH ?? '').split(path.delimiter).filter(Boolean);
  return [
    ...PROGRAM_NAMES.flatMap((name) =>
      folders.map((folder) => path.join(folder, name)),
    ),
    ...installPlaces(env),
  ].find(fs.existsSync);
}

/**
 * Launch options for playwright-core. Without an `executablePath`, it starts
 * the Chromium that its own installer fetched.
 */
function chromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [...QUIET_ARGS, SOFTWARE_WEBGL_ARG],
  };
}

module.exports = {chromiumOptions, findChromium};
