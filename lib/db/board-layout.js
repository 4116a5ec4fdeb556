// Where new items go. Boxes are {x, y, w, h} in board units, y pointing down.

const GAP = 16;
const ROW_HEIGHT = 240;
const MAX_WIDTH = 3 * ROW_HEIGHT;
const BLOCK_ASPECT = 4 / 3;

export const overlaps = (a, b) =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

/** The smallest box around one or more boxes. */
export const boundsOf = (boxes) =>
  boxes.reduce((all, box) => {
    const x = Math.min(all.x, box.x);
    const y = Math.min(all.y, box.y);
    const w = Math.max(all.x + all.w, box.x + box.w) - x;
    const h = Math.max(all.y + all.h, box.y + box.h) - y;
    return {x, y, w, h};
  });

/** The upright box around an item as it is drawn: turned, with its line and arrowhead. */
export function extentOf(item) {
  const {x, y, w, h, rotation, strokeWidth = 0} = item;
  if (!rotation && !strokeWidth) return {x, y, w, h};
  const pointed = item.shape === 'arrow' || item.type === 'connector';
  const margin = pointed ? 4 + 2 * strokeWidth : strokeWidth / 2;
  const cos = Math.abs(Math.cos(((rotation ?? 0) * Math.PI) / 180));
  const sin = Math.abs(Math.sin(((rotation ?? 0) * Math.PI) / 180));
  const across = w * cos + h * sin + 2 * margin;
  const down = w * sin + h * cos + 2 * margin;
  return {x: x + (w - across) / 2, y: y + (h - down) / 2, w: across, h: down};
}

/** The size that a picture of these proportions has when it is first placed. */
export function startingSize(aspect) {
  const w = Math.min(MAX_WIDTH, ROW_HEIGHT * aspect);
  return {w, h: w / aspect};
}

function inRows(sizes) {
  const area = sizes.reduce((sum, {w, h}) => sum + (w + GAP) * (h + GAP), 0);
  const rowLength = Math.sqrt(area * BLOCK_ASPECT);
  let x = 0;
  let y = 0;
  let bottom = 0;
  return sizes.map(({w, h}) => {
    if (x >= rowLength) [x, y] = [0, bottom + GAP];
    const box = {x, y, w, h};
    x += w + GAP;
    bottom = Math.max(bottom, y + h);
    return box;
  });
}

function freeSpot({w, h}, taken, near) {
  const ideal = {x: near.x - w / 2, y: near.y - h / 2};
  const beside = taken.flatMap((box) => [
    {x: box.x + box.w + GAP, y: box.y},
    {x: box.x, y: box.y + box.h + GAP},
    {x: box.x - w - GAP, y: box.y},
    {x: box.x, y: box.y - h - GAP},
  ]);
  // One is always free: the spot beside the box that reaches furthest right.
  return [ideal, ...beside]
    .map(({x, y}) => ({x, y, w, h, away: Math.hypot(x - ideal.x, y - ideal.y)}))
    .sort((a, b) => a.away - b.away)
    .find((spot) => !taken.some((box) => overlaps(spot, box)));
}

/** Boxes of these sizes, side by side, clear of `taken` and close to `near`. */
export function packBoxes(sizes, taken, near) {
  const boxes = inRows(sizes);
  const {x, y} = freeSpot(boundsOf(boxes), taken.map(extentOf), near);
  return boxes.map((box) => ({...box, x: box.x + x, y: box.y + y}));
}
