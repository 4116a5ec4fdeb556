import {createObservable} from '../basics/observable';

const running = createObservable(0);

const count = (change) => running.set(running.get() + change);

export const isImporting = () => running.get() > 0;

export const subscribeToImporting = running.subscribe;

/** Runs an import, so that background work knows to keep out of its way. */
export function whileImporting(work) {
  count(1);
  return work().finally(() => count(-1));
}
