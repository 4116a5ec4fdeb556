import {backUp, query, transaction} from './connection';
import {LibraryError} from './library-error';

/** Brings the database up to date, a whole migration at a time. */
export async function migrate(migrations) {
  const [{user_version: stored}] = await query('PRAGMA user_version');
  if (stored > migrations.length) throw new LibraryError('newer-library');
  if (stored > 0 && stored < migrations.length) await backUp();
  for (let version = stored; version < migrations.length; version++) {
    await transaction([], async (tx) => {
      for (const statement of migrations[version]) await tx.exec(statement);
      await tx.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
