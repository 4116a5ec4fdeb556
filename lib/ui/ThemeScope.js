import {ThemeProvider as NavigationTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import {ThemeProvider} from 'react-native-paper';

import OverlayHost from './overlays/OverlayHost';
import ToastHost from './overlays/ToastHost';
import {useReducedMotion} from './use-reduced-motion';

/** Everything inside takes `theme`, its dialogs, menus and toasts included. */
export default function ThemeScope({theme, children}) {
  const reduced = useReducedMotion();
  const paperTheme = useMemo(
    () => ({...theme, animation: {scale: reduced ? 0 : 1}}),
    [theme, reduced],
  );
  return (
    <ThemeProvider theme={paperTheme}>
      <NavigationTheme value={theme.navigation}>
        <OverlayHost>{children}</OverlayHost>
        <ToastHost />
      </NavigationTheme>
    </ThemeProvider>
  );
}
