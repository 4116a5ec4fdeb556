const listeners = new Set();
let running = 0;

function count(change) {
  running += change;
  listeners.forEach((listener) => listener());
}

export const isImporting = () => running > 0;

export function subscribeToImporting(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Runs an import, so that background work knows to keep out of its way. */
export function whileImporting(work) {
  count(1);
  return work().finally(() => count(-1));
}
