import {currentGeneration, databaseName} from './generations';

/**
 * Resolves to `run(sql, params)`, for one statement at a time, and `close`. The
 * other calls take the name of a database beside this one.
 */
export async function openDatabase() {
  const worker = new Worker('/vendor/sqlite.worker.js', {type: 'module'});
  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('SQLite did not load'));
      worker.onmessage = ({data: {result, error}}) =>
        error ? reject(Object.assign(new Error(), error)) : resolve(result);
      worker.postMessage({method, args});
    });

  async function openByName(name) {
    await call('open', name);
    return {
      run: (sql, params = []) => call('run', name, sql, params),
      close: () => call('close', name),
    };
  }

  try {
    // First, since the tab that holds the library may be restoring it.
    await call('claim');
    const main = databaseName((await currentGeneration()).number);
    return {
      run: (await openByName(main)).run,
      close: () => call('release').finally(() => worker.terminate()),
      erase: (name) => call('erase', name),
      openOther: openByName,
      copyTo: (name) => call('copy', main, name),
      moveIn: (path, name) => call('moveIn', path, name),
      moveOut: (name, path) => call('moveOut', name, path),
    };
  } catch (error) {
    worker.terminate();
    throw error;
  }
}
