import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {TARGET} from '../theme';
import Touchable from '../Touchable';

const styles = {
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
    marginHorizontal: -8,
  },
  label: {flex: 1},
  track: {width: 44, padding: 3, borderRadius: 13},
  thumb: {width: 20, height: 20, borderRadius: 10},
};

/** The whole row is the switch: the system's own is too small a target in a browser. */
export default function SwitchRow({label, value, disabled, onChange}) {
  const {colors} = useTheme();
  const offColor = disabled ? colors.divider : colors.outline;
  const track = {
    backgroundColor: value ? colors.accent : offColor,
    alignItems: value ? 'flex-end' : 'flex-start',
  };
  // In a browser, only Enter presses what is not a button.
  const toggleOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !disabled) onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      style={styles.row}
      onKeyDown={toggleOnSpace}
      onPress={() => onChange(!value)}>
      <Text
        variant="bodyMedium"
        style={[styles.label, disabled && {color: colors.disabledText}]}>
        {label}
      </Text>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, {backgroundColor: colors.panel}]} />
      </View>
    </Touchable>
  );
}
