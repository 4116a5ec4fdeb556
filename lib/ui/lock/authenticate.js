import i18next from 'i18next';

import {duringSystemUi} from '../../platform/away';
import {askOwner, checkDeviceLock} from '../../platform/device-lock';
import {currentSettings, saveSettings} from '../../state/current-settings';
import {getLockState, liftLock, lockNow} from '../../state/lock';
import {saving} from '../failures';
import {showToast} from '../overlays/toasts';

let asking = null;

async function prompt(known) {
  // Only its owner can have removed a phone's lock, and nothing is left to ask.
  if (currentSettings().lockEnabled && (await checkDeviceLock()) === 'noLock')
    return true;
  const {verified, passkey} = await duringSystemUi(
    askOwner({
      passkey: known,
      message: i18next.t('ui:lock.prompt'),
      cancel: i18next.t('ui:cancel'),
      appName: i18next.t('ui:lock.passkeyName'),
    }),
  );
  if (!verified) showToast(i18next.t('ui:lock.refused'));
  else if (passkey) saveSettings({lockPasskey: passkey});
  return verified;
}

// A double tap gets one prompt.
function ask(passkey) {
  asking ??= prompt(passkey)
    .catch(() => {
      showToast(i18next.t('ui:lock.failed'));
      return false;
    })
    .finally(() => {
      asking = null;
    });
  return asking;
}

/**
 * Asks the user to authenticate if the lock is on, and resolves to whether to go
 * on. It unlocks nothing, never rejects, and explains a refusal itself.
 */
export async function authenticate() {
  const {lockEnabled, lockPasskey} = currentSettings();
  return !lockEnabled || ask(lockPasskey);
}

/** Resolves to true once hidden and locked items may be shown. */
export async function unlock() {
  if (getLockState() !== 'locked') return true;
  return (await authenticate()) && saving(liftLock('unlocked'));
}

/** Making a passkey takes the same proof as using one, so it can replace a lost one. */
export async function unlockWithNewPasskey() {
  if (await ask(null)) await saving(liftLock('unlocked'));
}

/** Asked before the lock is turned on, to prove that the user will get back in. */
export const authenticateForLock = () => ask(null);

export async function setLockEnabled(lockEnabled) {
  if (!(await (lockEnabled ? authenticateForLock() : authenticate()))) return;
  saveSettings({lockEnabled});
  if (lockEnabled) lockNow();
  else await saving(liftLock('off'));
}
