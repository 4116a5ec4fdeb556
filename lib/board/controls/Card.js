import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RADIUS, SHADOW} from '../../ui/theme';

const styles = {
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    ...SHADOW,
  },
};

/** A row of controls that floats over the canvas. */
export default function Card({style, ...props}) {
  const {colors} = useTheme();
  return (
    <View
      {...props}
      style={[styles.card, {backgroundColor: colors.panel}, style]}
    />
  );
}
