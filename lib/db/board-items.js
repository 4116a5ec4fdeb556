import {query, transaction} from './connection';
import {IN_LIST, newId} from './ids';
import {getReferences} from './references';

const COLUMNS = [
  'id',
  'type',
  'x',
  'y',
  'w',
  'h',
  'rotation',
  'z',
  'groupId',
  'refId',
  'text',
  'colors',
  'shape',
  'fromId',
  'toId',
  'points',
  'strokeColor',
  'strokeWidth',
];
const LISTS = ['colors', 'points'];
// SQLite's JSON would round these.
const FRACTIONS = ['x', 'y', 'w', 'h', 'rotation', 'strokeWidth'];
// The rest are read as one JSON text, which either driver hands over far faster.
const OTHERS = COLUMNS.filter((column) => !FRACTIONS.includes(column));

/** An item has only the fields that its type uses. */
function toItem(row) {
  const item = {};
  const put = (column, value) => {
    if (value !== null)
      item[column] = LISTS.includes(column) ? JSON.parse(value) : value;
  };
  FRACTIONS.forEach((column) => put(column, row[column]));
  JSON.parse(row.others).forEach((value, at) => put(OTHERS[at], value));
  return item;
}

/** New items for these `{refId, x, y, w, h}`, in front of the `existing` ones. */
export const referenceItems = (placements, existing) =>
  placements.map((placement, index) => ({
    id: newId(),
    type: 'reference',
    rotation: 0,
    z: (existing.at(-1)?.z ?? 0) + 1 + index,
    ...placement,
  }));

export async function readItems(reader, boardId) {
  const rows = await reader.query(
    `SELECT ${FRACTIONS}, json_array(${OTHERS}) AS others FROM canvas_item
    WHERE boardId = (SELECT id FROM visible_board WHERE id = ?) ORDER BY z`,
    [boardId],
  );
  return rows.map(toItem);
}

export async function writeItems(tx, boardId, {put = [], remove = []}) {
  // The + keeps SQLite off the board's index, through which it would visit every item.
  await tx.exec(
    `DELETE FROM canvas_item WHERE +boardId = ? AND id ${IN_LIST}`,
    [boardId, JSON.stringify(remove)],
  );
  await tx.exec(
    `INSERT OR REPLACE INTO canvas_item (boardId, ${COLUMNS})
    SELECT ?, ${COLUMNS.map((column) => `json_extract(value, '$.${column}')`)}
    FROM json_each(?)`,
    [boardId, JSON.stringify(put)],
  );
  await tx.exec('UPDATE board SET updatedAt = ? WHERE id = ?', [
    Date.now(),
    boardId,
  ]);
}

/** A board's items, back to front. */
export const listBoardItems = (boardId) => readItems({query}, boardId);

/** Writes the items in `put` and deletes the ids in `remove`, all or nothing. */
export const saveBoardItems = (boardId, changes) =>
  transaction(['boards'], (tx) => writeItems(tx, boardId, changes));

/** Maps each id to its reference, or to null when a board shows it as missing. */
export async function getPlacedReferences(ids) {
  const placed = new Map(ids.map((id) => [id, null]));
  for (const reference of await getReferences(ids)) {
    if (reference.shelf === 'library') placed.set(reference.id, reference);
  }
  return placed;
}
