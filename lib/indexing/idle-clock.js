const IDLE_MS = 4000;

/** Knows how long the app has been left alone. */
export function createIdleClock() {
  let lastUse = Date.now();

  return {
    reset() {
      lastUse = Date.now();
    },

    /** Resolves once the app is idle, or `signal` is aborted. */
    wait: (signal) =>
      new Promise((resolve) => {
        let timer;
        function check() {
          clearTimeout(timer);
          // Further ahead than that, the device's clock was set back.
          const left = lastUse + IDLE_MS - Date.now();
          if (left > 0 && left <= IDLE_MS && !signal.aborted) {
            timer = setTimeout(check, left);
          } else {
            signal.removeEventListener('abort', check);
            resolve();
          }
        }
        signal.addEventListener('abort', check);
        check();
      }),
  };
}
