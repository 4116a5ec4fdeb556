import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {getPlacedReferences} from '../db';
import {onWheel} from '../platform/wheel';
import {useQuery} from '../state/use-query';
import {withSkia} from '../ui/with-skia';
import CanvasNotice from './CanvasNotice';
import Cluster from './Cluster';
import {selectBoard, selectedItems} from './open-board';
import {createPointers} from './pointers';
import {selectTool} from './tools/select';

const Painting = withSkia(() => import('./render/Painting'));

const styles = {fill: {flex: 1, overflow: 'hidden'}};

// Only its raw pointers are used. Unlike a manual gesture, a pan ends by itself.
const feeding = (pointers) => ({
  disableReanimated: true,
  minDistance: 0,
  onTouchesDown: ({changedTouches}) => {
    Keyboard.dismiss();
    pointers.down(changedTouches);
  },
  onTouchesMove: ({changedTouches}) => pointers.move(changedTouches),
  onTouchesUp: ({changedTouches}) => pointers.up(changedTouches),
  onTouchesCancel: pointers.cancel,
});

/** The canvas and what floats over it. `onOpen` gets a reference's id. */
export default function BoardCanvas({stage, canvasRef, clearance, onOpen}) {
  const {t} = useTranslation('board');
  const {colors, dark} = useTheme();
  const board = useSelector(selectBoard);
  const references = useQuery(getPlacedReferences, [stage.referenceIds()]).data;
  const [first, ...others] = selectedItems(board);
  const opened = others.length === 0 && references?.get(first?.refId);

  const known = useRef(references);
  useEffect(() => {
    known.current = references;
  }, [references]);
  const pointers = useMemo(
    () =>
      createPointers(stage, selectTool, () => {
        const refId = selectedItems(stage.board())[0]?.refId;
        if (known.current?.get(refId)) onOpen(refId);
      }),
    [stage, onOpen],
  );
  useEffect(
    () => onWheel(canvasRef.current, pointers.wheel),
    [canvasRef, pointers],
  );

  const gesture = usePanGesture(useMemo(() => feeding(pointers), [pointers]));

  const items = t('items', {count: stage.items().length});
  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          ref={canvasRef}
          testID="board-canvas"
          accessible
          role="img"
          aria-label={t('canvas.label', {items})}
          collapsable={false}
          style={styles.fill}
          onLayout={({nativeEvent: {layout}}) =>
            // A covered screen measures as nothing in the browser.
            layout.height && stage.update({size: layout})
          }>
          <Painting
            key={dark}
            stage={stage}
            references={references}
            colors={colors}
          />
        </View>
      </GestureDetector>
      <CanvasNotice items={stage.items()} references={references} />
      <Cluster
        stage={stage}
        clearance={clearance}
        hasSelection={Boolean(first)}
        onOpen={opened ? () => onOpen(opened.id) : undefined}
      />
    </View>
  );
}
