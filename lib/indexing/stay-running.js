import {
  startBackgroundWork,
  stopBackgroundWork,
} from '../platform/background-work';

// Android ends an app whose service is stopped before it has fully started.
const LINGER_MS = 2000;

let starting = null;
let holders = 0;
let linger;

async function stop() {
  await starting;
  if (holders > 0) return;
  starting = null;
  await stopBackgroundWork().catch(() => {});
}

/** Asks to keep running behind other apps. Returns a function that lets go. */
export function stayRunning(notification) {
  holders += 1;
  clearTimeout(linger);
  // If the system refuses, the work still goes on while the app is open.
  starting ??= startBackgroundWork(notification).catch(() => {});
  return () => {
    holders -= 1;
    if (holders === 0) linger = setTimeout(stop, LINGER_MS);
  };
}
