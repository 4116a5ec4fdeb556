import {open} from 'react-native-quick-sqlite';

import {libraryFolder, remove} from './files';

const BACKUP = 'db/before-migration.db';

/** Resolves to `run(sql, params)`, for one statement at a time, and `backUp`. */
export async function openDatabase() {
  // The library takes a location inside the app's documents folder.
  const location = `${libraryFolder.split('/').pop()}/db`;
  const database = open({name: 'library.db', location});
  const run = async (sql, params = []) => {
    const {rows} = await database.executeAsync(sql, params);
    return Array.from({length: rows.length}, (_, index) => rows.item(index));
  };
  return {
    run,
    async backUp() {
      await remove(BACKUP);
      await run('VACUUM INTO ?', [`${libraryFolder}/${BACKUP}`]);
    },
  };
}
