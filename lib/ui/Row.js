import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from './Icon';
import {TARGET} from './theme';
import Touchable from './Touchable';

const INDENT = 16;
const MAX_DEPTH = 6;
const styles = {
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  texts: {flex: 1},
};

/** One choice in a list or menu. `detail` goes under the label, `aside` after it. */
export default function Row({
  icon,
  label,
  detail,
  aside,
  trailing,
  depth = 0,
  danger,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const secondary = {color: colors.secondaryText};
  const special =
    (props.disabled && colors.disabledText) || (danger && colors.danger);
  const iconColor = props.selected ? colors.accent : colors.secondaryText;
  return (
    <Touchable
      aria-label={label}
      aria-current={props.selected || undefined}
      accessibilityState={{selected: props.selected}}
      accessibilityHint={detail}
      style={[
        styles.row,
        {paddingLeft: 12 + Math.min(depth, MAX_DEPTH) * INDENT},
        style,
      ]}
      {...props}>
      {icon && <Icon name={icon} size={20} color={special || iconColor} />}
      <View style={styles.texts}>
        <Text
          variant="bodyMedium"
          numberOfLines={2}
          style={special && {color: special}}>
          {label}
        </Text>
        {detail && (
          <Text variant="bodySmall" style={secondary}>
            {detail}
          </Text>
        )}
      </View>
      {aside !== undefined && (
        <Text variant="bodySmall" style={secondary}>
          {aside}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}
