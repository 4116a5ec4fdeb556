import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** Keeps the screen on. Returns the call that lets it sleep again. */
export function keepAwake() {
  activateKeepAwake();
  return deactivateKeepAwake;
}
