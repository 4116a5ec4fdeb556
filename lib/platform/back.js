import {BackHandler} from 'react-native';

let subscription;

/** Sends the system's Back to `goBack` while `depth` layers are open. */
export function claimBack(depth, goBack) {
  subscription?.remove();
  subscription =
    depth === 0
      ? null
      : BackHandler.addEventListener('hardwareBackPress', () => {
          goBack();
          return true;
        });
}
