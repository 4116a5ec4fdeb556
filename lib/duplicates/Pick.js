import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiRadioboxBlank,
  mdiRadioboxMarked,
} from '@mdi/js';
import {Text, useTheme} from 'react-native-paper';

import Icon from '../ui/Icon';
import {TARGET} from '../ui/theme';
import Touchable from '../ui/Touchable';

const ICONS = {
  radio: [mdiRadioboxBlank, mdiRadioboxMarked],
  checkbox: [mdiCheckboxBlankOutline, mdiCheckboxMarked],
};

const styles = {
  pick: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  text: {flexShrink: 1},
};

/** A radio button or a checkbox, as `role` says. */
export default function Pick({role, checked, label, onPress, children}) {
  const {colors} = useTheme();
  const color = checked ? colors.accent : colors.secondaryText;
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={label}
      style={styles.pick}
      onPress={onPress}>
      <Icon name={ICONS[role][Number(checked)]} color={color} size={20} />
      <Text variant="labelLarge" style={[styles.text, {color}]}>
        {children}
      </Text>
    </Touchable>
  );
}
