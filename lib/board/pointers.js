import {carry} from './camera';
import {distance} from './geometry';
import {startPan} from './tools/pan';

const DRAG_FROM = 5;
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 24;

/**
 * Turns pointers, `{id, x, y}`, into a tool's taps and drags. Two fingers pan
 * and zoom whatever the tool, and take back what the first one had begun.
 */
export function createPointers(stage, tool, onDoubleTap) {
  const pressed = new Map();
  let drag = null;
  // Where a lone pointer went down, until it has moved too far for a tap.
  let origin = null;
  let lastTap = null;

  const points = () => [...pressed.values()];

  function tap(point) {
    const time = Date.now();
    const isSecond =
      lastTap &&
      time - lastTap.time < DOUBLE_TAP_MS &&
      distance(point, lastTap) < DOUBLE_TAP_REACH;
    lastTap = isSecond ? null : {...point, time};
    tool.tap(stage, point);
    if (isSecond) onDoubleTap();
  }

  return {
    down(pointers) {
      if (!stage.ready()) return;
      pointers.forEach((pointer) => pressed.set(pointer.id, pointer));
      drag?.cancel();
      origin = pressed.size === 1 ? pointers[0] : null;
      drag = origin ? null : startPan(stage, ...points());
    },
    move(pointers) {
      pointers
        .filter(({id}) => pressed.has(id))
        .forEach((pointer) => pressed.set(pointer.id, pointer));
      if (origin && distance(origin, points()[0]) >= DRAG_FROM) {
        drag = tool.drag(stage, origin);
        origin = null;
        lastTap = null;
      }
      drag?.move(...points());
    },
    up(pointers) {
      pointers.forEach(({id}) => pressed.delete(id));
      if (origin) tap(origin);
      drag?.end();
      origin = null;
      drag = pressed.size > 0 ? startPan(stage, ...points()) : null;
    },
    cancel() {
      pressed.clear();
      drag?.cancel();
      origin = null;
      drag = null;
    },
    wheel({x, y, factor}) {
      if (!stage.ready()) return;
      stage.look(carry(stage.camera, stage.size, {x, y}, {x, y}, factor));
    },
  };
}
