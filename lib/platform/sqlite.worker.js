import loadSqlite from '@sqlite.org/sqlite-wasm';

const BACKUP = '/before-migration.db';
// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 3000;

let pool;
let database;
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

const methods = {
  async open() {
    const [sqlite] = await Promise.all([
      loadSqlite({locateFile: (file) => `/vendor/${file}`}),
      claimLibrary(),
    ]);
    pool = await sqlite.installOpfsSAHPoolVfs({
      directory: 'db',
      // Without this, a failed start deletes the database.
      preserveOnInitFailure: true,
    });
    database = new pool.OpfsSAHPoolDb('/library.db');
  },
  run: (sql, params) =>
    database.selectObjects(sql, params.length ? params : undefined),
  backUp() {
    pool.unlink(BACKUP);
    methods.run('VACUUM INTO ?', [BACKUP]);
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
