import {boundsOf} from '../../db';
import {TARGET} from '../../ui/theme';
import {boxOnScreen} from '../camera';
import {contains, cornersOf, distance, resizeItems} from '../geometry';
import {selectedItems} from '../open-board';
import {dragItems} from './drag-items';

/** Drags the corner handle under the pointer. */
export function startResize(stage, from) {
  const items = selectedItems(stage.board());
  if (items.length === 0) return null;
  const frame = boxOnScreen(stage.camera, stage.size, boundsOf(items));
  // The middle of a small item must still move it.
  const reach = contains(frame, from)
    ? Math.min(TARGET / 2, frame.w / 3, frame.h / 3)
    : TARGET / 2;
  const gaps = cornersOf(frame).map((handle) => distance(handle, from));
  const nearest = Math.min(...gaps);
  if (nearest > reach) return null;
  return dragItems(stage, items, from, (dx, dy) =>
    resizeItems(items, gaps.indexOf(nearest), dx, dy),
  );
}
