import {mdiContentCopy, mdiMagnify} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {copyColour} from '../../../ui/colour/copy-colour';
import Row from '../../../ui/Row';
import {MONOSPACE, RADIUS} from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import {useLightbox} from '../../context';

const styles = {
  palette: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
  colour: {minWidth: '33.3%', padding: 4, gap: 2},
  swatch: {height: 32, borderRadius: RADIUS, borderWidth: 1},
  actions: {marginHorizontal: -8},
  hex: {fontFamily: MONOSPACE},
};

export default function Palette({colours}) {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  const {openPanel} = useLightbox();
  const [picked, setPicked] = useState(null);
  const chosen = colours.includes(picked) ? picked : colours[0];
  return (
    <>
      <View style={styles.palette}>
        {colours.map((hex) => (
          <Touchable
            key={hex}
            selected={hex === chosen}
            aria-pressed={hex === chosen}
            style={styles.colour}
            onPress={() => setPicked(hex)}>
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
      <View style={styles.actions}>
        <Row
          icon={mdiContentCopy}
          label={t('info.copyColour', {hex: chosen})}
          onPress={() => copyColour(chosen)}
        />
        <Row
          icon={mdiMagnify}
          label={t('info.searchColour')}
          onPress={() => openPanel('colour', {colour: chosen})}
        />
      </View>
    </>
  );
}
