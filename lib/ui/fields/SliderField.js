import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Slider from './Slider';

const styles = {
  field: {flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {minWidth: 76},
  slider: {flex: 1},
  value: {minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums']},
};

/** A `Slider` between its label and its `valueText`. */
export default function SliderField(props) {
  const {colors} = useTheme();
  const {label, valueText} = props;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      <Slider {...props} style={styles.slider} />
      <Text
        aria-hidden
        variant="bodyMedium"
        style={[styles.value, {color: colors.secondaryText}]}>
        {valueText}
      </Text>
    </View>
  );
}
