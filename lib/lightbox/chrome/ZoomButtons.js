import {mdiFullscreen, mdiMinus, mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import IconButton from '../../ui/IconButton';
import {MONOSPACE, TARGET} from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import {useLightbox} from '../context';

const styles = {
  buttons: {flexDirection: 'row', alignItems: 'center'},
  level: {
    minWidth: TARGET + 4,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  percent: {fontFamily: MONOSPACE},
};

/** The zoom is shown against the original's pixels, and goes between them and fit. */
export default function ZoomButtons({stage: {settled, stops}}) {
  const {t} = useTranslation('lightbox');
  const {run} = useLightbox();
  const button = (command, icon) => (
    <IconButton
      icon={icon}
      label={t(`commands.${command}`)}
      onPress={() => run(command)}
    />
  );
  const jump = settled.zoom === 1 ? 'zoomToPixels' : 'zoomToFit';
  const percent = Math.round((100 * settled.zoom) / stops.pixels);
  return (
    <View style={styles.buttons}>
      {button('zoomOut', mdiMinus)}
      <Touchable
        aria-label={t('zoomLevel', {percent, action: t(`commands.${jump}`)})}
        style={styles.level}
        onPress={() => run(jump)}>
        <Text variant="labelMedium" style={styles.percent}>
          {t('zoom', {percent})}
        </Text>
      </Touchable>
      {button('zoomIn', mdiPlus)}
      <IconButton
        icon={mdiFullscreen}
        label={t('hideControls')}
        onPress={() => run('toggleControls')}
      />
    </View>
  );
}
