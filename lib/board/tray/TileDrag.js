import {createContext, useMemo, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import Thumbnail from '../../ui/grid/Thumbnail';

const SIDE = 120;
const styles = StyleSheet.create({
  fill: {flex: 1},
  ghost: {
    position: 'absolute',
    left: -SIDE / 2,
    top: -SIDE / 2,
    opacity: 0.8,
    pointerEvents: 'none',
  },
});

/** `{start(reference), move(point), end(reference, point)}`, in window points. */
export const TileDragContext = createContext(null);

/** Shows a dragged tile's picture over its children, and says where it is dropped. */
export default function TileDrag({onDrop, children}) {
  const frame = useRef(null);
  const [dragged, setDragged] = useState(null);
  const [position] = useState(() => new Animated.ValueXY());
  const drag = useMemo(
    () => ({
      start(reference) {
        frame.current.measureInWindow((x, y) =>
          position.setOffset({x: -x, y: -y}),
        );
        setDragged(reference);
      },
      move: (point) => position.setValue(point),
      end(reference, point) {
        setDragged(null);
        if (point) onDrop([reference], point);
      },
    }),
    [onDrop, position],
  );
  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <TileDragContext value={drag}>{children}</TileDragContext>
      {dragged && (
        <Animated.View
          style={[styles.ghost, {transform: position.getTranslateTransform()}]}>
          <Thumbnail reference={dragged} width={SIDE} height={SIDE} />
        </Animated.View>
      )}
    </View>
  );
}
