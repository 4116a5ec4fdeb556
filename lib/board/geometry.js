// Points are {x, y}. Boxes, and so items, are {x, y, w, h}.
import {fitInside as fitSize} from '../picture/fit';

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
  const {width, height} = fitSize(
    {width: aspect, height: 1},
    {width: box.w, height: box.h},
  );
  return centredOn(centreOf(box), {w: width, h: height});
}

export const boxBetween = (a, b) => ({
  x: Math.min(a.x, b.x),
  y: Math.min(a.y, b.y),
  w: Math.abs(a.x - b.x),
  h: Math.abs(a.y - b.y),
});

export const moveItems = (items, dx, dy) =>
  items.map((item) => ({...item, x: item.x + dx, y: item.y + dy}));

/** Turns a point about another, clockwise on the screen. */
export function turn(point, about, degrees) {
  if (!degrees) return point;
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const [dx, dy] = [point.x - about.x, point.y - about.y];
  return {x: about.x + dx * cos - dy * sin, y: about.y + dx * sin + dy * cos};
}

/** Where a piece of a picture `width` pixels wide lies, when the picture fills `box`. */
export function pieceIn(box, {width}, {size, rect}) {
  const unit = box.w / width;
  return {
    size,
    box: {
      x: box.x + rect.x * unit,
      y: box.y + rect.y * unit,
      w: rect.width * unit,
      h: rect.height * unit,
    },
  };
}
