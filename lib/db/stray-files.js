// A path is listed before its file is written, and leaves the list with the
// row that owns it. What is still listed after a crash can be deleted.
import {exec, query} from './connection';
import {IN_LIST} from './ids';

export const expectFiles = (paths) =>
  exec('INSERT OR IGNORE INTO stray_file SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);

export const listStrayFiles = async () =>
  (await query('SELECT path FROM stray_file')).map(({path}) => path);

export const forgetStrayFiles = (paths) =>
  exec(`DELETE FROM stray_file WHERE path ${IN_LIST}`, [JSON.stringify(paths)]);
