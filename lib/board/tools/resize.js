import {TARGET} from '../../ui/theme';
import {movable} from '../arrange';
import {distance} from '../geometry';
import {encloses} from '../hit-test';
import {handlesOf} from '../overlay';
import {resizeItems} from '../transforms';
import {dragItems} from './drag-items';

/** Drags the corner handle under the pointer. */
export function startResize(stage, from) {
  const items = movable(stage);
  if (items.length === 0) return null;
  const {frame, corners} = handlesOf(stage, items);
  // The middle of a small item must still move it.
  const reach = encloses(frame, from)
    ? Math.min(TARGET / 2, Math.max(frame.w, frame.h) / 3)
    : TARGET / 2;
  const gaps = corners.map((handle) => distance(handle, from));
  const nearest = Math.min(...gaps);
  if (nearest > reach) return null;
  return dragItems(stage, items, from, (dx, dy) =>
    resizeItems(items, gaps.indexOf(nearest), dx, dy),
  );
}
