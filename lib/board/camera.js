// A camera is {x, y, zoom}: the board point at the middle of the screen, and
// screen points per board unit. `size` is the canvas's {width, height}.
import {boundsOf} from '../db';
import {centreOf, contains, grow} from './geometry';

const MIN_ZOOM = 0.05;
const MAX_ZOOM = 8;
const MARGIN = 24;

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

const zoomToHold = (size, {w, h}, margin) =>
  Math.min((size.width - 2 * margin) / w, (size.height - 2 * margin) / h);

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
  const zoom = zoomToHold(size, boundsOf(boxes), MARGIN);
  const shown = zoom < MIN_ZOOM ? busiestPlace(size, boxes) : boxes;
  return {...centreOf(boundsOf(shown)), zoom: clampZoom(zoom)};
}

/** Zooms out just enough to show `box` beside what is on screen now. */
export function reveal(camera, size, box) {
  const visible = visibleBox(camera, size);
  if (contains(visible, box)) return camera;
  const both = boundsOf([visible, grow(box, MARGIN / camera.zoom)]);
  const zoom = zoomToHold(size, both, 0);
  return zoom < MIN_ZOOM ? fit(size, [box]) : {...centreOf(both), zoom};
}
