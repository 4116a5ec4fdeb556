import {movable} from '../arrange';
import {selectItems, withoutConnectors} from '../changes';
import {moveItems} from '../geometry';
import {encloses, itemAt} from '../hit-test';
import {frameOf} from '../items';
import {dragItems} from './drag-items';
import {reachOf} from './picking';

/** Drags the selection by anywhere in its frame, or else the item under the pointer. */
export function startMove(stage, from) {
  const point = stage.toBoard(from);
  const solid = withoutConnectors(stage.items());
  const grabbed = itemAt(solid, point, reachOf(stage));
  const selected = movable(stage);
  const holdsSelection =
    selected.includes(grabbed) ||
    (selected.length > 0 &&
      encloses(frameOf(selected), point) &&
      (!grabbed || grabbed.z < selected[0].z));
  if (!holdsSelection && !grabbed) return null;
  if (!holdsSelection) selectItems(stage, [grabbed]);
  const moved = movable(stage);
  return dragItems(stage, moved, from, (dx, dy) => moveItems(moved, dx, dy));
}
