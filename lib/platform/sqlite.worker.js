import loadSqlite from '@sqlite.org/sqlite-wasm';

import {readBytes, remove, writeBytes} from './files.web';

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 3000;

const databases = new Map();
let pool;
let storageError;

// SQLite calls a full quota an "I/O error". The true cause only reaches its log.
globalThis.sqlite3ApiConfig = {
  error(...parts) {
    storageError ??= parts.find((part) => part?.name === 'QuotaExceededError');
    // eslint-disable-next-line no-console -- as SQLite does by default
    console.error(...parts);
  },
};

/** Only one tab can hold the files. The lock lasts as long as this worker. */
function claimLibrary() {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_WAIT_MS);
    const hold = () =>
      new Promise(() => {
        resolve();
      });
    navigator.locks
      .request('library', {signal}, hold)
      .catch(() => reject(new DOMException('Open elsewhere', 'LibraryInUse')));
  });
}

// The pool has a fixed number of files, and a database may need its journal too.
const makeRoom = () => pool.reserveMinimumCapacity(pool.getFileCount() + 2);

const methods = {
  async claim() {
    const [sqlite] = await Promise.all([
      loadSqlite({locateFile: (file) => `/vendor/${file}`}),
      claimLibrary(),
    ]);
    pool = await sqlite.installOpfsSAHPoolVfs({
      directory: 'db',
      // Without this, a failed start deletes the database.
      preserveOnInitFailure: true,
    });
  },
  release() {
    [...databases.keys()].forEach(methods.close);
    pool.pauseVfs();
  },
  async open(name) {
    await makeRoom();
    databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  },
  close(name) {
    databases.get(name).close();
    databases.delete(name);
  },
  run: (name, sql, params) =>
    databases.get(name).selectObjects(sql, params.length ? params : undefined),
  erase(name) {
    for (const suffix of ['-wal', '-journal', ''])
      pool.unlink(`/${name}${suffix}`);
  },
  async copy(from, to) {
    methods.erase(to);
    await makeRoom();
    methods.run(from, 'VACUUM INTO ?', [`/${to}`]);
  },
  async moveIn(path, name) {
    methods.erase(name);
    await makeRoom();
    await pool.importDb(`/${name}`, await readBytes(path));
    await remove(path);
  },
  async moveOut(name, path) {
    await writeBytes(path, pool.exportFile(`/${name}`));
    methods.erase(name);
  },
};

globalThis.onmessage = async ({data: {method, args}}) => {
  storageError = undefined;
  try {
    postMessage({result: await methods[method](...args)});
  } catch (error) {
    const {name, message} = storageError ?? error;
    postMessage({error: {name, message}});
  }
};
