// A camera is {x, y, zoom}: the board point at the middle of the screen, and
// screen points per board unit. `size` is the canvas's {width, height}.
import {boundsOf} from '../db';
import {centreOf, contains} from './geometry';

const MIN_ZOOM = 0.05;
const MAX_ZOOM = 8;
const MARGIN = 24;
// The tool bar floats over the top of the canvas, and the zoom over its bottom.
const CONTROLS_ROOM = 64;

export const clampZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

export const toBoard = ({x, y, zoom}, size, point) => ({
  x: x + (point.x - size.width / 2) / zoom,
  y: y + (point.y - size.height / 2) / zoom,
});

export const boxOnScreen = ({x, y, zoom}, size, box) => ({
  x: (box.x - x) * zoom + size.width / 2,
  y: (box.y - y) * zoom + size.height / 2,
  w: box.w * zoom,
  h: box.h * zoom,
});

/** The part of the board that is on screen. */
export const visibleBox = (camera, size) => ({
  ...toBoard(camera, size, {x: 0, y: 0}),
  w: size.width / camera.zoom,
  h: size.height / camera.zoom,
});

/** Zooms by `factor`, and carries what was under `from` to the screen point `to`. */
export function carry(camera, size, from, to, factor = 1) {
  const held = toBoard(camera, size, from);
  const zoom = clampZoom(camera.zoom * factor);
  const offset = toBoard({x: 0, y: 0, zoom}, size, to);
  return {x: held.x - offset.x, y: held.y - offset.y, zoom};
}

/** The middle of the canvas, clear of its edges and its controls. */
const clearPart = ({width, height}) => ({
  width: width - 2 * MARGIN,
  height: Math.max(height - 2 * CONTROLS_ROOM, height / 2),
});

function zoomToHold(size, {w, h}) {
  const {width, height} = clearPart(size);
  return Math.min(width / w, height / h);
}

/** The boxes of the screenful, at the smallest zoom, that has the most of them. */
function busiestPlace(size, boxes) {
  const cells = new Map();
  for (const box of boxes) {
    const {x, y} = centreOf(box);
    const column = (x * MIN_ZOOM) / size.width;
    const row = (y * MIN_ZOOM) / size.height;
    // Cells overlap by half, so that a border cannot split a crowd.
    for (const [dx, dy] of [
      [0, 0],
      [0.5, 0],
      [0, 0.5],
      [0.5, 0.5],
    ]) {
      const key = [
        Math.floor(column + dx) - dx,
        Math.floor(row + dy) - dy,
      ].join();
      if (!cells.has(key)) cells.set(key, []);
      cells.get(key).push(box);
    }
  }
  return [...cells.values()].reduce((a, b) => (b.length > a.length ? b : a));
}

/** Shows every box or, when they are too far apart, the place with the most. */
export function fit(size, boxes) {
  if (boxes.length === 0) return {x: 0, y: 0, zoom: 1};
  const zoom = zoomToHold(size, boundsOf(boxes));
  const shown = zoom < MIN_ZOOM ? busiestPlace(size, boxes) : boxes;
  return {...centreOf(boundsOf(shown)), zoom: clampZoom(zoom)};
}

/** Zooms out just enough to show `box` beside what is on screen now. */
export function reveal(camera, size, box) {
  if (contains(visibleBox(camera, size), box)) return camera;
  const both = boundsOf([visibleBox(camera, clearPart(size)), box]);
  const zoom = zoomToHold(size, both);
  return zoom < MIN_ZOOM ? fit(size, [box]) : {...centreOf(both), zoom};
}
