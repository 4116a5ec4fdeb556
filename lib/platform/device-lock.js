import {NativeModules, Platform, Settings} from 'react-native';
import Biometrics from 'react-native-biometrics';
import {isPinOrFingerprintSet} from 'react-native-device-info';

const biometrics = new Biometrics({allowDeviceCredentials: true});

/** 'ready', or why the device cannot ask: 'noLock' or 'noBiometrics'. */
export async function checkDeviceLock() {
  if ((await biometrics.isSensorAvailable()).available) return 'ready';
  // Android 10 and older cannot ask for a PIN here.
  return (await isPinOrFingerprintSet()) ? 'noBiometrics' : 'noLock';
}

/** Shows the system's prompt. Resolves to `{verified}`, false when cancelled. */
export async function askOwner({message, cancel}) {
  const {success} = await biometrics.simplePrompt({
    promptMessage: message,
    cancelButtonText: cancel,
  });
  return {verified: success};
}

/** See SwitcherCover.kt and AppDelegate.swift. */
export function coverInSwitcher(covered) {
  if (Platform.OS === 'ios') Settings.set({coverInSwitcher: covered});
  else NativeModules.SwitcherCover.setCovered(covered);
}
