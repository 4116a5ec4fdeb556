import {query, transaction} from './connection';
import {IN_LIST, newId} from './ids';
import {LibraryError} from './library-error';
import {cleanName, foldName, sortName} from './names';
import {reindex} from './search-index';

/** Each tag with its count, but for those that only hidden references have. */
export const listTags = () =>
  query(
    `SELECT tag.id, tag.name, count(*) FILTER (WHERE shelf = 'library') AS count
    FROM tag LEFT JOIN reference_tag link ON tagId = tag.id
    LEFT JOIN visible_reference r ON r.seq = link.seq
    GROUP BY tag.id
    HAVING count(link.seq) = 0 OR count(*) FILTER (WHERE shelf != 'hidden') > 0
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
    await tx.exec(
      `INSERT OR IGNORE INTO reference_tag (tagId, seq)
      SELECT ?, seq FROM reference WHERE id ${IN_LIST}`,
      [await findOrCreate(tx, typedName), JSON.stringify(ids)],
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
