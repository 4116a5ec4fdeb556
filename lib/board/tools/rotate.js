import {TARGET} from '../../ui/theme';
import {movable} from '../arrange';
import {centreOf, distance} from '../geometry';
import {frameOf} from '../items';
import {handlesOf} from '../overlay';
import {rotateItems} from '../transforms';
import {dragItems} from './drag-items';

const SHIFT_STEP = 15;
const UPRIGHT_PULL = 3;

const nearest = (angle, step) => Math.round(angle / step) * step;

function snap(angle, shift) {
  if (shift) return nearest(angle, SHIFT_STEP);
  const square = nearest(angle, 90);
  return Math.abs(angle - square) < UPRIGHT_PULL ? square : angle;
}

/** Drags the handle above the selection, which turns it about its middle. */
export function startRotate(stage, from, shift) {
  const items = movable(stage);
  if (items.length === 0) return null;
  if (distance(handlesOf(stage, items).turn, from) > TARGET / 2) return null;
  const frame = frameOf(items);
  const pivot = centreOf(frame);
  const start = stage.toBoard(from);
  const bearing = (dx, dy) =>
    (Math.atan2(start.y + dy - pivot.y, start.x + dx - pivot.x) * 180) /
    Math.PI;
  return dragItems(stage, items, from, (dx, dy) => {
    const angle = frame.rotation + bearing(dx, dy) - bearing(0, 0);
    return rotateItems(items, snap(angle, shift) - frame.rotation);
  });
}
