import {carry} from './camera';
import {distance} from './geometry';
import {TOOLS} from './tools';
import {startPan} from './tools/pan';

const DRAG_FROM = 5;
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 24;

/**
 * Turns pointers, `{id, x, y}`, into the taps and drags of the stage's tool. Two
 * fingers pan and zoom whatever the tool, and take back what the first had begun.
 * Whatever touches while a stylus is down is a palm, and is ignored until it lifts.
 */
export function createPointers(stage) {
  const pressed = new Map();
  // How the last pointer went down: {stylus, shift}.
  let press = {};
  let drag = null;
  // Where a lone pointer went down, until it has moved too far for a tap.
  let origin = null;
  let lastTap = null;

  const points = () => [...pressed.values()];
  const tool = () => TOOLS[stage.tool];
  const tracked = (pointers) => pointers.filter(({id}) => pressed.has(id));

  function tap(point) {
    const time = Date.now();
    const isSecond =
      lastTap &&
      time - lastTap.time < DOUBLE_TAP_MS &&
      distance(point, lastTap) < DOUBLE_TAP_REACH;
    const {tap: once, doubleTap} = tool();
    lastTap = isSecond || !doubleTap || press.shift ? null : {...point, time};
    (isSecond && doubleTap && !press.shift ? doubleTap : once)(
      stage,
      point,
      press,
    );
  }

  function cancel() {
    pressed.clear();
    drag?.cancel();
    origin = null;
    drag = null;
  }

  return {
    cancel,
    down(pointers, how = {}) {
      if (!stage.ready() || (press.stylus && pressed.size > 0)) return;
      if (stage.typing) {
        stage.update({typing: null});
        return;
      }
      if (how.stylus) cancel();
      press = how;
      pointers.forEach((pointer) => pressed.set(pointer.id, pointer));
      drag?.cancel();
      origin = pressed.size === 1 ? pointers[0] : null;
      drag = origin ? null : startPan(stage, ...points());
    },
    move(pointers) {
      const moved = tracked(pointers);
      if (moved.length === 0) return;
      moved.forEach((pointer) => pressed.set(pointer.id, pointer));
      if (
        origin &&
        distance(origin, moved[0]) >= (tool().dragFrom ?? DRAG_FROM)
      ) {
        drag = tool().drag(stage, origin, press);
        origin = null;
        lastTap = null;
      }
      drag?.move(...points());
    },
    up(pointers) {
      const lifted = tracked(pointers);
      if (lifted.length === 0) return;
      lifted.forEach(({id}) => pressed.delete(id));
      if (origin) tap(origin);
      drag?.end();
      origin = null;
      drag = pressed.size > 0 ? startPan(stage, ...points()) : null;
    },
    wheel({x, y, factor}) {
      if (!stage.ready()) return;
      stage.look(carry(stage.camera, stage.size, {x, y}, {x, y}, factor));
    },
  };
}
