import {mdiCameraOutline, mdiRestore, mdiRotateOrbit} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {fileNameIn} from '../../../intake';
import Button from '../../../ui/Button';
import IconButton from '../../../ui/IconButton';
import {RADIUS} from '../../../ui/theme';
import CameraButtons from './CameraButtons';

const styles = {
  bar: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: 4,
    borderRadius: RADIUS,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  notice: {textAlign: 'center', paddingHorizontal: 12, paddingTop: 8},
};

export default function ModelBar({shown, saving, tell, onSave}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'model3d'});
  const {colors} = useTheme();
  const [expanded, setExpanded] = useState(false);
  const missing = shown?.missingFiles ?? [];
  return (
    <View
      testID="model-bar"
      style={[styles.bar, {backgroundColor: colors.panel}]}>
      {missing.length > 0 && (
        <Text
          variant="bodySmall"
          numberOfLines={2}
          style={[styles.notice, {color: colors.secondaryText}]}>
          {t('missing', {count: missing.length, name: fileNameIn(missing[0])})}
        </Text>
      )}
      {expanded && <CameraButtons tell={tell} style={styles.row} />}
      <View style={styles.row}>
        <IconButton
          icon={mdiRotateOrbit}
          label={t('camera')}
          active={expanded}
          disabled={!shown}
          onPress={() => setExpanded(!expanded)}
        />
        <Button
          icon={mdiRestore}
          disabled={!shown}
          onPress={() => tell('reset')}>
          {t('reset')}
        </Button>
        <Button
          icon={mdiCameraOutline}
          disabled={!shown || saving}
          onPress={onSave}>
          {t('save')}
        </Button>
      </View>
    </View>
  );
}
