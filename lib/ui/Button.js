import {Pressable} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from './Icon';
import {RADIUS, TARGET} from './theme';

const styles = {
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  pressed: {opacity: 0.8},
};

function inkOf(colors, {disabled, danger, primary}) {
  if (disabled) return colors.disabledText;
  if (danger) return colors.danger;
  return primary ? colors.onFill : colors.accent;
}

/** `primary` is the one filled button of a screen or dialog. */
export default function Button({
  icon,
  primary,
  danger,
  style,
  children,
  ...props
}) {
  const {colors} = useTheme();
  const {disabled} = props;
  const color = inkOf(colors, {disabled, danger, primary});
  const fill = ({pressed, hovered}) => {
    if (primary) return disabled ? colors.divider : colors.fill;
    return (pressed || hovered) && !disabled ? colors.selected : undefined;
  };
  return (
    <Pressable
      role="button"
      {...props}
      style={(state) => [
        styles.button,
        {backgroundColor: fill(state)},
        primary && state.pressed && styles.pressed,
        style,
      ]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="labelLarge" style={[styles.label, {color}]}>
        {children}
      </Text>
    </Pressable>
  );
}
