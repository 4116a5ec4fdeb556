import {createObservable} from '../../basics/observable';
import {forgetOnLock} from '../../state/lock';

const nothingKnown = () => ({awaiting: new Set(), matches: new Map()});

// What the last check found that is true only of this run: the places that
// wait for access, and the `matches` of each link that has to be asked about.
const status = createObservable(nothingKnown());

export const {get: getLinkStatus, subscribe: subscribeToLinkStatus} = status;

export const setLinkStatus = (changes) =>
  status.set({...status.get(), ...changes});

forgetOnLock(() => status.set(nothingKnown()));
