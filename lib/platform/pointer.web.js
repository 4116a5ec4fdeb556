/**
 * Calls `listener({stylus, shift})` for each pointer that goes down on a view,
 * before any gesture hears of it. Returns the call that stops it.
 */
export function onPointerDown(view, listener) {
  const handle = ({pointerType, shiftKey}) =>
    listener({stylus: pointerType === 'pen', shift: shiftKey});
  view.addEventListener('pointerdown', handle, true);
  return () => view.removeEventListener('pointerdown', handle, true);
}
