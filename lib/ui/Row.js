import {useId, useState} from 'react';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from './Icon';
import {TARGET} from './theme';
import Touchable from './Touchable';

const PADDING = 12;
const EDGE = 6;
const ICON = 20;
const INDENT = 16;
const MAX_DEPTH = 6;
const styles = {
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
    paddingTop: EDGE,
  },
  label: {flex: 1},
  note: {position: 'absolute', right: PADDING, pointerEvents: 'none'},
  aside: {top: 0, bottom: 0, justifyContent: 'center'},
};

/**
 * One choice in a list or menu. `detail` goes under the label, `aside` after it.
 * Both lie over the button and not in it, so that its spoken name is the label.
 */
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
  const {colors, fonts} = useTheme();
  const noteId = useId();
  const [noteSize, setNoteSize] = useState({
    width: 0,
    height: fonts.bodySmall.lineHeight,
  });
  const note = detail ?? aside;
  const special =
    (props.disabled && colors.disabledText) || (danger && colors.danger);
  const iconColor = props.selected ? colors.accent : colors.secondaryText;
  const left = PADDING + Math.min(depth, MAX_DEPTH) * INDENT;
  const room = {
    paddingLeft: left,
    paddingRight:
      PADDING + (detail || aside === undefined ? 0 : noteSize.width + EDGE),
    paddingBottom: EDGE + (detail ? noteSize.height : 0),
  };
  const under = {bottom: EDGE, left: left + (icon ? ICON + PADDING : 0)};
  return (
    <View style={style}>
      <Touchable
        aria-label={label}
        aria-current={props.selected || undefined}
        aria-describedby={note === undefined ? undefined : noteId}
        accessibilityState={{selected: props.selected}}
        style={[styles.row, room]}
        {...props}>
        {icon && <Icon name={icon} size={ICON} color={special || iconColor} />}
        <Text
          variant="bodyMedium"
          numberOfLines={2}
          style={[styles.label, special && {color: special}]}>
          {label}
        </Text>
        {trailing}
      </Touchable>
      {note !== undefined && (
        <View
          style={[styles.note, detail ? under : styles.aside]}
          onLayout={({nativeEvent}) => setNoteSize(nativeEvent.layout)}>
          <Text
            id={noteId}
            variant="bodySmall"
            style={{color: colors.secondaryText}}>
            {note}
          </Text>
        </View>
      )}
    </View>
  );
}
