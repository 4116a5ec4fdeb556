import {mdiContentCopy, mdiEyedropperVariant} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {hasTiles} from '../../../picture';
import Chip from '../../../ui/Chip';
import {copyColour} from '../../../ui/colour/copy-colour';
import IconButton from '../../../ui/IconButton';
import {MONOSPACE, RADIUS, TARGET} from '../../../ui/theme';
import {useLightbox} from '../../context';
import {StageOverlay, useShownPicture} from '../../slots';
import PickArea from './PickArea';

const styles = {
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  swatch: {width: TARGET, height: TARGET, borderRadius: RADIUS, borderWidth: 1},
  text: {flex: 1},
  hex: {fontFamily: MONOSPACE},
};

/** While it is on, touches on the stage pick a colour and do not move the picture. */
export default function Eyedropper({reference}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'aids'});
  const {colors} = useTheme();
  const {look} = useLightbox();
  const picture = useShownPicture();
  const [on, setOn] = useState(false);
  // With no frame or page on stage, the reference's picture is only its poster.
  const pickable = hasTiles(picture);
  const [hex, setHex] = useState(null);
  return (
    <View style={styles.row}>
      <Chip
        icon={mdiEyedropperVariant}
        aria-pressed={on}
        accessibilityState={{selected: on}}
        selected={on}
        onPress={() => setOn(!on)}>
        {t('eyedropper')}
      </Chip>
      {hex && (
        <>
          <View
            testID="swatch"
            style={[
              styles.swatch,
              {backgroundColor: hex, borderColor: colors.outline},
            ]}
          />
          <Text
            selectable
            variant="bodyMedium"
            style={[styles.text, styles.hex]}>
            {hex}
          </Text>
          <IconButton
            icon={mdiContentCopy}
            label={t('copy', {hex})}
            onPress={() => copyColour(hex)}
          />
        </>
      )}
      {on && !hex && (
        <Text
          variant="bodySmall"
          style={[styles.text, {color: colors.secondaryText}]}>
          {t(picture.kind === 'video' ? 'pauseHint' : 'eyedropperHint')}
        </Text>
      )}
      {on && pickable && (
        <StageOverlay>
          {(view) => (
            <PickArea
              key={reference.id}
              {...view}
              picture={picture}
              aids={look.shownAids}
              backing={look.backing}
              onPick={setHex}
            />
          )}
        </StageOverlay>
      )}
    </View>
  );
}
