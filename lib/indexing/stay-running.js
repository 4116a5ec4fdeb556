import {shareHold} from '../basics/shared-hold';
import {
  startBackgroundWork,
  stopBackgroundWork,
} from '../platform/background-work';

// Android ends an app whose service is stopped before it has fully started.
const LINGER_MS = 2000;

let starting = null;
let held = false;
let linger;

async function stop() {
  await starting;
  if (held) return;
  starting = null;
  await stopBackgroundWork().catch(() => {});
}

/** Asks to keep running behind other apps. Returns a function that lets go. */
export const stayRunning = shareHold((notification) => {
  held = true;
  clearTimeout(linger);
  // If the system refuses, the work still goes on while the app is open.
  starting ??= startBackgroundWork(notification).catch(() => {});
  return () => {
    held = false;
    linger = setTimeout(stop, LINGER_MS);
  };
});
