const waiting = new Map();
let worker = null;
let lastId = 0;

function start() {
  worker = new Worker('/vendor/files.worker.js', {type: 'module'});
  worker.onmessage = ({data: {id, error}}) => {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    if (error) reject(Object.assign(new Error(), error));
    else resolve();
  };
  worker.onerror = () => {
    worker.terminate();
    worker = null;
    waiting.forEach(({reject}) => reject(new Error('The file writer stopped')));
    waiting.clear();
  };
}

/** Has files.worker.js write for the page. A Blob crosses without a copy. */
export const writeInWorker = (path, blob) =>
  new Promise((resolve, reject) => {
    if (!worker) start();
    waiting.set(++lastId, {resolve, reject});
    worker.postMessage({id: lastId, path, blob});
  });
