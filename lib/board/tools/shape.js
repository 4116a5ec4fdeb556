import {addItems, selectItems} from '../changes';
import {boxBetween, distance, turn} from '../geometry';
import {spanning} from '../items';
import {inkOf} from '../pen';
import {dragDraft} from './drag-draft';

export const SHAPES = ['rectangle', 'ellipse', 'line', 'arrow'];
// Half the size of the shape that a tap makes, in screen points.
const TAPPED = {x: 60, y: 40};

/** Shift keeps a line to a multiple of 45°. */
function straightened(start, end) {
  const eighths = Math.round(
    (4 * Math.atan2(end.y - start.y, end.x - start.x)) / Math.PI,
  );
  return turn(
    {x: start.x + distance(start, end), y: start.y},
    start,
    45 * eighths,
  );
}

/** Shift makes a square or a circle. */
function squared(start, end) {
  const side = Math.max(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
  const along = (axis) =>
    start[axis] + (end[axis] < start[axis] ? -side : side);
  return {x: along('x'), y: along('y')};
}

export function shapeTool(shape) {
  const isLine = shape === 'line' || shape === 'arrow';
  const between = (stage, start, end) => ({
    type: 'shape',
    shape,
    rotation: 0,
    ...inkOf(stage),
    ...(isLine ? spanning([start, end]) : boxBetween(start, end)),
  });
  function finish(stage, item) {
    stage.chooseTool('select');
    selectItems(stage, addItems(stage, [item]));
  }
  return {
    inks: true,
    tap(stage, {x, y}) {
      const dy = isLine ? 0 : TAPPED.y;
      const start = stage.toBoard({x: x - TAPPED.x, y: y - dy});
      finish(
        stage,
        between(stage, start, stage.toBoard({x: x + TAPPED.x, y: y + dy})),
      );
    },
    drag(stage, from, {shift}) {
      const start = stage.toBoard(from);
      const constrain = isLine ? straightened : squared;
      return dragDraft(
        stage,
        (end) => between(stage, start, shift ? constrain(start, end) : end),
        (item) => finish(stage, item),
      );
    },
  };
}
