// A flush blocks its Worker until the disk answers. The others go on meanwhile.
const WRITERS = 3;

let lastId = 0;

/** One files.worker.js, which starts with its first job and again after a failure. */
function createWriter() {
  const waiting = new Map();
  let worker = null;

  function start() {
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
      waiting.forEach(({reject}) =>
        reject(new Error('The file writer stopped')),
      );
      waiting.clear();
    };
  }

  const write = (request) =>
    new Promise((resolve, reject) => {
      start();
      waiting.set(++lastId, {resolve, reject});
      worker.postMessage({id: lastId, ...request});
    });

  return {start, write, load: () => waiting.size};
}

const writers = Array.from({length: WRITERS}, createWriter);

export const startWriters = () => writers.forEach(({start}) => start());

/** Has a Worker write for the page. A Blob crosses without a copy. */
export const writeInWorker = (request) =>
  writers
    .reduce((best, other) => (other.load() < best.load() ? other : best))
    .write(request);
