// tesseract.js, in a Worker of its own: see side-worker.js. Its `createWorker`
// loads by URL, which a WebView cannot, so its handlers are given the bytes.
import {gunzipSync} from 'fflate';
import plainCore from 'tesseract.js-core/tesseract-core-lstm';
import simdCore from 'tesseract.js-core/tesseract-core-simd-lstm';
import OEM from 'tesseract.js/src/constants/OEM';
import PSM from 'tesseract.js/src/constants/PSM';
import {dispatchHandlers, setAdapter} from 'tesseract.js/src/worker-script';
import {simd} from 'wasm-feature-detect';

import {reportProgress, serve} from '../side-worker';

// Progress comes after every word, and on the phone each report crosses the bridge.
const REPORT_MS = 5000;
let reportedAt = 0;

function progress() {
  if (performance.now() - reportedAt < REPORT_MS) return;
  reportedAt = performance.now();
  reportProgress();
}

const perform = (action, payload) =>
  new Promise((resolve, reject) => {
    dispatchHandlers({action, payload}, ({status, data}) =>
      ({resolve, reject, progress})[status](data),
    );
  });

async function start([wasmBinary, data]) {
  const core = (await simd()) ? simdCore : plainCore;
  // Its remarks, such as on a picture's resolution, would show as errors.
  const printErr = () => {};
  setAdapter({
    getCore: () => (options) => core({...options, wasmBinary, printErr}),
    gunzip: gunzipSync,
  });
  await perform('load', {options: {lstmOnly: true}});
  await perform('loadLanguage', {
    langs: [{code: 'eng', data}],
    options: {cacheMethod: 'none'},
  });
  await perform('initialize', {langs: 'eng', oem: OEM.LSTM_ONLY});
}

/** Each word of a grey picture, with a confidence from 0 to 100. */
async function recognize({width, height, levels}) {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const image = new Uint8Array(header.length + levels.length);
  image.set(header);
  image.set(levels, header.length);
  const {blocks} = await perform('recognize', {
    image,
    options: {tessedit_pageseg_mode: PSM.SPARSE_TEXT},
    output: {text: false, blocks: true},
  });
  return (blocks ?? [])
    .flatMap(({paragraphs}) => paragraphs)
    .flatMap(({lines}) => lines)
    .flatMap(({words}) => words)
    .map(({text, confidence}) => ({text, confidence}));
}

serve({start, recognize});
