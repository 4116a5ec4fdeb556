import {View} from 'react-native';

import Chip from '../Chip';

const styles = {choice: {flexDirection: 'row', flexWrap: 'wrap', gap: 6}};

/** Picks one of a few `options`, each `{value, label, disabled}`. */
export default function Choice({label, options, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choice}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}>
          {option.label}
        </Chip>
      ))}
    </View>
  );
}
