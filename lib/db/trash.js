import {query, transaction} from './connection';
import {IN_LIST} from './ids';
import {storedPathsOf, toReference} from './reference-rows';

const setTrashedAt = (ids, time) =>
  transaction(['library'], (tx) =>
    tx.exec(`UPDATE reference SET trashedAt = ? WHERE id ${IN_LIST}`, [
      time,
      JSON.stringify(ids),
    ]),
  );

export const trashReferences = (ids) => setTrashedAt(ids, Date.now());
export const restoreReferences = (ids) => setTrashedAt(ids, null);

export const TRASH_DAYS = 30;

/** The ids that have been in Trash too long. The purge sees locked ones too. */
export async function listExpiredTrash(now = Date.now()) {
  const rows = await query('SELECT id FROM reference WHERE trashedAt <= ?', [
    now - TRASH_DAYS * 24 * 60 * 60 * 1000,
  ]);
  return rows.map(({id}) => id);
}

/**
 * Deletes the rows of those that are in Trash, and lists their files as strays.
 * Resolves to the references that are gone.
 */
export const deleteTrashed = (ids) =>
  transaction(['library'], async (tx) => {
    // Frames that were behind the lock through their source stay behind it.
    await tx.exec(
      `UPDATE reference SET hidden = 1 WHERE parentId IN (
        SELECT id FROM reference
        WHERE trashedAt IS NOT NULL AND id ${IN_LIST} AND +seq IN guarded_reference
      )`,
      [JSON.stringify(ids)],
    );
    // A tag with no references is shown to anyone, so theirs go with the last of them.
    const [{guardedTags}] = await tx.query(
      `SELECT json_group_array(DISTINCT tagId) AS guardedTags
       FROM reference JOIN reference_tag USING (seq)
       WHERE trashedAt IS NOT NULL AND id ${IN_LIST} AND +seq IN guarded_reference`,
      [JSON.stringify(ids)],
    );
    const rows = await tx.query(
      `DELETE FROM reference WHERE trashedAt IS NOT NULL AND id ${IN_LIST} RETURNING *`,
      [JSON.stringify(ids)],
    );
    await tx.exec(
      `DELETE FROM tag WHERE uses = 0 AND id ${IN_LIST}
       AND NOT EXISTS (SELECT 1 FROM smart_folder WHERE instr(rules, tag.id))`,
      [guardedTags],
    );
    const references = rows.map(toReference);
    await tx.exec(
      'INSERT OR IGNORE INTO stray_file SELECT value FROM json_each(?)',
      [JSON.stringify(references.flatMap(storedPathsOf))],
    );
    return references;
  });
