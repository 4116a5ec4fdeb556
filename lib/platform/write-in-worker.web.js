const waiting = new Map();
let worker = null;
let lastId = 0;

export function startWriter() {
  if (worker) return;
  worker = new Worker('/vendor/files.worker.js', {type: 'module'});
  worker.onmessage = ({data: {id, content, error}}) => {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    if (error) reject(Object.assign(new Error(), error));
    else resolve(content);
  };
  worker.onerror = () => {
    worker.terminate();
    worker = null;
    waiting.forEach(({reject}) => reject(new Error('The file writer stopped')));
    waiting.clear();
  };
}

/** Has files.worker.js write for the page. A Blob crosses without a copy. */
export const writeInWorker = (request) =>
  new Promise((resolve, reject) => {
    startWriter();
    waiting.set(++lastId, {resolve, reject});
    worker.postMessage({id: lastId, ...request});
  });
