import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RADIUS, TARGET} from '../theme';
import Touchable from '../Touchable';

const styles = {
  swatches: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
  target: {width: TARGET + 4, height: TARGET + 4, padding: 4},
  swatch: {flex: 1, borderRadius: RADIUS, borderWidth: 1},
};

export default function Swatches({colours, onPick}) {
  const {colors} = useTheme();
  return (
    <View style={styles.swatches}>
      {colours.map((hex) => (
        <Touchable
          key={hex}
          aria-label={hex}
          style={styles.target}
          onPress={() => onPick(hex)}>
          <View
            testID="swatch"
            style={[
              styles.swatch,
              {backgroundColor: hex, borderColor: colors.divider},
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}
