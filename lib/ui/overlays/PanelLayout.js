import {KeyboardAvoidingView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useWide} from '../use-wide';

// A sheet at full height leaves the screen's top bar in reach.
const TOP_BAR = 56;
const styles = {
  column: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  content: {flex: 1, overflow: 'hidden'},
};

/** Puts a `Panel` beside or under the children, and both clear of the keyboard. */
export default function PanelLayout({panel, children}) {
  const {top} = useSafeAreaInsets();
  const minHeight =
    top + TOP_BAR * Math.max(1, useWindowDimensions().fontScale);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={useWide() ? styles.row : styles.column}>
      <View style={[styles.content, {minHeight}]}>{children}</View>
      {panel}
    </KeyboardAvoidingView>
  );
}
