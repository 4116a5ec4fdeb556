import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import Icon from './Icon';
import Tooltip from './overlays/Tooltip';
import {TARGET} from './theme';
import Touchable from './Touchable';

const HOVER_MS = 600;
const styles = {
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
};

/** `label` is its accessible name and its tooltip. Give `active` for a toggle. */
export default function IconButton({
  icon,
  label,
  active,
  color,
  style,
  onPress,
  ...props
}) {
  const {colors} = useTheme();
  const anchorRef = useRef(null);
  const timer = useRef(null);
  const [explained, setExplained] = useState(false);
  useEffect(() => () => clearTimeout(timer.current), []);

  const hideTooltip = () => {
    clearTimeout(timer.current);
    setExplained(false);
  };
  const ink = active ? colors.accent : (color ?? colors.text);
  return (
    <View ref={anchorRef} collapsable={false}>
      <Touchable
        aria-label={label}
        aria-pressed={active}
        accessibilityState={{selected: active}}
        style={[styles.button, style]}
        onHoverIn={() => {
          timer.current = setTimeout(() => setExplained(true), HOVER_MS);
        }}
        onHoverOut={hideTooltip}
        onPressIn={hideTooltip}
        onPress={(event) => {
          hideTooltip();
          onPress?.(event);
        }}
        {...props}>
        <Icon name={icon} color={props.disabled ? colors.disabledText : ink} />
      </Touchable>
      {explained && !props.disabled && (
        <Tooltip anchorRef={anchorRef}>{label}</Tooltip>
      )}
    </View>
  );
}
