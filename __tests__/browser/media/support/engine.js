// Runs the real ImageDecoder against the real engine in Chromium, without the
// app. See "Testing" in docs/media-engine.md.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {chromium} = require('playwright-core');

const {buildMedia} = require('../../../../scripts/build-media');
const {chromiumOptions} = require('../../../../scripts/chromium');
const {startWebViewHost} = require('./webview-host');
const {startWorkerHost} = require('./worker-host');

const HOSTS = {
  workers: startWorkerHost,
  webview: (setup) => startWebViewHost(setup, {os: 'android'}),
  // An older iPhone: no WebCodecs, no OffscreenCanvas, and PNG in place of WebP.
  'bare webview': (setup) => startWebViewHost(setup, {os: 'ios', bare: true}),
};

async function start(hostName, folder) {
  await buildMedia({
    outDir: path.join(folder, 'media'),
  });
  const {executablePath, args} = chromiumOptions();
  const fileAccess = hostName !== 'workers';
  const browser = await chromium.launch({
    executablePath,
    args: fileAccess ? [...args, '--allow-file-access-from-files'] : args,
  });
  return {browser, host: await HOSTS[hostName]({browser, folder})};
}

/** Call inside `describe`. The engine is ready when the tests run. */
function setUpEngine(hostName) {
  let folder;
  let running;
  let count = 0;

  const engine = {
    /** Stores bytes in the library, and gives their path. */
    async store(bytes) {
      const stored = `originals/${++count}`;
      await engine.write(stored, bytes);
      return stored;
    },

    /** Imports bytes: what `inspect` found, with `path` and `thumbnail`. */
    async inspect(bytes, name = 'file') {
      const stored = await engine.store(bytes);
      const found = await engine.call('inspect', stored, {name});
      const thumbnail = await engine.read(
        `cache/thumbnails/${found.contentHash}.img`,
      );
      return {...found, path: stored, thumbnail};
    },

    /** Calls a method with `args`, an output path and `options`: the output. */
    async output(method, args, options = {}) {
      const outPath = `cache/out/${++count}.img`;
      await engine.call(method, ...args, outPath, options);
      return engine.read(outPath);
    },
  };

  beforeAll(async () => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'media-engine-'));
    running = await start(hostName, folder);
    Object.assign(engine, running.host);
  }, 120000);

  afterAll(async () => {
    await running?.browser.close();
    running?.host.close?.();
    fs.rmSync(folder, {recursive: true, force: true});
  }, 60000);

  return engine;
}

module.exports = {HOST_NAMES: Object.keys(HOSTS), setUpEngine};
