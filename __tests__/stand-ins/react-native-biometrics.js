import {NativeModules} from 'react-native';

/** The device's lock. `answer` is what the next prompts do. */
export const deviceLock = {
  reset() {
    Object.assign(deviceLock, {
      canAsk: true,
      hasPin: true,
      prompts: 0,
      answer: async () => ({success: true}),
    });
  },
};
deviceLock.reset();

// The app's own module, in SwitcherCover.kt.
NativeModules.SwitcherCover = {setCovered: jest.fn()};

export default function Biometrics({allowDeviceCredentials}) {
  this.isSensorAvailable = async () => ({available: deviceLock.canAsk});
  this.simplePrompt = ({promptMessage}) => {
    // iOS throws on an empty reason, and a PIN works only with this option.
    if (!promptMessage || !allowDeviceCredentials) throw new Error('Bad call');
    deviceLock.prompts += 1;
    return deviceLock.answer();
  };
}
