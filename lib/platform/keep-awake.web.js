/** Keeps the screen on. Returns the call that lets it sleep again. */
export function keepAwake() {
  let lock;
  // The browser drops the lock of a hidden tab, and may refuse one to save power.
  const request = () => {
    if (document.hidden) return;
    lock = navigator.wakeLock?.request('screen').catch(() => null);
  };
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    lock?.then((held) => held?.release());
  };
}
