import {query, transaction} from './connection';
import {IN_LIST} from './ids';
import {sortName} from './names';
import {
  GIVEN_COLUMNS,
  hashHalves,
  ROW_AS_JSON,
  splitFacts,
  storedPathsOf,
  toReference,
} from './reference-rows';
import {reindex} from './search-index';
import {CONCEALMENT} from './visibility';

const keep = (value) => value;
const EDITABLE = {
  note: keep,
  folderId: keep,
  favourite: Number,
  hidden: Number,
  editRecipe: (recipe) => recipe && JSON.stringify(recipe),
};

// Well within SQLite's 32,766 parameters a statement.
const ROWS_A_STATEMENT = 200;

function valuesOf({folderId, parentId, palette, colorBins, ...facts}) {
  const {columns, details} = splitFacts(facts);
  return [
    ...Object.values(columns),
    ...hashHalves(facts.perceptualHash),
    sortName(facts.fileName),
    Date.now(),
    JSON.stringify(palette ?? []),
    JSON.stringify(details),
    folderId ?? null,
    parentId ?? null,
  ];
}

// Many rows a statement, since each is a round trip that a busy import delays.
async function insert(tx, references) {
  // The folder may have been deleted while its files were being read.
  const row = `(${GIVEN_COLUMNS.map(() => '?')}, ?, ?, ?, ?, ?, ?,
    (SELECT id FROM folder WHERE id = ?), (SELECT id FROM reference WHERE id = ?))`;
  await tx.exec(
    `INSERT INTO reference (${GIVEN_COLUMNS}, hashHigh, hashLow, sortName, addedAt, palette, details, folderId, parentId)
    VALUES ${references.map(() => row)}`,
    references.flatMap(valuesOf),
  );
  await tx.exec(
    `INSERT INTO index_entry (seq, colorBins)
    SELECT seq, value ->> 1 FROM json_each(?)
    CROSS JOIN reference ON reference.id = value ->> 0`,
    [
      JSON.stringify(
        references.map(({id, colorBins}) => [id, colorBins ?? []]),
      ),
    ],
  );
}

/** Adds the rows and claims their files from the stray list, all or nothing. */
export const addReferences = (references) =>
  transaction(['library'], async (tx) => {
    for (let at = 0; at < references.length; at += ROWS_A_STATEMENT)
      await insert(tx, references.slice(at, at + ROWS_A_STATEMENT));
    await reindex(
      tx,
      references.map(({id}) => id),
    );
    await tx.exec(`DELETE FROM stray_file WHERE path ${IN_LIST}`, [
      JSON.stringify(references.flatMap(storedPathsOf)),
    ]);
  });

/** The visible ones among `ids`, in that order. */
export async function getReferences(ids) {
  const [{list}] = await query(
    `SELECT json_group_array(${ROW_AS_JSON}) AS list FROM (
      SELECT r.* FROM json_each(?) wanted
      CROSS JOIN visible_reference r ON r.id = wanted.value ORDER BY wanted.key
    )`,
    [JSON.stringify(ids)],
  );
  return JSON.parse(list).map(toReference);
}

export const getReference = async (id) =>
  (await getReferences([id]))[0] ?? null;

/** The frames and pages that were saved from a reference. */
export async function listSavedFrom(parentId) {
  const rows = await query(
    `SELECT * FROM visible_reference WHERE parentId = ? AND shelf = 'library'
    ORDER BY sourceFrame, seq`,
    [parentId],
  );
  return rows.map(toReference);
}

/** Sets any of note, folderId, favourite, hidden and editRecipe. */
export const updateReferences = (ids, changes) =>
  transaction(
    'hidden' in changes ? ['library', CONCEALMENT] : ['library'],
    async (tx) => {
      const columns = Object.keys(changes);
      const values = columns.map((column) => EDITABLE[column](changes[column]));
      await tx.exec(
        `UPDATE reference SET ${columns.map((column) => `${column} = ?`)}
      WHERE id ${IN_LIST}`,
        [...values, JSON.stringify(ids)],
      );
      if ('note' in changes) await reindex(tx, ids);
    },
  );
