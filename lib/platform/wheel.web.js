const PIXELS_PER_LINE = 33;
const PIXELS_TO_DOUBLE = 400;
// A trackpad's pinch arrives as small wheel steps with Ctrl held.
const PINCH_GAIN = 5;
const MAX_PIXELS = 240;

/**
 * Calls `listener({x, y, factor})` when the wheel turns over a view: the point
 * in the view, and how much to zoom. Returns the call that stops it.
 */
export function onWheel(view, listener) {
  const handle = (event) => {
    event.preventDefault();
    const {left, top} = view.getBoundingClientRect();
    const unit = event.deltaMode ? PIXELS_PER_LINE : 1;
    const pixels = event.deltaY * unit * (event.ctrlKey ? PINCH_GAIN : 1);
    const step = Math.max(-MAX_PIXELS, Math.min(MAX_PIXELS, pixels));
    listener({
      x: event.clientX - left,
      y: event.clientY - top,
      factor: 2 ** (-step / PIXELS_TO_DOUBLE),
    });
  };
  view.addEventListener('wheel', handle, {passive: false});
  return () => view.removeEventListener('wheel', handle);
}
