import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const styles = {screen: {flex: 1}};

/** A tab's content, clear of the status bar and of a notch at the side. */
export default function Screen({style, children}) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
        style,
      ]}>
      {children}
    </View>
  );
}
