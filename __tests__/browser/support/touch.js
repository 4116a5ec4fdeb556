// Real touches, sent through Chromium's input pipeline. Each carries its own
// time, so a gesture has the same speed however loaded the machine is.

const FRAME_MS = 16;
const REST_MS = 400;

const between = (from, to, part) => ({
  x: from.x + (to.x - from.x) * part,
  y: from.y + (to.y - from.y) * part,
});

/** Resolves to the fingers of a page. Points are `{x, y}` in CSS pixels. */
async function touchOf(page) {
  const session = await page.context().newCDPSession(page);
  let clock = 0;
  const send = (type, points, afterMs = FRAME_MS) => {
    clock =
      type === 'touchStart'
        ? Math.max(clock + afterMs, Date.now())
        : clock + afterMs;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({x, y}, id) => ({x, y, id})),
      timestamp: clock / 1000,
    });
  };
  const down = (...points) => send('touchStart', points);
  const up = (afterMs) => send('touchEnd', [], afterMs);

  /**
   * Moves one finger along each `[from, to]`. They come to rest before they lift,
   * unless `fling` is set, and stay down with `hold`.
   */
  async function stroke(paths, {steps = 12, fling, hold} = {}) {
    await down(...paths.map(([from]) => from));
    for (let step = 1; step <= steps; step++) {
      await send(
        'touchMove',
        paths.map(([from, to]) => between(from, to, step / steps)),
      );
    }
    if (!hold) await up(fling ? 1 : REST_MS);
  }

  return {
    down,
    up,
    stroke,
    // Sent together, so that a slow machine cannot turn a tap into a hold.
    tap: (point) => Promise.all([down(point), up()]),
    doubleTap: (point) => Promise.all([down(point), up(), down(point), up()]),
    drag: (from, by, options) =>
      stroke([[from, {x: from.x + by.x, y: from.y + by.y}]], options),
    /** Two fingers about `centre` go from one distance apart to another. */
    pinch: (centre, from, to, options) =>
      stroke(
        [-0.5, 0.5].map((side) =>
          [from, to].map((span) => ({x: centre.x + side * span, y: centre.y})),
        ),
        options,
      ),
  };
}

module.exports = {touchOf};
