import {query, transaction} from './connection';
import {IN_LIST, newId} from './ids';
import {cleanName, foldName, sortName} from './names';
import {reindex} from './search-index';

/** The tags of the references in the library, each with its count. */
export const listTags = () =>
  query(
    `SELECT tag.id, tag.name, count(*) AS count FROM tag
    JOIN reference_tag ON tagId = tag.id
    JOIN visible_reference r USING (seq) WHERE shelf = 'library'
    GROUP BY tag.id ORDER BY tag.sortName`,
  );

/** The tags that every one of these references has. */
export const listSharedTags = (ids) =>
  query(
    `SELECT tag.id, tag.name FROM visible_reference r
    JOIN reference_tag USING (seq) JOIN tag ON tag.id = tagId
    WHERE r.id ${IN_LIST}
    GROUP BY tag.id HAVING count(*) = ? ORDER BY tag.sortName`,
    [JSON.stringify(ids), ids.length],
  );

/** Tags the references, with a new tag when none has this name. */
export const addTag = (ids, typedName) =>
  transaction(['library'], async (tx) => {
    const name = cleanName(typedName);
    await tx.exec(
      'INSERT OR IGNORE INTO tag (id, name, foldedName, sortName) VALUES (?, ?, ?, ?)',
      [newId(), name, foldName(name), sortName(name)],
    );
    await tx.exec(
      `INSERT OR IGNORE INTO reference_tag (tagId, seq)
      SELECT tag.id, seq FROM tag, reference
      WHERE foldedName = ? AND reference.id ${IN_LIST}`,
      [foldName(name), JSON.stringify(ids)],
    );
    await reindex(tx, ids);
  });

export const removeTag = (ids, tagId) =>
  transaction(['library'], async (tx) => {
    await tx.exec(
      `DELETE FROM reference_tag WHERE tagId = ?
      AND seq IN (SELECT seq FROM reference WHERE id ${IN_LIST})`,
      [tagId, JSON.stringify(ids)],
    );
    await reindex(tx, ids);
  });
