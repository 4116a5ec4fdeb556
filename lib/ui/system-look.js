// What the system draws follows the app's theme, or is dark while any dark scope
// is open.
import {useEffect, useState} from 'react';
import {Appearance} from 'react-native';

import {
  forceDarkAppearance,
  paintSystemChrome,
} from '../platform/system-chrome';
import {darkTheme, lightTheme} from './theme';

// A phone goes on reporting the forced scheme for a moment after it is lifted.
const HAND_BACK_MS = 500;

let appTheme = lightTheme;
let scopes = 0;
let handingBack;
const schemeReaders = new Set();

const paint = () => paintSystemChrome(scopes > 0 ? darkTheme : appTheme);

export function setAppTheme(theme) {
  appTheme = theme;
  paint();
}

/** Returns the call that leaves the scope. */
export function enterDarkScope() {
  scopes += 1;
  clearTimeout(handingBack);
  if (scopes === 1) forceDarkAppearance(true);
  paint();
  return () => {
    scopes -= 1;
    if (scopes > 0) return;
    forceDarkAppearance(false);
    paint();
    handingBack = setTimeout(
      () => schemeReaders.forEach((read) => read()),
      HAND_BACK_MS,
    );
  };
}

/** The scheme that the user chose for the device, never the one a scope forces. */
export function useSystemScheme() {
  const [scheme, setScheme] = useState(Appearance.getColorScheme);
  useEffect(() => {
    const read = () => scopes === 0 && setScheme(Appearance.getColorScheme());
    const subscription = Appearance.addChangeListener(read);
    schemeReaders.add(read);
    return () => {
      subscription.remove();
      schemeReaders.delete(read);
    };
  }, []);
  return scheme;
}
