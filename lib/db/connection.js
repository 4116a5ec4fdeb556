import {createTurns} from '../basics/turns';
import {openDatabase} from '../platform/sqlite';

let database;
const listeners = new Set();

// Neither driver orders its calls, so everything waits its turn here.
const enqueue = createTurns();

export const connect = () =>
  enqueue(async () => {
    const previous = database;
    database = null;
    await previous?.close();
    database = await openDatabase();
  });

/** Lends `job` the platform's database, for work on whole files. */
export const withDatabase = (job) => enqueue(() => job(database));

export const backUp = () =>
  withDatabase(({copyTo}) => copyTo('before-migration.db'));

/** Resolves to the statement's rows. */
export const query = (sql, params) => enqueue(() => database.run(sql, params));

/** Runs a statement that needs no transaction and changes nothing on screen. */
export async function exec(sql, params) {
  await query(sql, params);
}

/**
 * Runs `work({query, exec})` whole or not at all, then tells the listeners of
 * `topics` ('library', 'boards'). Inside `work`, use only the calls it is given:
 * the ones above would wait for it for ever.
 */
export async function transaction(topics, work) {
  const result = await enqueue(async () => {
    const {run} = database;
    await run('BEGIN');
    try {
      const value = await work({query: run, exec: run});
      await run('COMMIT');
      return value;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and says so.
      await run('ROLLBACK').catch(() => {});
      throw error;
    }
  });
  listeners.forEach((listener) => listener(topics));
  return result;
}

/** Calls `listener` after each committed change to any of `topics`. */
export function onChange(topics, listener) {
  const filtered = (changed) => {
    if (changed.some((topic) => topics.includes(topic))) listener();
  };
  listeners.add(filtered);
  return () => listeners.delete(filtered);
}
