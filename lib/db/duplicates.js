import {query, transaction} from './connection';
import {IN_LIST, newId} from './ids';
import {toReference} from './reference-rows';

const listOfLists = (from) => `(
  SELECT json_group_array(json(seqs))
  FROM (SELECT json_group_array(seq) AS seqs ${from})
)`;

// Two videos or PDFs can share a first picture, so only their bytes count.
// The same model file with other textures is another model.
const IDENTICAL = `FROM visible_reference
  WHERE shelf = 'library' AND (kind != 'image' OR hashHigh IS NULL)
  AND seq IN (
    SELECT value FROM (
      SELECT json_group_array(seq) AS seqs FROM reference
      WHERE kind != 'image' OR hashHigh IS NULL
      GROUP BY contentHash HAVING count(*) > 1
    ), json_each(seqs)
  )
  GROUP BY contentHash, iif(kind = 'model3d', details ->> 'pictureKey', NULL)
  HAVING count(*) > 1`;

/**
 * What groups are made from, each as JSON text: the images' `seqs` with the
 * `highs` and `lows` of their hashes, other files that are `identical`, and the
 * sets that were `kept`.
 */
export async function readDuplicateFacts() {
  const [facts] = await query(
    `SELECT json_group_array(seq) AS seqs,
      json_group_array(hashHigh) AS highs, json_group_array(hashLow) AS lows,
      ${listOfLists(IDENTICAL)} AS identical,
      ${listOfLists('FROM kept_duplicate WHERE seq NOT IN concealed_reference GROUP BY setId')} AS kept
    FROM visible_reference
    WHERE hashHigh >= 0 AND kind = 'image' AND shelf = 'library'`,
  );
  return facts;
}

/** The members of a group that are still in the library, with `folderName`. */
export async function getDuplicates(seqs) {
  const rows = await query(
    `SELECT r.*, folder.name AS folderName FROM visible_reference r
    LEFT JOIN visible_folder folder ON folder.id = r.folderId
    WHERE shelf = 'library' AND r.seq ${IN_LIST} ORDER BY r.seq`,
    [JSON.stringify(seqs)],
  );
  return rows.map(toReference);
}

/** Stops these being offered as a group. Resolves to the step that undoes it. */
export async function markKept(tx, ids) {
  const setId = newId();
  await tx.exec(
    `INSERT INTO kept_duplicate (seq, setId) SELECT seq, ? FROM reference WHERE id ${IN_LIST}`,
    [setId, JSON.stringify(ids)],
  );
  return (later) =>
    later.exec('DELETE FROM kept_duplicate WHERE setId = ?', [setId]);
}

/** "Keep all". Resolves to its undo. */
export async function keepDuplicates(ids) {
  const undo = await transaction(['duplicates'], (tx) => markKept(tx, ids));
  return () => transaction(['duplicates'], undo);
}
