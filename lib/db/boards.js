import {readItems, referenceItems, writeItems} from './board-items';
import {boundsOf, packBoxes, startingSize} from './board-layout';
import {query, transaction} from './connection';
import {newId} from './ids';
import {cleanName} from './names';
import {getReferences} from './references';

const COVER_PICTURES = 4;
const FIRST_VIEWPORT = {x: 0, y: 0, zoom: 1};

// A viewport's x and y are the board point at the middle of the screen. Its
// `reveal` is a box to bring into view when the board is next opened.
async function readBoard(reader, id) {
  const [row] = await reader.query('SELECT * FROM visible_board WHERE id = ?', [
    id,
  ]);
  return row
    ? {...row, locked: Boolean(row.locked), viewport: JSON.parse(row.viewport)}
    : null;
}

const writeViewport = (tx, id, viewport) =>
  tx.exec('UPDATE board SET viewport = ? WHERE id = ?', [
    JSON.stringify(viewport),
    id,
  ]);

export const getBoard = (id) => readBoard({query}, id);

/** Last changed first, each with its `itemCount` and its `cover` references. */
export async function listBoards() {
  const rows = await query(
    `SELECT id, name, locked, updatedAt,
      (SELECT count(*) FROM canvas_item WHERE boardId = board.id) AS itemCount,
      (SELECT json_group_array(refId) FROM (
        SELECT refId FROM canvas_item
        JOIN visible_reference r ON r.id = refId AND shelf = 'library'
        WHERE boardId = board.id
        GROUP BY refId ORDER BY min(z) LIMIT ${COVER_PICTURES}
      )) AS coverIds
    FROM visible_board board ORDER BY updatedAt DESC, createdAt DESC`,
  );
  const references = await getReferences(
    rows.flatMap(({coverIds}) => JSON.parse(coverIds)),
  );
  const byId = new Map(references.map((found) => [found.id, found]));
  return rows.map(({coverIds, ...board}) => ({
    ...board,
    cover: JSON.parse(coverIds).flatMap((id) => byId.get(id) ?? []),
  }));
}

/** Resolves to the new board's id. */
export const createBoard = (typedName) =>
  transaction(['boards'], async (tx) => {
    const id = newId();
    const now = Date.now();
    await tx.exec(
      'INSERT INTO board (id, name, createdAt, updatedAt, viewport) VALUES (?, ?, ?, ?, ?)',
      [id, cleanName(typedName), now, now, JSON.stringify(FIRST_VIEWPORT)],
    );
    return id;
  });

export const renameBoard = (id, typedName) =>
  transaction(['boards'], (tx) =>
    tx.exec('UPDATE board SET name = ? WHERE id = ?', [
      cleanName(typedName),
      id,
    ]),
  );

/** Its items go with it. Their references stay in the library. */
export const deleteBoard = (id) =>
  transaction(['boards'], (tx) =>
    tx.exec('DELETE FROM board WHERE id = ?', [id]),
  );

/** No list shows a viewport, so none is told. */
export const saveViewport = (id, viewport) =>
  transaction([], (tx) => writeViewport(tx, id, viewport));

const ownAspect = ({width, height}) => (width && height ? width / height : 1);

/**
 * Packs references beside what is there, in view when the board next opens.
 * `aspectOf(reference)` gives the proportions that it is shown in.
 */
export async function addReferencesToBoard(
  boardId,
  referenceIds,
  aspectOf = ownAspect,
) {
  const references = await getReferences(referenceIds);
  if (references.length === 0) return;
  const sizes = references.map((reference) =>
    startingSize(aspectOf(reference)),
  );
  await transaction(['boards'], async (tx) => {
    const {viewport} = await readBoard(tx, boardId);
    const existing = await readItems(tx, boardId);
    const boxes = packBoxes(sizes, existing, viewport);
    const put = referenceItems(
      boxes.map((box, index) => ({...box, refId: references[index].id})),
      existing,
    );
    await writeItems(tx, boardId, {put});
    const reveal = boundsOf(boxes.concat(viewport.reveal ?? []));
    await writeViewport(tx, boardId, {...viewport, reveal});
  });
}
