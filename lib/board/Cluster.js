import {mdiArrowExpand} from '@mdi/js';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Fade from '../ui/Fade';
import IconButton from '../ui/IconButton';
import {MONOSPACE, RADIUS, SHADOW} from '../ui/theme';
import CommandButton from './CommandButton';

const styles = StyleSheet.create({
  cluster: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    alignItems: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    ...SHADOW,
  },
  zoom: {minWidth: 40, textAlign: 'center', fontFamily: MONOSPACE},
});

/** Its own component, so that a pinch renders nothing else. */
function Zoom({stage}) {
  const {t} = useTranslation('board');
  const percent = useSyncExternalStore(stage.subscribe, () =>
    Math.round(stage.camera.zoom * 100),
  );
  return (
    <Text testID="board-zoom" variant="bodyMedium" style={styles.zoom}>
      {t('canvas.zoom', {percent})}
    </Text>
  );
}

/** The controls that float at the canvas's bottom right, `clearance` further up. */
export default function Cluster({stage, clearance, hasSelection, onOpen}) {
  const {t} = useTranslation('board');
  const card = [styles.card, {backgroundColor: useTheme().colors.panel}];
  return (
    <View style={[styles.cluster, {marginBottom: clearance}]}>
      {hasSelection && (
        <Fade style={card}>
          {onOpen && (
            <IconButton
              icon={mdiArrowExpand}
              label={t('commands.open')}
              onPress={onOpen}
            />
          )}
          <CommandButton name="remove" stage={stage} />
        </Fade>
      )}
      <View style={card}>
        <CommandButton name="zoomOut" stage={stage} />
        <Zoom stage={stage} />
        <CommandButton name="zoomIn" stage={stage} />
        <CommandButton name="fit" stage={stage} />
      </View>
    </View>
  );
}
