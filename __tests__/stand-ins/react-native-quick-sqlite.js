// Real SQLite in memory, behind the calls and quirks of react-native-quick-sqlite.
// What runs here is logged, and run again on the phone's own SQLite.
// Any other database than the first is a file, which is not logged.
import fs from 'node:fs';
import {dirname} from 'node:path';
import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

const {capi, oo1, wasm} = global.SQLite;

export const disk = {
  database: null,
  opened: null,
  backups: [],
  /** Statements that match fail, as on a full disk. */
  failing: null,
  wipe() {
    Object.assign(disk, {database: null, backups: [], failing: null});
  },
};

function rowsOf(database, sql, params) {
  // The library prepares the first statement only.
  const statement = database.prepare(sql);
  try {
    if (params.length) statement.bind(params);
    const rows = [];
    while (statement.step()) rows.push({...statement.get({})});
    return rows;
  } finally {
    statement.finalize();
  }
}

function logged(sql, params = []) {
  try {
    const rows = rowsOf(disk.database, sql, params);
    global.sqlLog.push({sql, params, answer: rows.map((row) => ({...row}))});
    return rows;
  } catch (error) {
    global.sqlLog.push({sql, params, answer: {error: error.message}});
    throw error;
  }
}

function save(database, path) {
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.writeFileSync(path, capi.sqlite3_js_db_export(database));
}

function connectionTo(database, run) {
  function execute(sql, params) {
    if (disk.failing?.test(sql)) throw new Error('database or disk is full');
    if (sql.startsWith('VACUUM INTO')) {
      disk.backups.push(params[0]);
      save(database, params[0]);
      return [];
    }
    // The library skips an object without a word, and the later values shift.
    const bound = params.filter(
      (value) => value === null || typeof value !== 'object',
    );
    return run(sql, bound);
  }
  return {
    async executeAsync(sql, params = []) {
      const rows = execute(sql, params);
      return {rows: {length: rows.length, item: (index) => rows[index]}};
    },
    close() {},
  };
}

function openFile(path) {
  const database = new oo1.DB(':memory:');
  if (fs.existsSync(path)) {
    const bytes = fs.readFileSync(path);
    const pointer = wasm.alloc(bytes.length + 1);
    wasm.heap8u().set(bytes, pointer);
    const size = BigInt(bytes.length);
    const flags =
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    capi.sqlite3_deserialize(database, 'main', pointer, size, size, flags);
  }
  return connectionTo(database, (sql, params) => {
    const rows = rowsOf(database, sql, params);
    const changes = /^(COMMIT|DELETE)/.test(sql);
    if (changes && capi.sqlite3_get_autocommit(database)) save(database, path);
    return rows;
  });
}

export function open(options) {
  const {name, location} = options;
  if (name !== 'library.db')
    return openFile(`${DocumentDirectoryPath}/${location}/${name}`);
  disk.opened = options;
  if (!disk.database) global.sqlLog.push({opensDatabase: true});
  disk.database ??= new oo1.DB(':memory:');
  // A new connection has no temporary tables.
  disk.database
    .selectObjects('SELECT type, name FROM sqlite_temp_schema')
    .forEach(({type, name: temporary}) =>
      logged(`DROP ${type} temp.${temporary}`),
    );
  return connectionTo(disk.database, logged);
}
