import {query, transaction} from './connection';
import {IN_LIST, newId} from './ids';
import {LibraryError} from './library-error';
import {cleanName, foldName, sortName} from './names';
import {indexAlso, reindex} from './search-index';

/** Each tag with its count, but for those that only hidden references have. */
export const listTags = () =>
  query(
    `SELECT tag.id, tag.name, uses - ifnull(outside, 0) AS count
    FROM tag LEFT JOIN (
      SELECT tagId, count(*) AS outside FROM reference_tag
      WHERE seq IN outside_library GROUP BY +tagId
    ) ON tagId = tag.id
    WHERE outside IS NULL OR outside < uses OR EXISTS (
      SELECT 1 FROM reference_tag link CROSS JOIN visible_reference USING (seq)
      WHERE link.tagId = tag.id AND shelf = 'trash'
    )
    ORDER BY tag.sortName`,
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

async function findTag(tx, name) {
  const rows = await tx.query('SELECT id FROM tag WHERE foldedName = ?', [
    foldName(name),
  ]);
  return rows[0]?.id;
}

async function findOrCreate(tx, typedName) {
  const name = cleanName(typedName);
  await tx.exec(
    'INSERT OR IGNORE INTO tag (id, name, foldedName, sortName) VALUES (?, ?, ?, ?)',
    [newId(), name, foldName(name), sortName(name)],
  );
  return findTag(tx, name);
}

/** Resolves to the id of the tag with this name, made if there is none. */
export const createTag = (typedName) =>
  transaction(['library'], (tx) => findOrCreate(tx, typedName));

/** Tags the references, with a new tag when none has this name. */
export const addTag = (ids, typedName) =>
  transaction(['library'], async (tx) => {
    const tagId = await findOrCreate(tx, typedName);
    const [{name, seqs}] = await tx.query(
      `SELECT name, (
        SELECT json_group_array(seq) FROM reference r WHERE r.id ${IN_LIST}
        AND NOT EXISTS (SELECT 1 FROM reference_tag WHERE tagId = tag.id AND seq = r.seq)
      ) AS seqs FROM tag WHERE id = ?`,
      [JSON.stringify(ids), tagId],
    );
    await tx.exec(
      `INSERT INTO reference_tag (tagId, seq)
      SELECT ?, value FROM json_each(?) ORDER BY value`,
      [tagId, seqs],
    );
    await indexAlso(tx, JSON.parse(seqs), name);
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

/** Runs a change to a tag, then reindexes everything that had it. */
const changeTag = (id, change) =>
  transaction(['library'], async (tx) => {
    const tagged = await tx.query(
      'SELECT id FROM reference_tag JOIN reference USING (seq) WHERE tagId = ?',
      [id],
    );
    await change(tx);
    await reindex(
      tx,
      tagged.map((row) => row.id),
    );
  });

export const renameTag = (id, typedName) =>
  changeTag(id, async (tx) => {
    const name = cleanName(typedName);
    if (((await findTag(tx, name)) ?? id) !== id)
      throw new LibraryError('name-taken');
    await tx.exec(
      'UPDATE tag SET name = ?, foldedName = ?, sortName = ? WHERE id = ?',
      [name, foldName(name), sortName(name), id],
    );
  });

export const deleteTag = (id) =>
  changeTag(id, (tx) => tx.exec('DELETE FROM tag WHERE id = ?', [id]));
