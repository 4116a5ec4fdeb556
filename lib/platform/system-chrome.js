import {NavigationBar} from '@zoontek/react-native-navigation-bar';
import {Appearance, StatusBar} from 'react-native';

/** Colours what the system draws around the app. */
export function paintSystemChrome({dark}) {
  const style = dark ? 'light-content' : 'dark-content';
  StatusBar.setBarStyle(style);
  NavigationBar.setBarStyle(style);
}

/** Darkens the share sheet and pickers, or hands them back to the system. */
export const forceDarkAppearance = (forced) =>
  Appearance.setColorScheme(forced ? 'dark' : 'unspecified');
