import {query, transaction} from './connection';
import {getScopeName} from './views';
import {CONCEALMENT} from './visibility';

// Only what is visible can be changed, so a lock is never removed while locked.
const setLocked = (table) => (id, locked) =>
  transaction(['library', 'boards', CONCEALMENT], (tx) =>
    tx.exec(
      `UPDATE ${table} SET locked = ? WHERE id IN (SELECT id FROM visible_${table} WHERE id = ?)`,
      [Number(locked), id],
    ),
  );

export const setFolderLocked = setLocked('folder');
export const setBoardLocked = setLocked('board');

/** How many more references the lock would hide if this board were locked. */
export async function countHiddenByLocking(boardId) {
  const [{count}] = await query(
    `WITH RECURSIVE placed (id) AS (
      SELECT refId FROM canvas_item
      WHERE boardId IN (SELECT id FROM visible_board WHERE id = ?)
      UNION
      SELECT reference.id FROM placed JOIN reference ON parentId = placed.id
    )
    SELECT count(*) AS count FROM reference
    WHERE id IN placed AND trashedAt IS NULL AND seq NOT IN guarded_reference`,
    [boardId],
  );
  return count;
}

/** Whether a scope can be opened in a locked library. */
export const opensWhileLocked = async (scope) =>
  typeof scope.id === 'string'
    ? (await getScopeName(scope)) !== null
    : scope.kind !== 'hidden';
