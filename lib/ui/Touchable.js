import {Pressable} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RADIUS} from './theme';

const styles = {base: {borderRadius: RADIUS}};

/**
 * A button of any content, which shows that it is hovered, pressed or `selected`.
 * A `tint` is a fill that stays through all three.
 */
export default function Touchable({selected, tint, style, ...props}) {
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed, hovered}) => [
        styles.base,
        style,
        (selected || ((pressed || hovered) && !props.disabled)) && {
          backgroundColor: colors.selected,
        },
        tint && {backgroundColor: tint, opacity: pressed ? 0.8 : 1},
      ]}
    />
  );
}
