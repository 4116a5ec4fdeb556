// Each takes items and returns them changed. Distances are in board units.
import {groupBy} from '../basics/collections';
import {boundsOf, packBoxes} from '../db';
import {centredOn, centreOf, distance, moveItems, turn} from './geometry';
import {cornersOnBoard, endsOf, extentOf, frameOf, spanning} from './items';

const MIN_SIDE = 16;
const OUTWARD = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];
const ORIGIN = {x: 0, y: 0};

function scaleItems(items, corner, dx, dy) {
  const frame = frameOf(items);
  const corners = cornersOnBoard(frame);
  const anchor = corners[(corner + 2) % 4];
  const across = corners[corner].x - anchor.x;
  const down = corners[corner].y - anchor.y;
  const scale = Math.max(
    Math.min(1, MIN_SIDE / Math.max(frame.w, frame.h)),
    1 + (dx * across + dy * down) / (across ** 2 + down ** 2 || 1),
  );
  return items.map((item) => ({
    ...item,
    x: anchor.x + (item.x - anchor.x) * scale,
    y: anchor.y + (item.y - anchor.y) * scale,
    w: item.w * scale,
    h: item.h * scale,
    ...(item.strokeWidth && {strokeWidth: item.strokeWidth * scale}),
  }));
}

function stretch(item, corner, dx, dy) {
  const pull = turn({x: dx, y: dy}, ORIGIN, -item.rotation);
  const [across, down] = OUTWARD[corner];
  const w = Math.max(Math.min(MIN_SIDE, item.w), item.w + across * pull.x);
  const h = Math.max(Math.min(MIN_SIDE, item.h), item.h + down * pull.y);
  const {x, y} = centreOf(item);
  const middle = {
    x: x + (across * (w - item.w)) / 2,
    y: y + (down * (h - item.h)) / 2,
  };
  return {...item, ...centredOn(turn(middle, {x, y}, item.rotation), {w, h})};
}

function moveEnd(item, corner, dx, dy) {
  const handle = cornersOnBoard(item)[corner];
  const ends = endsOf(item);
  const held = Number(distance(ends[1], handle) < distance(ends[0], handle));
  ends[held] = {x: ends[held].x + dx, y: ends[held].y + dy};
  return {...item, ...spanning(ends)};
}

/**
 * Drags a corner of the items' frame, and the facing one stays. Pictures, strokes
 * and several items keep their proportions.
 */
export function resizeItems(items, corner, dx, dy) {
  const [item] = items;
  if (items.length > 1 || !['note', 'palette', 'shape'].includes(item.type)) {
    return scaleItems(items, corner, dx, dy);
  }
  return [(item.points ? moveEnd : stretch)(item, corner, dx, dy)];
}

export function rotateItems(items, degrees) {
  const pivot = centreOf(frameOf(items));
  return items.map((item) => ({
    ...item,
    ...centredOn(turn(centreOf(item), pivot, degrees), item),
    rotation: (((item.rotation + degrees) % 360) + 360) % 360,
  }));
}

/** Lays items side by side near where they are, clear of `others`. A group stays whole. */
export function packItems(items, others) {
  const units = groupBy(items, ({id, groupId}) => groupId ?? id);
  const parts = [...units.values()]
    .map((members) => ({members, ...boundsOf(members.map(extentOf))}))
    .sort((a, b) => a.y - b.y || a.x - b.x);
  const places = packBoxes(parts, others, centreOf(boundsOf(parts)));
  return parts.flatMap(({members, x, y}, index) =>
    moveItems(members, places[index].x - x, places[index].y - y),
  );
}
