import {useLayoutEffect} from 'react';
import {View} from 'react-native';

import {enterDarkScope} from './system-look';
import {darkTheme} from './theme';
import ThemeScope from './ThemeScope';

const styles = {scope: {flex: 1, backgroundColor: darkTheme.colors.ground}};

/**
 * Fills its parent. Everything inside is dark whatever the app's theme, and so
 * is what the system draws, until the last scope has closed. Other props go to
 * the view that holds the children, their dialogs and the toasts.
 */
export default function DarkScope({style, children, ...props}) {
  // Before the first frame is painted.
  useLayoutEffect(enterDarkScope, []);
  return (
    <View {...props} style={[styles.scope, style]}>
      <ThemeScope theme={darkTheme}>{children}</ThemeScope>
    </View>
  );
}
