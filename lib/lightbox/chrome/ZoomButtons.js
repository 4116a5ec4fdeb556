import {mdiFullscreen, mdiMinus, mdiPlus} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {MONOSPACE, TARGET} from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import CommandButton from './CommandButton';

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
function ZoomButtons({zoom, ownPixels, run}) {
  const {t} = useTranslation('lightbox');
  const jump = zoom === 1 ? 'zoomToPixels' : 'zoomToFit';
  const percent = Math.round((100 * zoom) / ownPixels);
  return (
    <View style={styles.buttons}>
      <CommandButton command="zoomOut" run={run} icon={mdiMinus} />
      <Touchable
        aria-label={t('zoomLevel', {percent, action: t(`commands.${jump}`)})}
        style={styles.level}
        onPress={() => run(jump)}>
        <Text variant="labelMedium" style={styles.percent}>
          {t('zoom', {percent})}
        </Text>
      </Touchable>
      <CommandButton command="zoomIn" run={run} icon={mdiPlus} />
      <CommandButton
        command="toggleControls"
        run={run}
        icon={mdiFullscreen}
        label="hideControls"
      />
    </View>
  );
}

export default memo(ZoomButtons);
