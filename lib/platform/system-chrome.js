import {NavigationBar} from '@zoontek/react-native-navigation-bar';
import {StatusBar} from 'react-native';

/** Colours what the system draws around the app. */
export function paintSystemChrome({dark}) {
  const style = dark ? 'light-content' : 'dark-content';
  StatusBar.setBarStyle(style);
  NavigationBar.setBarStyle(style);
}
