// 'off', 'locked' and 'unlocked' are the database's states. During 'locking' the
// app shows no screen, and forgets what it has read.
import {useSyncExternalStore} from 'react';

import {setLockState} from '../db';
import {emptyRecentCaches} from '../platform/recent-cache';

let state = 'off';
const listeners = new Set();
// The recent caches hold the words of boards' notes.
const forgetters = new Set([emptyRecentCaches]);

function enter(next) {
  state = next;
  listeners.forEach((listener) => listener());
}

export const getLockState = () => state;

export function subscribeToLock(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useLockState = () =>
  useSyncExternalStore(subscribeToLock, getLockState);

/** Whatever keeps library data outside React registers how to drop it. */
export function forgetOnLock(forget) {
  forgetters.add(forget);
}

/** Takes the screens down. The app's LockGate then calls `finishLocking`. */
export const lockNow = () => enter('locking');

/** `prepare` runs on the locked library, before the screens come back. */
export async function finishLocking(prepare) {
  await setLockState('locked');
  forgetters.forEach((forget) => forget());
  await prepare();
  enter('locked');
}

/** Goes to 'unlocked' or 'off'. The caller has authenticated the user. */
export async function liftLock(next) {
  // First, so that leaving the app during the write locks it again.
  enter(next);
  await setLockState(next);
}
