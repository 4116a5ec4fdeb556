// Tells leaving the app from a visit to the system's own prompt, picker or share sheet.
import {AppState, Platform} from 'react-native';

// The user can go on from a picker to anywhere, and the app hears nothing of it.
const LONGEST_VISIT_MS = 5 * 60 * 1000;
// Android hands over a picker's result just before the app is active again.
const RETURN_MS = 2000;

let visits = 0;
let visitEndedAt = 0;

/** Waits for `answer`, the promise of something that the system is showing. */
export function duringSystemUi(answer) {
  visits += 1;
  return Promise.resolve(answer).finally(() => {
    visits -= 1;
    visitEndedAt = Date.now();
  });
}

const overstayed = (since) =>
  Date.now() - since > LONGEST_VISIT_MS ||
  (visits === 0 && Date.now() - visitEndedAt > RETURN_MS);

/** Calls `listener` when the user has left the app. Returns a function that stops it. */
export function onLeave(listener) {
  let visitingSince = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      // iOS shows all of these inside the app, so there the background is real.
      if (visits > 0 && Platform.OS !== 'ios') visitingSince ??= Date.now();
      else listener();
    } else if (state === 'active' && visitingSince !== null) {
      if (overstayed(visitingSince)) listener();
      visitingSince = null;
    }
  });
  return () => subscription.remove();
}
