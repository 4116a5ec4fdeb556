import {centreOf, distance} from '../geometry';
import {toLocal} from './frame';
import {spanning} from './points';

const CLEARANCE = 6;

/** The share of the way from an item's middle to `target` that the item covers. */
function coveredShare(item, target) {
  const {x, y} = toLocal(item, target);
  const across = Math.abs(x - item.w / 2) / (item.w / 2 + CLEARANCE);
  const down = Math.abs(y - item.h / 2) / (item.h / 2 + CLEARANCE);
  const round = item.shape === 'ellipse';
  return 1 / (round ? Math.hypot(across, down) : Math.max(across, down));
}

/** The box and points of a line from edge to edge, or middle to middle when they overlap. */
export function rejoin(from, to) {
  const [a, b] = [centreOf(from), centreOf(to)];
  if (distance(a, b) === 0) return spanning([a, b]);
  const shares = [coveredShare(from, b), 1 - coveredShare(to, a)];
  return spanning(
    (shares[0] < shares[1] ? shares : [0, 1]).map((share) => ({
      x: a.x + (b.x - a.x) * share,
      y: a.y + (b.y - a.y) * share,
    })),
  );
}

/** A connector's fields, but for its id, z, colour and width. */
export const connectorBetween = (from, to) => ({
  type: 'connector',
  fromId: from.id,
  toId: to.id,
  ...rejoin(from, to),
});
