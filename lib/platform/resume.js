import {AppState} from 'react-native';

/** Calls `listener` when the user comes back. Returns a function that stops it. */
export function onResume(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
