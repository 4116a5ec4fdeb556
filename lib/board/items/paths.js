// A path is a list of [verb, ...numbers], as Skia.Path.MakeFromCmds takes it.
// Curves are cubic only, since PDF has no others.
import {distance, turn} from '../geometry';
import {localPoints} from './points';

export const VERBS = {move: 0, line: 1, cubic: 4, close: 5};
const LETTERS = {0: 'M', 1: 'L', 4: 'C', 5: 'Z'};
// How far a cubic's handles reach to follow a quarter of a circle.
const KAPPA = 0.5523;
const BARB_ANGLE = 28;

const move = ({x, y}) => [VERBS.move, x, y];
const line = ({x, y}) => [VERBS.line, x, y];
const between = (a, b, t) => ({
  x: a.x + (b.x - a.x) * t,
  y: a.y + (b.y - a.y) * t,
});

const arrowheadLength = ({strokeWidth}) => 8 + 3 * strokeWidth;

function arrow(item) {
  const [tail, tip] = localPoints(item);
  const share = Math.min(0.5, arrowheadLength(item) / distance(tail, tip));
  const barb = (angle) => turn(between(tip, tail, share), tip, angle);
  return [
    move(tail),
    line(tip),
    move(barb(BARB_ANGLE)),
    line(tip),
    line(barb(-BARB_ANGLE)),
  ];
}

function ellipse({w, h}) {
  const [x, y] = [w / 2, h / 2];
  const [dx, dy] = [x * KAPPA, y * KAPPA];
  return [
    [VERBS.move, x, 0],
    [VERBS.cubic, x + dx, 0, w, y - dy, w, y],
    [VERBS.cubic, w, y + dy, x + dx, h, x, h],
    [VERBS.cubic, x - dx, h, 0, y + dy, 0, y],
    [VERBS.cubic, 0, y - dy, x - dx, 0, x, 0],
    [VERBS.close],
  ];
}

const rectangle = ({w, h}) => [
  [VERBS.move, 0, 0],
  [VERBS.line, w, 0],
  [VERBS.line, w, h],
  [VERBS.line, 0, h],
  [VERBS.close],
];

/** Bends at each point on the way to the middle of the next span, so it stays in the box. */
function smooth(item) {
  const points = localPoints(item);
  const path = [move(points[0])];
  let from = points[0];
  for (let i = 1; i < points.length - 1; i++) {
    const to = between(points[i], points[i + 1], 0.5);
    const a = between(from, points[i], 2 / 3);
    const b = between(to, points[i], 2 / 3);
    path.push([VERBS.cubic, a.x, a.y, b.x, b.y, to.x, to.y]);
    from = to;
  }
  // For a lone point this has no length, and its round caps make a dot.
  path.push(line(points.at(-1)));
  return path;
}

const PATHS = {
  rectangle,
  ellipse,
  line: smooth,
  arrow,
  connector: arrow,
  stroke: smooth,
};

/** The local path of a shape, connector or stroke. Stroke it with round caps and joins. */
export const pathOf = (item) => PATHS[item.shape ?? item.type](item);

export const toSvgPath = (path) =>
  path
    .map(
      ([verb, ...numbers]) =>
        LETTERS[verb] + numbers.map((n) => n.toFixed(3)).join(' '),
    )
    .join('');
