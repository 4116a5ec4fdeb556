import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from '../Icon';
import {RADIUS, TARGET} from '../theme';

const styles = {
  field: {gap: 4},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  icon: {paddingLeft: 10},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 10,
    paddingVertical: 10,
    // Any smaller and an iPhone's browser zooms in on the field.
    fontSize: 16,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
};

/** `label` is the accessible name, and the placeholder unless there is another. */
export default function TextField({
  label,
  icon,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const {colors, dark, fonts} = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = (error && colors.danger) || (focused && colors.accent);
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.box,
          {backgroundColor: colors.raised, borderColor: edge || colors.outline},
          focused && {boxShadow: `inset 0 0 0 1px ${edge}`},
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={colors.secondaryText} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={dark ? 'dark' : 'light'}
          autoComplete="off"
          cursorColor={colors.accent}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            {color: colors.text, fontFamily: fonts.bodyLarge.fontFamily},
          ]}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="bodySmall" style={{color: colors.danger}}>
          {error}
        </Text>
      )}
    </View>
  );
}
