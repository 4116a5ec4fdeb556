import {forgetOnLock} from '../../state/lock';

// What the last check found that is true only of this run: the places that
// wait for access, and the `matches` of each link that has to be asked about.
let status = {awaiting: new Set(), matches: new Map()};
const listeners = new Set();

export const getLinkStatus = () => status;

export function setLinkStatus(changes) {
  status = {...status, ...changes};
  listeners.forEach((listener) => listener());
}

export function subscribeToLinkStatus(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

forgetOnLock(() => setLinkStatus({awaiting: new Set(), matches: new Map()}));
