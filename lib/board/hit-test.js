// What lies under a point, a box or the eraser. All in board units.
import {overlaps} from '../db';
import {boxBetween, contains, distance, grow} from './geometry';
import {cornersOnBoard, extentOf, localPoints, toLocal, toWorld} from './items';

const ELLIPSE_SIDES = 48;

const isFilled = ({type}) => ['reference', 'note', 'palette'].includes(type);

/** The board points that an item's line or edge runs through. */
function outlineOf(item) {
  if (item.points)
    return localPoints(item).map((point) => toWorld(item, point));
  if (item.shape !== 'ellipse') {
    const corners = cornersOnBoard(item);
    return [...corners, corners[0]];
  }
  return Array.from({length: ELLIPSE_SIDES + 1}, (_, side) => {
    const angle = (2 * Math.PI * side) / ELLIPSE_SIDES;
    const x = (item.w * (1 + Math.cos(angle))) / 2;
    return toWorld(item, {x, y: (item.h * (1 + Math.sin(angle))) / 2});
  });
}

const someSpan = (points, test) =>
  points.some((point, index) => test(points[Math.max(0, index - 1)], point));

function gapToSpan(point, a, b) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along =
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx ** 2 + dy ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return distance(point, {x: a.x + dx * share, y: a.y + dy * share});
}

const sideOf = (a, b, point) =>
  Math.sign((b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x));

const spansCross = (a, b, c, d) =>
  sideOf(a, b, c) * sideOf(a, b, d) < 0 &&
  sideOf(c, d, a) * sideOf(c, d, b) < 0;

/** Whether the way from `a` to `b` comes within `reach` of an item's line. */
export function passesNear(item, a, b, reach) {
  if (!overlaps(extentOf(item), grow(boxBetween(a, b), reach))) return false;
  const limit = reach + item.strokeWidth / 2;
  return someSpan(
    outlineOf(item),
    (c, d) =>
      spansCross(a, b, c, d) ||
      Math.min(gapToSpan(a, c, d), gapToSpan(b, c, d), gapToSpan(d, a, b)) <=
        limit,
  );
}

export const encloses = (box, point) =>
  contains({x: 0, y: 0, w: box.w, h: box.h}, toLocal(box, point));

/** The frontmost item that is drawn at a point. A line counts from `reach` away. */
export const itemAt = (items, point, reach = 0) =>
  items.findLast((item) =>
    isFilled(item)
      ? encloses(item, point)
      : passesNear(item, point, point, reach),
  );

/** As `itemAt`, or else the frontmost rectangle or ellipse around the point. */
export const itemAround = (items, point, reach) =>
  itemAt(items, point, reach) ??
  items.findLast((item) => item.shape && !item.points && encloses(item, point));

/** The items that a box holds or cuts. One that only lies behind it is left out. */
export function itemsMetBy(items, box) {
  const edge = outlineOf(box);
  const meets = (a, b) =>
    contains(box, b) || someSpan(edge, (c, d) => spansCross(a, b, c, d));
  return items.filter(
    (item) => overlaps(extentOf(item), box) && someSpan(outlineOf(item), meets),
  );
}
