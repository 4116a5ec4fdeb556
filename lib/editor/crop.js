// A crop is `{x, y, w, h}` in shares of the picture. A handle holds it at `x` and
// `y`: 0 and 1 are its edges, and 0.5 is between them.

/** Later ones lie on top, so that a small crop can still be pulled by a corner. */
export const HANDLES = {
  whole: {x: 0.5, y: 0.5},
  left: {x: 0, y: 0.5},
  right: {x: 1, y: 0.5},
  top: {x: 0.5, y: 0},
  bottom: {x: 0.5, y: 1},
  topLeft: {x: 0, y: 0},
  topRight: {x: 1, y: 0},
  bottomLeft: {x: 0, y: 1},
  bottomRight: {x: 1, y: 1},
};

const within = (value, low, high) => Math.min(high, Math.max(low, value));

function pull([start, length], edge, distance, shortest) {
  const end = start + length;
  const least = Math.min(shortest, length);
  if (edge === 0) {
    const from = within(start + distance, 0, end - least);
    return [from, end - from];
  }
  if (edge === 1) return [start, within(length + distance, least, 1 - start)];
  return [start, length];
}

/** The crop once a handle has gone `way`. It stays inside, and `least` or larger. */
export function dragCrop(crop, name, way, least) {
  if (name === 'whole') {
    return {
      ...crop,
      x: within(crop.x + way.x, 0, 1 - crop.w),
      y: within(crop.y + way.y, 0, 1 - crop.h),
    };
  }
  const [x, w] = pull([crop.x, crop.w], HANDLES[name].x, way.x, least.w);
  const [y, h] = pull([crop.y, crop.h], HANDLES[name].y, way.y, least.h);
  return {x, y, w, h};
}
