import {NativeEventEmitter, NativeModules} from 'react-native';
import {getPowerState} from 'react-native-device-info';

// Not `isBatteryCharging`: that is false for a full battery on its charger, and
// Android says 'unknown' while it holds the charge back.
export const isPowered = async () =>
  (await getPowerState()).batteryState !== 'unplugged';

export function onPowerChange(listener) {
  new NativeEventEmitter(NativeModules.RNDeviceInfo).addListener(
    'RNDeviceInfo_powerStateDidChange',
    listener,
  );
}
