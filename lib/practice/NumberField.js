import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import TextField from '../ui/fields/TextField';

const styles = {field: {flexGrow: 1, flexBasis: 120, gap: 4}};

/** A labelled whole number. `onChange` gets 0 for no text, and -1 for no number. */
export default function NumberField({
  label,
  value,
  placeholder = '',
  error,
  onChange,
}) {
  const {colors} = useTheme();
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="bodySmall"
        style={{color: colors.secondaryText}}>
        {label}
      </Text>
      <TextField
        label={label}
        placeholder={placeholder}
        inputMode="numeric"
        defaultValue={value > 0 ? String(value) : ''}
        error={error}
        onChangeText={(typed) =>
          onChange(/^\d{0,6}$/.test(typed.trim()) ? Number(typed) : -1)
        }
      />
    </View>
  );
}
