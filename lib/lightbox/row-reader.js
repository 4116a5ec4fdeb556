import {getReferences} from '../db';

/**
 * Makes a reader from ids to a map of their rows. It keeps an unchanged row's
 * object, so that its picture is not drawn again.
 */
export function createRowReader() {
  let known = new Map();
  return async (ids) => {
    const rows = await getReferences(ids);
    // Null stands for a row that is gone, or locked away.
    const next = new Map(ids.map((id) => [id, null]));
    rows.forEach((row) => {
      const old = known.get(row.id);
      next.set(row.id, JSON.stringify(old) === JSON.stringify(row) ? old : row);
    });
    known = next;
    return next;
  };
}
