import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {copyColour} from '../../../ui/copy-colour';
import {MONOSPACE, RADIUS} from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

const styles = {
  palette: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
  colour: {minWidth: '33.3%', padding: 4, gap: 2},
  swatch: {height: 32, borderRadius: RADIUS, borderWidth: 1},
  hex: {fontFamily: MONOSPACE},
};

export default function Palette({colours}) {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  return (
    <View style={styles.palette}>
      {colours.map((hex) => (
        <Touchable
          key={hex}
          aria-label={t('info.copyColour', {hex})}
          style={styles.colour}
          onPress={() => copyColour(hex)}>
          <View
            testID="swatch"
            style={[
              styles.swatch,
              {backgroundColor: hex, borderColor: colors.divider},
            ]}
          />
          <Text
            variant="bodySmall"
            style={[styles.hex, {color: colors.secondaryText}]}>
            {hex}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
