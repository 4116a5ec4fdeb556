/** Resolves to `run(sql, params)`, for one statement at a time, and `backUp`. */
export async function openDatabase() {
  const worker = new Worker('/vendor/sqlite.worker.js', {type: 'module'});
  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('SQLite did not load'));
      worker.onmessage = ({data: {result, error}}) =>
        error ? reject(Object.assign(new Error(), error)) : resolve(result);
      worker.postMessage({method, args});
    });
  try {
    await call('open');
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    run: (sql, params = []) => call('run', sql, params),
    backUp: () => call('backUp'),
  };
}
