/** Calls `listener` with each error that nothing caught. Returns a function that stops it. */
export function onUncaughtError(listener) {
  const listening = new AbortController();
  const hear = ({error, reason}) => listener(error ?? reason);
  for (const type of ['error', 'unhandledrejection'])
    window.addEventListener(type, hear, {signal: listening.signal});
  return () => listening.abort();
}
