import {boundsOf, extentOf} from '../../db';
import {centreOf, cornersOf, turn} from '../geometry';

/** A point of an item's own frame, on the board. */
export const toWorld = (item, {x, y}) =>
  turn({x: item.x + x, y: item.y + y}, centreOf(item), item.rotation);

export function toLocal(item, point) {
  const {x, y} = turn(point, centreOf(item), -item.rotation);
  return {x: x - item.x, y: y - item.y};
}

export const cornersOnBoard = (item) =>
  cornersOf(item).map((corner) => turn(corner, centreOf(item), item.rotation));

/** The frame of a selection: a lone item's turns with it, several get an upright one. */
export function frameOf(items) {
  if (items.length > 1) return {...boundsOf(items.map(extentOf)), rotation: 0};
  const [{x, y, w, h, rotation}] = items;
  return {x, y, w, h, rotation};
}
