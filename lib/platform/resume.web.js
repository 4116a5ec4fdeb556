/** Calls `listener` when the user comes back. Returns a function that stops it. */
export function onResume(listener) {
  const listening = new AbortController();
  const {signal} = listening;
  const whenShown = () => document.hidden || listener();
  // A window beside a file manager stays visible, and only regains the focus.
  window.addEventListener('focus', whenShown, {signal});
  document.addEventListener('visibilitychange', whenShown, {signal});
  return () => listening.abort();
}
