// Each step makes one part of the change, and resolves to what undoes that part.
import {transaction} from './connection';
import {markKept} from './duplicates';
import {IN_LIST} from './ids';
import {reindex} from './search-index';

const TOPICS = ['library', 'boards'];

const listOf = (rows, column = 'id') =>
  JSON.stringify(rows.map((row) => row[column]));

async function inheritTags(tx, keeper, others) {
  const added = await tx.query(
    `INSERT OR IGNORE INTO reference_tag (tagId, seq)
    SELECT tagId, ? FROM reference_tag WHERE seq ${IN_LIST} RETURNING tagId`,
    [keeper.seq, listOf(others, 'seq')],
  );
  return (later) =>
    later.exec(`DELETE FROM reference_tag WHERE seq = ? AND tagId ${IN_LIST}`, [
      keeper.seq,
      listOf(added, 'tagId'),
    ]);
}

/** A value that the user has changed since is left alone by the undo. */
async function replaceValue(tx, keeper, column, value) {
  const change = (to, from) => (writer) =>
    writer.exec(
      `UPDATE reference SET ${column} = ? WHERE id = ? AND ${column} = ?`,
      [to, keeper.id, from],
    );
  await change(value, keeper[column])(tx);
  return change(keeper[column], value);
}

function inheritNotes(tx, keeper, others) {
  const notes = [keeper, ...others].map(({note}) => note.trim());
  const distinct = [...new Set(notes.filter(Boolean))];
  return replaceValue(tx, keeper, 'note', distinct.join('\n\n'));
}

function inheritFavourite(tx, keeper, others) {
  const loved = [keeper, ...others].some(({favourite}) => favourite);
  return replaceValue(tx, keeper, 'favourite', Number(loved));
}

/** What was written about a locked picture must not come out with its copy. */
function inheritSecrecy(tx, keeper, others) {
  const exposes = !keeper.guarded && others.some(({guarded}) => guarded);
  return replaceValue(tx, keeper, 'hidden', Number(keeper.hidden || exposes));
}

/** Whatever names one of the others in `column` names the keeper instead. */
const inheritLinks = (table, column) => async (tx, keeper, others) => {
  const rows = await tx.query(
    `SELECT id, ${column} AS target FROM ${table} WHERE ${column} ${IN_LIST} AND id != ?`,
    [listOf(others), keeper.id],
  );
  await tx.exec(`UPDATE ${table} SET ${column} = ? WHERE id ${IN_LIST}`, [
    keeper.id,
    listOf(rows),
  ]);
  return async (later) => {
    for (const {id, target} of rows) {
      await later.exec(
        `UPDATE ${table} SET ${column} = ?
        WHERE id = ? AND EXISTS (SELECT 1 FROM reference WHERE id = ?)`,
        [target, id, target],
      );
    }
  };
};

async function trashOthers(tx, keeper, others) {
  const setTrashedAt = (writer, time) =>
    writer.exec(`UPDATE reference SET trashedAt = ? WHERE id ${IN_LIST}`, [
      time,
      listOf(others),
    ]);
  await setTrashedAt(tx, Date.now());
  return (later) => setTrashedAt(later, null);
}

const STEPS = [
  inheritTags,
  inheritNotes,
  inheritFavourite,
  inheritSecrecy,
  inheritLinks('canvas_item', 'refId'),
  // Frames and pages that were saved from one of the others.
  inheritLinks('reference', 'parentId'),
  trashOthers,
];

const readMembers = (tx, ids) =>
  tx.query(
    `SELECT id, seq, note, favourite, hidden, seq IN guarded_reference AS guarded
    FROM visible_reference
    WHERE shelf = 'library' AND id ${IN_LIST} ORDER BY seq`,
    [JSON.stringify(ids)],
  );

/**
 * "Remove others": the keeper inherits from `removedIds`, which go to Trash.
 * `sparedIds` stay, and are not offered with it again. Resolves to the undo.
 */
export async function mergeDuplicates({keeperId, removedIds, sparedIds = []}) {
  const undoSteps = await transaction(TOPICS, async (tx) => {
    const [keeper] = await readMembers(tx, [keeperId]);
    if (!keeper) throw new Error('The keeper has left the library');
    const others = await readMembers(tx, removedIds);
    const undos = [];
    for (const step of STEPS) undos.push(await step(tx, keeper, others));
    if (sparedIds.length > 0)
      undos.push(await markKept(tx, [keeperId, ...sparedIds]));
    await reindex(tx, [keeperId]);
    return undos;
  });
  return () =>
    transaction(TOPICS, async (tx) => {
      for (const undo of undoSteps) await undo(tx);
      await reindex(tx, [keeperId]);
    });
}
