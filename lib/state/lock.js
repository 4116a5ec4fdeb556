// 'off', 'locked' and 'unlocked' are the database's states. During 'locking' the
// app shows no screen, and forgets what it has read.
import {useSyncExternalStore} from 'react';

import {createObservable} from '../basics/observable';
import {setLockState} from '../db';
import {emptyRecentCaches} from '../basics/recent-cache';

const state = createObservable('off');
// The recent caches hold the words of boards' notes.
const forgetters = new Set([emptyRecentCaches]);

export const getLockState = state.get;

export const useLockState = () =>
  useSyncExternalStore(state.subscribe, state.get);

/** Whatever keeps library data outside React registers how to drop it. */
export function forgetOnLock(forget) {
  forgetters.add(forget);
}

/** Takes the screens down. The app's LockGate then calls `finishLocking`. */
export const lockNow = () => state.set('locking');

/** `prepare` runs on the locked library, before the screens come back. */
export async function finishLocking(prepare) {
  await setLockState('locked');
  forgetters.forEach((forget) => forget());
  await prepare();
  state.set('locked');
}

/** Goes to 'unlocked' or 'off'. The caller has authenticated the user. */
export async function liftLock(next) {
  // First, so that leaving the app during the write locks it again.
  state.set(next);
  await setLockState(next);
}
