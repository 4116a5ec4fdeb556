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

export async function strayFilesAmong(paths) {
  const rows = await query(
    `SELECT path FROM stray_file WHERE path ${IN_LIST}`,
    [JSON.stringify(paths)],
  );
  return rows.map(({path}) => path);
}

/** Those of `keys` that name no reference's pictures, locked or trashed ones included. */
export async function findUnusedPictureKeys(keys) {
  const rows = await query(
    `SELECT value FROM json_each(?)
    EXCEPT SELECT contentHash FROM reference
    EXCEPT SELECT details ->> 'pictureKey' FROM reference`,
    [JSON.stringify(keys)],
  );
  return rows.map(({value}) => value);
}

/** The boards, locked ones included, on which none of these references lies. */
export async function listBoardIdsWithout(referenceIds) {
  const rows = await query(
    `SELECT id FROM board
    EXCEPT SELECT boardId FROM canvas_item WHERE refId ${IN_LIST}`,
    [JSON.stringify(referenceIds)],
  );
  return rows.map(({id}) => id);
}
