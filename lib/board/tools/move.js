import {select} from '../edits';
import {itemAt, moveItems} from '../geometry';
import {selectedItems} from '../open-board';
import {dragItems} from './drag-items';

/** Drags the item under the pointer, with the rest of its selection. */
export function startMove(stage, from) {
  const {selection} = stage.board();
  const grabbed = itemAt(stage.items(), stage.toBoard(from));
  if (!grabbed) return null;
  if (!selection.includes(grabbed.id)) stage.dispatch(select([grabbed.id]));
  const moved = selectedItems(stage.board());
  return dragItems(stage, moved, from, (dx, dy) => moveItems(moved, dx, dy));
}
