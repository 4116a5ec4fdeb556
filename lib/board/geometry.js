// Points are {x, y}. Boxes, and so items, are {x, y, w, h}.
import {boundsOf} from '../db';

const MIN_SIDE = 16;

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export const centreOf = ({x, y, w, h}) => ({x: x + w / 2, y: y + h / 2});

export const centredOn = ({x, y}, {w, h}) => ({
  x: x - w / 2,
  y: y - h / 2,
  w,
  h,
});

export const grow = ({x, y, w, h}, by) => ({
  x: x - by,
  y: y - by,
  w: w + 2 * by,
  h: h + 2 * by,
});

/** Whether a box or a point lies wholly inside `outer`. */
export const contains = (outer, {x, y, w = 0, h = 0}) =>
  x >= outer.x &&
  y >= outer.y &&
  x + w <= outer.x + outer.w &&
  y + h <= outer.y + outer.h;

/** Clockwise from the top left, so that corner n faces corner n + 2. */
export const cornersOf = ({x, y, w, h}) => [
  {x, y},
  {x: x + w, y},
  {x: x + w, y: y + h},
  {x, y: y + h},
];

/** The largest box of these proportions in the middle of `box`. */
export function fitInside(box, aspect) {
  const w = Math.min(box.w, box.h * aspect);
  return centredOn(centreOf(box), {w, h: w / aspect});
}

/** The frontmost item under a point. */
export const itemAt = (items, point) =>
  items.findLast((item) => contains(item, point));

export const moveItems = (items, dx, dy) =>
  items.map((item) => ({...item, x: item.x + dx, y: item.y + dy}));

/** Drags a corner of the items' bounds. The facing corner and all proportions stay. */
export function resizeItems(items, corner, dx, dy) {
  const bounds = boundsOf(items);
  const corners = cornersOf(bounds);
  const anchor = corners[(corner + 2) % 4];
  const across = corners[corner].x - anchor.x;
  const down = corners[corner].y - anchor.y;
  const scale = Math.max(
    MIN_SIDE / Math.max(bounds.w, bounds.h),
    1 + (dx * across + dy * down) / (across ** 2 + down ** 2),
  );
  return items.map((item) => ({
    ...item,
    x: anchor.x + (item.x - anchor.x) * scale,
    y: anchor.y + (item.y - anchor.y) * scale,
    w: item.w * scale,
    h: item.h * scale,
  }));
}

/** Turns a point about another, clockwise on the screen. */
export function turn(point, about, degrees) {
  if (!degrees) return point;
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const [dx, dy] = [point.x - about.x, point.y - about.y];
  return {x: about.x + dx * cos - dy * sin, y: about.y + dx * sin + dy * cos};
}
