import {CONCEALMENT, onChange} from '../../db';
import {onResume} from '../../platform/resume';
import {getLockState} from '../../state/lock';
import {checkLinks} from './check-links';

// However often the user switches windows, checks take a third of the time at most.
const REST_FACTOR = 2;
const MAX_REST_MS = 10_000;

/**
 * Checks the links now, on each resume and when the lock shows others.
 * Returns a function that stops it.
 */
export function watchLinks() {
  let wanted = false;
  let busy = false;
  let rest;

  async function check() {
    wanted = busy;
    if (busy) return;
    busy = true;
    const start = Date.now();
    // A check that fails has changed nothing by halves, and the next one makes up for it.
    await checkLinks().catch(() => {});
    rest = setTimeout(
      () => {
        busy = false;
        if (wanted) check();
      },
      Math.min(MAX_REST_MS, REST_FACTOR * (Date.now() - start)),
    );
  }

  check();
  const stops = [
    onResume(check),
    onChange([CONCEALMENT], () => getLockState() !== 'off' && check()),
  ];
  return () => {
    wanted = false;
    clearTimeout(rest);
    stops.forEach((stop) => stop());
  };
}
