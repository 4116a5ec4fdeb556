// WebAssembly memory never shrinks, so ImageMagick runs in a Worker of its own,
// which is ended once it is idle. That also lets a decode be cancelled, and
// keeps it off the one thread of the phone's WebView.
import {MediaError, unreadable} from '../../media-error';
import {readAsset} from '../assets';

const IDLE_MILLISECONDS = 3000;

let worker = null;
let scriptUrl;
let idleTimer;
let lastCall = Promise.resolve();

function stop() {
  worker?.terminate();
  worker = null;
}

function post(message, signal, transfer = []) {
  let cancel;
  return new Promise((resolve, reject) => {
    cancel = () => reject(new MediaError('cancelled'));
    if (signal.aborted) {
      cancel();
      return;
    }
    signal.addEventListener('abort', cancel);
    worker.onerror = (event) => {
      // Or it would reach the host, which takes it for the engine's own crash.
      event.preventDefault();
      reject(unreadable(event.message));
    };
    worker.onmessage = ({data: {value, code, details}}) =>
      code ? reject(new MediaError(code, details)) : resolve(value);
    worker.postMessage(message, transfer);
  }).finally(() => signal.removeEventListener('abort', cancel));
}

// From a Blob, since a page at a file URL can start no other kind of Worker.
async function start(signal) {
  scriptUrl ??= URL.createObjectURL(
    new Blob([await readAsset('magick.bundle.js')], {type: 'text/javascript'}),
  );
  const wasm = await readAsset('magick.wasm');
  worker = new Worker(scriptUrl);
  await post({method: 'start', args: wasm}, signal, [wasm.buffer]);
}

async function perform(message, signal) {
  clearTimeout(idleTimer);
  try {
    if (!worker) {
      await start(signal);
    }
    return await post(message, signal);
  } catch (error) {
    // A decoder that failed may have left its memory in any state.
    stop();
    throw error;
  } finally {
    idleTimer = setTimeout(stop, IDLE_MILLISECONDS);
  }
}

/** Calls a function of read.js, after any calls that came before. */
export function callMagick(method, args, {signal}) {
  const call = () => perform({method, args}, signal);
  const result = lastCall.then(call);
  // Nothing is kept of the result, which may be a whole picture.
  lastCall = result.then(
    () => {},
    () => {},
  );
  return result;
}
