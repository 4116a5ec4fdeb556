// Whole databases, on their way out of the library or into it. These see every
// reference: hidden, locked or in Trash too.
import {withDatabase} from './connection';
import {isDamage, LibraryError} from './library-error';
import {MIGRATIONS} from './migrations';
import {storedPathsOf} from './reference-rows';

export const FORMAT_VERSION = MIGRATIONS.length;
const SCRATCH = 'scratch.db';
const PAGE = 2000;

const damaged = () => new LibraryError('damaged-library');

function explain(error) {
  throw isDamage(error) ? damaged() : error;
}

async function withOther(database, name, use) {
  const other = await database.openOther(name);
  return use(other.run).finally(other.close);
}

export async function checkIntegrity(run) {
  const [{integrity_check: verdict}] = await run('PRAGMA integrity_check(1)');
  if (verdict !== 'ok') throw damaged();
}

export async function listColumns(run) {
  const rows = await run(
    `SELECT t.name || '.' || c.name AS name
    FROM sqlite_schema t, pragma_table_info(t.name) c
    WHERE t.type = 'table' ORDER BY 1`,
  );
  return rows.map(({name}) => name);
}

/** The number of `references`, and their `files`. A side file has no known hash. */
export async function listContents(run) {
  const contents = {references: 0, files: []};
  let rows = [];
  do {
    rows = await run(
      `SELECT seq, storage, uri, fileName, bytes, contentHash,
        details ->> 'sideFiles' AS sideFiles
      FROM reference WHERE seq > ? ORDER BY seq LIMIT ?`,
      [rows.at(-1)?.seq ?? 0, PAGE],
    );
    contents.references += rows.length;
    for (const row of rows) {
      const {uri, fileName, bytes, contentHash: hash} = row;
      const sideFiles = JSON.parse(row.sideFiles) ?? [];
      for (const path of storedPathsOf({...row, sideFiles}))
        contents.files.push({
          path,
          fileName,
          ...(path === uri && {bytes, hash}),
        });
    }
  } while (rows.length === PAGE);
  return contents;
}

async function upgrade(run, version) {
  await run('BEGIN');
  for (const statement of MIGRATIONS.slice(version).flat())
    await run(statement);
  await run(`PRAGMA user_version = ${FORMAT_VERSION}`);
  await run('COMMIT');
}

export const eraseDatabase = (name) => withDatabase(({erase}) => erase(name));

export const eraseScratchDatabase = () => eraseDatabase(SCRATCH);

/** Writes a checked copy of the database to `path`, and resolves to its contents. */
export const snapshotForExport = (path) =>
  withDatabase(async (database) => {
    await database.copyTo(SCRATCH);
    const contents = await withOther(database, SCRATCH, async (run) => {
      await checkIntegrity(run);
      return listContents(run);
    });
    await database.moveOut(SCRATCH, path);
    return contents;
  })
    .catch(explain)
    .finally(eraseScratchDatabase);

async function expectedColumns(database) {
  await database.erase(SCRATCH);
  return withOther(database, SCRATCH, async (run) => {
    await upgrade(run, 0);
    return listColumns(run);
  }).finally(() => database.erase(SCRATCH));
}

/**
 * Makes the file at `path` the database `name`, checks it, brings it up to date
 * and resolves to its contents. The open database is not read, and may be damaged.
 */
export const adoptSnapshot = (path, name) =>
  withDatabase(async (database) => {
    const expected = await expectedColumns(database);
    await database.moveIn(path, name);
    return withOther(database, name, async (run) => {
      await run('PRAGMA temp_store = MEMORY');
      await run('PRAGMA foreign_keys = ON');
      const [{user_version: version}] = await run('PRAGMA user_version');
      if (version > FORMAT_VERSION) throw new LibraryError('newer-library');
      if (version < 1) throw damaged();
      await checkIntegrity(run);
      await upgrade(run, version);
      const columns = new Set(await listColumns(run));
      if (!expected.every((column) => columns.has(column))) throw damaged();
      // Whatever this lists would be deleted at the next start.
      await run('DELETE FROM stray_file');
      return listContents(run);
    });
  }).catch(explain);
