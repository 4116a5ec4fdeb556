import {carry} from '../camera';
import {distance} from '../geometry';

const middleOf = ([a, b = a]) => ({x: (a.x + b.x) / 2, y: (a.y + b.y) / 2});
const spreadOf = ([a, b = a]) => Math.max(1, distance(a, b));

/** Keeps the board under one pointer, or under two, which also zooms it. */
export function startPan(stage, ...from) {
  let last = from;
  return {
    move(...points) {
      const {camera, size} = stage;
      const factor = spreadOf(points) / spreadOf(last);
      stage.look(carry(camera, size, middleOf(last), middleOf(points), factor));
      last = points;
    },
    end: stage.settle,
    cancel: stage.settle,
  };
}
