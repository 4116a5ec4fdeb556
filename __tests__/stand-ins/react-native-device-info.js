import {DeviceEventEmitter, NativeModules} from 'react-native';
import {deviceLock} from 'react-native-biometrics';

NativeModules.RNDeviceInfo = {addListener() {}, removeListeners() {}};

export const battery = {
  /** 'unplugged', 'charging', 'full' or 'unknown'. */
  state: 'unplugged',
  change(batteryState) {
    battery.state = batteryState;
    DeviceEventEmitter.emit('RNDeviceInfo_powerStateDidChange', {batteryState});
  },
};

export const getPowerState = async () => ({batteryState: battery.state});

export const isPinOrFingerprintSet = async () => deviceLock.hasPin;
