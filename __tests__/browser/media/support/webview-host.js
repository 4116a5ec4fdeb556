const fs = require('node:fs');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const vm = require('node:vm');
const esbuild = require('esbuild');

const STAND_INS = path.join(__dirname, '../../../stand-ins');

const APP_SIDE = `
  export {ImageDecoder} from './media/image-decoder';
  export {pageLink} from './media/host';
  export {createPageLink} from './media/webview/page-link';
  export {libraryFolder} from './platform/files';
  export {device} from '@dr.pogodin/react-native-fs';`;

/** The phone's side of the bridge, on the stand-ins for its native modules. */
async function loadAppSide(os) {
  const {outputFiles} = await esbuild.build({
    stdin: {contents: APP_SIDE, resolveDir: `${__dirname}/../../../../lib`},
    bundle: true,
    platform: 'node',
    write: false,
    external: ['react-native'],
    alias: {
      '@dr.pogodin/react-native-fs': `${STAND_INS}/react-native-fs.js`,
      '@react-native-documents/picker': `${STAND_INS}/picker.js`,
      'react-native-file-access': `${STAND_INS}/react-native-file-access.js`,
    },
  });
  const app = {};
  const cleanUps = [];
  const load = (name) =>
    name === 'react-native' ? {Platform: {OS: os}} : jest.requireActual(name);
  vm.compileFunction(outputFiles[0].text, ['module', 'require', 'afterAll'])(
    app,
    load,
    (cleanUp) => cleanUps.push(cleanUp),
  );
  return {...app.exports, close: () => cleanUps.forEach((run) => run())};
}

function removeNewerFeatures() {
  ['ImageDecoder', 'VideoDecoder', 'VideoFrame', 'OffscreenCanvas'].forEach(
    (name) => delete window[name],
  );
  // Nor does it decode AVIF or JPEG XL.
  const {createImageBitmap} = window;
  window.createImageBitmap = async (from, ...options) => {
    const start = from instanceof Blob && (await from.slice(0, 12).bytes());
    if (start && /^\xff\n|ftyp|JXL /.test(String.fromCharCode(...start))) {
      throw new DOMException('No decoder', 'InvalidStateError');
    }
    return createImageBitmap(from, ...options);
  };
  const {toBlob} = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toBlob = function toJpegOrPng(done, type, q) {
    toBlob.call(this, done, type === 'image/jpeg' ? type : 'image/png', q);
  };
}

/** A blank page that talks to `link` as a WebView's would. */
async function openLinkedPage(browser, link, {os, bare}) {
  const page = await browser.newPage();
  const post = (text) =>
    page
      .evaluate(
        ([data, target]) => {
          window[target].dispatchEvent(new MessageEvent('message', {data}));
        },
        [text, os === 'android' ? 'document' : 'window'],
      )
      // As on a phone, a message to a page that has gone is lost.
      .catch(() => {});
  await page.exposeFunction('postToApp', (text) => {
    link.receive(text, post);
  });
  await page.addInitScript(() => {
    window.ReactNativeWebView = {postMessage: window.postToApp};
  });
  if (bare) {
    await page.addInitScript(removeNewerFeatures);
  }
  return page;
}

/** The phone's host: the engine's page from a file URL, and the app in Node. */
async function startWebViewHost({browser, folder}, phone) {
  const app = await loadAppSide(phone.os);
  const openPage = (link) => openLinkedPage(browser, link, phone);
  const page = await openPage(app.pageLink);
  const url = pathToFileURL(path.join(folder, 'media/engine.html')).href;
  await page.goto(url);
  app.pageLink.subscribe(() => page.goto(url));

  const absolute = (stored) => path.join(app.libraryFolder, stored);
  return {
    ...app,
    page,
    openPage,
    call: (method, ...args) => app.ImageDecoder[method](...args),
    async write(stored, bytes) {
      fs.mkdirSync(path.dirname(absolute(stored)), {recursive: true});
      fs.writeFileSync(absolute(stored), bytes);
    },
    read: async (stored) =>
      fs.existsSync(absolute(stored))
        ? fs.readFileSync(absolute(stored))
        : null,
  };
}

module.exports = {startWebViewHost};
