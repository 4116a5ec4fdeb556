import {Text, useTheme} from 'react-native-paper';

import Icon from '../../../ui/Icon';
import Touchable from '../../../ui/Touchable';

const styles = {
  toggle: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderWidth: 1,
  },
};

export default function AidToggle({icon, label, on, onPress}) {
  const {colors} = useTheme();
  const borderColor = on ? colors.accent : colors.divider;
  return (
    <Touchable
      aria-pressed={on}
      accessibilityState={{selected: on}}
      selected={on}
      onPress={onPress}
      style={[styles.toggle, {backgroundColor: colors.raised, borderColor}]}>
      <Icon name={icon} color={on ? colors.accent : colors.secondaryText} />
      <Text variant="labelMedium">{label}</Text>
    </Touchable>
  );
}
