import {connect, exec} from './connection';
import {isDamage, LibraryError} from './library-error';
import {migrate} from './migrate';
import {MIGRATIONS} from './migrations';
import {installVisibilityRule} from './visibility';

const PRAGMAS = [
  // The browser's file system can keep a write-ahead log only in this mode.
  'locking_mode = EXCLUSIVE',
  'journal_mode = WAL',
  'synchronous = NORMAL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  // In KiB. Holds the indexes that browsing 100,000 references goes through.
  'cache_size = -32768',
];

function explain(error) {
  if (error.name === 'LibraryInUse') return new LibraryError('library-in-use');
  if (isDamage(error)) {
    return new LibraryError('damaged-library');
  }
  return error;
}

/** Opens the database. When it cannot, the stored files stay as they are. */
export async function openLibrary() {
  try {
    await connect();
    for (const pragma of PRAGMAS) await exec(`PRAGMA ${pragma}`);
    await migrate(MIGRATIONS);
    await installVisibilityRule();
  } catch (error) {
    throw explain(error);
  }
}
