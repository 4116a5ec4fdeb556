import {toWorld} from './frame';

const PRECISION = 1e5;

const share = (offset, length) =>
  length && Math.round((offset / length) * PRECISION) / PRECISION;

/** The box and `points` of an item that runs through these board points. */
export function spanning(through) {
  const least = (axis) =>
    through.reduce((a, p) => Math.min(a, p[axis]), Infinity);
  const most = (axis) =>
    through.reduce((a, p) => Math.max(a, p[axis]), -Infinity);
  const [x, y] = [least('x'), least('y')];
  const [w, h] = [most('x') - x, most('y') - y];
  const points = through.flatMap((p) => [share(p.x - x, w), share(p.y - y, h)]);
  return {x, y, w, h, rotation: 0, points};
}

export function localPoints({points, w, h}) {
  const local = [];
  for (let i = 0; i < points.length; i += 2) {
    local.push({x: points[i] * w, y: points[i + 1] * h});
  }
  return local;
}

/** Where a line, an arrow or a connector starts and ends on the board. */
export const endsOf = (item) =>
  localPoints(item).map((point) => toWorld(item, point));
