import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import ColourPicker from '../../ui/colour/ColourPicker';
import {useWide} from '../../ui/use-wide';
import NoteBar from '../notes/NoteBar';
import PaletteSheet from '../palettes/PaletteSheet';
import {useStageValue} from '../use-stage-value';
import CanvasNotice from './CanvasNotice';
import Cluster from './Cluster';
import ToolBar from './ToolBar';

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    padding: 10,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  top: {flex: 1, alignItems: 'center', gap: 10, pointerEvents: 'box-none'},
});

/** All that floats over the canvas, `clearance` above its bottom. */
function Controls({stage, clearance}) {
  const {t} = useTranslation('board');
  const typing = useStageValue(stage, () => stage.typing);
  const sheet = useStageValue(stage, () => stage.sheet);
  const wide = useWide();
  const closeSheet = () => stage.update({sheet: null});
  return (
    <View style={[styles.frame, {bottom: clearance}]}>
      <View style={styles.top}>
        {(!typing || wide) && <ToolBar stage={stage} />}
        {!typing && <CanvasNotice stage={stage} />}
      </View>
      {typing ? <NoteBar stage={stage} /> : <Cluster stage={stage} />}
      {sheet?.name === 'palette' && (
        <PaletteSheet
          stage={stage}
          item={sheet.item}
          point={sheet.point}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'colour' && (
        <ColourPicker
          title={t('colour')}
          initial={sheet.initial}
          onPick={sheet.onPick}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

export default memo(Controls);
