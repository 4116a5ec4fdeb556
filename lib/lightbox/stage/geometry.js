// A pose is `{x, y, zoom}`: zoom 1 fits the picture, and x and y are the dp from
// the stage's centre to the picture's. A frame is `{stage, fit, bars}`: two sizes,
// and the dp that the bars cover at the `top` and `bottom`. Points are in dp from
// the stage's top left.

export function clamp(value, low, high) {
  'worklet';

  return Math.min(high, Math.max(low, value));
}

/**
 * How far the picture can move: `x` each way, and from `minY` to `maxY`. Every
 * edge can be brought clear of the bars. A picture that has room between them
 * rests as near the stage's middle as it can.
 */
export function panLimits({stage, fit, bars}, zoom) {
  'worklet';

  const x = Math.max(0, (fit.width * zoom - stage.width) / 2);
  const overhang = (fit.height * zoom - stage.height) / 2;
  const topClear = overhang + bars.top;
  const bottomClear = -overhang - bars.bottom;
  if (topClear > bottomClear) return {x, minY: bottomClear, maxY: topClear};
  const y = clamp(0, topClear, bottomClear);
  return {x, minY: y, maxY: y};
}

export function withinEdges(frame, {x, y, zoom}) {
  'worklet';

  const limit = panLimits(frame, zoom);
  return {
    x: clamp(x, -limit.x, limit.x),
    y: clamp(y, limit.minY, limit.maxY),
    zoom,
  };
}

/** The pose at `zoom` that keeps what is under `point` there. */
export function zoomAbout({stage}, pose, point, zoom) {
  'worklet';

  const x = point.x - stage.width / 2;
  const y = point.y - stage.height / 2;
  const growth = zoom / pose.zoom;
  return {x: x + (pose.x - x) * growth, y: y + (pose.y - y) * growth, zoom};
}

/** Where a point of the stage is on the picture, from 0 to 1 inside it. */
export function toPicture({stage, fit}, pose, point) {
  'worklet';

  return {
    x: 0.5 + (point.x - stage.width / 2 - pose.x) / (fit.width * pose.zoom),
    y: 0.5 + (point.y - stage.height / 2 - pose.y) / (fit.height * pose.zoom),
  };
}

/** Keeps the zoom and the middle of the view when the stage changes size. */
export function refitted(before, after, {x, y, zoom}) {
  return withinEdges(after, {
    x: (x * after.fit.width) / before.fit.width,
    y: (y * after.fit.height) / before.fit.height,
    zoom,
  });
}

/**
 * `pixels` puts one of the original's pixels on each of the screen's. A double
 * tap goes to `closer`, which at least fills the stage.
 */
export function zoomStops({stage, fit}, content, pixelRatio) {
  const pixels = content.width / (fit.width * pixelRatio);
  const fill = Math.max(stage.width / fit.width, stage.height / fit.height);
  const closer = Math.max(2.5, fill);
  return {pixels, closer, max: Math.max(2 * closer, 8 * pixels)};
}
