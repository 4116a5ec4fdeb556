import {open} from 'react-native-quick-sqlite';

import {libraryFolder, move, remove} from './files';
import {currentGeneration, databaseName} from './generations';

function openByName(name) {
  // The library takes a location inside the app's documents folder.
  const location = `${libraryFolder.split('/').pop()}/db`;
  const database = open({name, location});
  return {
    async run(sql, params = []) {
      const {rows} = await database.executeAsync(sql, params);
      return Array.from({length: rows.length}, (_, index) => rows.item(index));
    },
    close: async () => database.close(),
  };
}

async function erase(name) {
  for (const suffix of ['-wal', '-shm', '-journal', ''])
    await remove(`db/${name}${suffix}`);
}

/**
 * Resolves to `run(sql, params)`, for one statement at a time, and `close`. The
 * other calls take the name of a database beside this one.
 */
export async function openDatabase() {
  const main = openByName(databaseName((await currentGeneration()).number));
  return {
    ...main,
    erase,
    openOther: async (name) => openByName(name),
    async copyTo(name) {
      await erase(name);
      await main.run('VACUUM INTO ?', [`${libraryFolder}/db/${name}`]);
    },
    async moveIn(path, name) {
      await erase(name);
      await move(path, `db/${name}`);
    },
    moveOut: (name, path) => move(`db/${name}`, path),
  };
}
