import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from './Icon';
import {RADIUS, TARGET} from './theme';
import Touchable from './Touchable';

const styles = {
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
  },
  swatch: {width: 18, height: 18, borderRadius: RADIUS, borderWidth: 1},
  label: {flexShrink: 1},
};

export default function Chip({
  icon,
  swatch,
  trailingIcon,
  style,
  children,
  ...props
}) {
  const {colors} = useTheme();
  const borderColor = props.selected ? colors.accent : colors.divider;
  return (
    <Touchable
      style={[
        styles.chip,
        {backgroundColor: colors.raised, borderColor},
        style,
      ]}
      {...props}>
      {swatch && (
        <View
          style={[
            styles.swatch,
            {backgroundColor: swatch, borderColor: colors.outline},
          ]}
        />
      )}
      {icon && <Icon name={icon} size={16} color={colors.accent} />}
      <Text
        variant="bodyMedium"
        numberOfLines={1}
        style={[styles.label, props.disabled && {color: colors.disabledText}]}>
        {children}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={colors.secondaryText} />
      )}
    </Touchable>
  );
}
