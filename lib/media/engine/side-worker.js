// WebAssembly memory never shrinks, so a heavy library runs in a Worker of its
// own, which is ended once it is idle. That also lets its work be cancelled, and
// keeps it off the one thread of the phone's WebView.
import {MediaError, toMediaError, unreadable} from '../media-error';
import {readAsset} from './assets';

const IDLE_MILLISECONDS = 3000;

function post(worker, message, {signal, stillWorking}, transfer = []) {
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
    worker.onmessage = ({data: {working, value, code, details}}) => {
      if (working) stillWorking();
      else if (code) reject(new MediaError(code, details));
      else resolve(value);
    };
    worker.postMessage(message, transfer);
  }).finally(() => signal.removeEventListener('abort', cancel));
}

/**
 * Gives `(method, args, job)`, which calls what `bundles/<name>.js` serves, after
 * any calls that came before. Its `start` gets the bytes of `listAssets()`.
 */
export function createSideWorker(name, listAssets) {
  let worker = null;
  let scriptUrl;
  let idleTimer;
  let lastCall = Promise.resolve();

  function stop() {
    worker?.terminate();
    worker = null;
  }

  // From a Blob, since a page at a file URL can start no other kind of Worker.
  async function start(job) {
    scriptUrl ??= URL.createObjectURL(
      new Blob([await readAsset(`${name}.bundle.js`)], {
        type: 'text/javascript',
      }),
    );
    const args = await Promise.all((await listAssets()).map(readAsset));
    worker = new Worker(scriptUrl);
    const buffers = args.map(({buffer}) => buffer);
    await post(worker, {method: 'start', args}, job, buffers);
  }

  async function perform(message, job) {
    clearTimeout(idleTimer);
    try {
      if (!worker) {
        await start(job);
      }
      return await post(worker, message, job);
    } catch (error) {
      // A library that failed may have left its memory in any state.
      stop();
      throw error;
    } finally {
      idleTimer = setTimeout(stop, IDLE_MILLISECONDS);
    }
  }

  return function call(method, args, job) {
    const result = lastCall.then(() => perform({method, args}, job));
    // Nothing is kept of the result, which may be a whole picture.
    lastCall = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}

/** From inside the Worker: puts the job's timeout off. */
export const reportProgress = () => globalThis.postMessage({working: true});

/** The Worker's own side: answers calls to `methods`. */
export function serve(methods) {
  globalThis.onmessage = async ({data: {method, args}}) => {
    try {
      const value = await methods[method](args);
      globalThis.postMessage({value}, value?.rgba ? [value.rgba.buffer] : []);
    } catch (error) {
      const {code, details} = toMediaError(error);
      globalThis.postMessage({code, details});
    }
  };
}
