// Real SQLite in memory, behind the calls and quirks of react-native-quick-sqlite.
// What runs here is logged, and run again on the phone's own SQLite.
const {oo1} = global.SQLite;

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

function rowsOf(sql, params) {
  // The library prepares the first statement only.
  const statement = disk.database.prepare(sql);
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
    const rows = rowsOf(sql, params);
    global.sqlLog.push({sql, params, answer: rows.map((row) => ({...row}))});
    return rows;
  } catch (error) {
    global.sqlLog.push({sql, params, answer: {error: error.message}});
    throw error;
  }
}

function execute(sql, params) {
  if (disk.failing?.test(sql)) throw new Error('database or disk is full');
  if (sql.startsWith('VACUUM INTO')) {
    disk.backups.push(params[0]);
    return [];
  }
  // The library skips an object without a word, and the later values shift.
  const bound = params.filter(
    (value) => value === null || typeof value !== 'object',
  );
  return logged(sql, bound);
}

export function open(options) {
  disk.opened = options;
  if (!disk.database) global.sqlLog.push({opensDatabase: true});
  disk.database ??= new oo1.DB(':memory:');
  // A new connection has no temporary tables.
  disk.database
    .selectObjects('SELECT type, name FROM sqlite_temp_schema')
    .forEach(({type, name}) => logged(`DROP ${type} temp.${name}`));
  return {
    async executeAsync(sql, params = []) {
      const rows = execute(sql, params);
      return {rows: {length: rows.length, item: (index) => rows[index]}};
    },
  };
}
