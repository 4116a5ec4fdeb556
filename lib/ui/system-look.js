// What the system draws follows the app's theme, or is dark while any dark scope
// is open.
import {useEffect, useState} from 'react';
import {Appearance} from 'react-native';

import {shareHold} from '../basics/shared-hold';
import {
  forceDarkAppearance,
  paintSystemChrome,
} from '../platform/system-chrome';
import {darkTheme, lightTheme} from './theme';

// A phone goes on reporting the forced scheme for a moment after it is lifted.
const HAND_BACK_MS = 500;

let appTheme = lightTheme;
let inScope = false;
let handingBack;
const schemeReaders = new Set();

const paint = () => paintSystemChrome(inScope ? darkTheme : appTheme);

export function setAppTheme(theme) {
  appTheme = theme;
  paint();
}

/** Returns the call that leaves the scope. */
export const enterDarkScope = shareHold(() => {
  inScope = true;
  clearTimeout(handingBack);
  forceDarkAppearance(true);
  paint();
  return () => {
    inScope = false;
    forceDarkAppearance(false);
    paint();
    handingBack = setTimeout(
      () => schemeReaders.forEach((read) => read()),
      HAND_BACK_MS,
    );
  };
});

/** The scheme that the user chose for the device, never the one a scope forces. */
export function useSystemScheme() {
  const [scheme, setScheme] = useState(Appearance.getColorScheme);
  useEffect(() => {
    const read = () => !inScope && setScheme(Appearance.getColorScheme());
    const subscription = Appearance.addChangeListener(read);
    schemeReaders.add(read);
    return () => {
      subscription.remove();
      schemeReaders.delete(read);
    };
  }, []);
  return scheme;
}
