import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from 'react-native-paper';

import {getPlacedReferences} from '../db';
import {useQuery} from '../state/use-query';
import ClipPlayer from './ClipPlayer';
import Controls from './controls/Controls';
import Painting from './LazyPainting';
import NoteEditor from './notes/NoteEditor';
import {useCanvasGesture} from './use-canvas-gesture';
import {useStageValue} from './use-stage-value';

const styles = {fill: {flex: 1, overflow: 'hidden'}};

/** Its own component, so that adding an item renders nothing else. */
function Surface({stage, canvasRef, children}) {
  const {t} = useTranslation('board');
  const count = useStageValue(stage, () => stage.items().length);
  return (
    <GestureDetector gesture={useCanvasGesture(stage, canvasRef)}>
      <View
        ref={canvasRef}
        testID="board-canvas"
        accessible
        role="img"
        aria-label={t('canvas.label', {items: t('items', {count})})}
        collapsable={false}
        style={styles.fill}
        onLayout={({nativeEvent: {layout}}) =>
          // A covered screen measures as nothing in the browser.
          layout.height && stage.update({size: layout})
        }>
        {children}
      </View>
    </GestureDetector>
  );
}

/** The canvas and what lies over it. */
export default function BoardCanvas({stage, canvasRef, clearance}) {
  const {colors, dark} = useTheme();
  const ids = useStageValue(stage, stage.referenceIds);
  const references = useQuery(getPlacedReferences, [ids]).data;
  useEffect(() => {
    if (references) stage.update({references});
  }, [stage, references]);
  const playing = useStageValue(stage, () => stage.playing);
  const typing = useStageValue(stage, () => stage.typing);
  return (
    <View style={styles.fill}>
      <Surface stage={stage} canvasRef={canvasRef}>
        <Painting
          key={dark}
          stage={stage}
          references={references}
          colors={colors}
        />
      </Surface>
      {playing && <ClipPlayer key={playing} stage={stage} id={playing} />}
      {typing && <NoteEditor key={typing.id} stage={stage} id={typing.id} />}
      <Controls stage={stage} clearance={clearance} />
    </View>
  );
}
