import {createContext, useMemo, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

export const GHOST_SIDE = 120;
const styles = StyleSheet.create({
  fill: {flex: 1},
  ghost: {
    position: 'absolute',
    left: -GHOST_SIDE / 2,
    top: -GHOST_SIDE / 2,
    width: GHOST_SIDE,
    height: GHOST_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.8,
    pointerEvents: 'none',
  },
});

/** `{start(ghost), move(point), end(land, point)}`, in window points. */
export const DragContext = createContext(null);

/** Shows what is dragged over its children, and calls `onDrop(land, point)`. */
export default function DragLayer({onDrop, children}) {
  const frame = useRef(null);
  const [ghost, setGhost] = useState(null);
  const [position] = useState(() => new Animated.ValueXY());
  const drag = useMemo(
    () => ({
      start(shown) {
        frame.current.measureInWindow((x, y) =>
          position.setOffset({x: -x, y: -y}),
        );
        setGhost(shown);
      },
      move: (point) => position.setValue(point),
      end(land, point) {
        setGhost(null);
        if (point) onDrop(land, point);
      },
    }),
    [onDrop, position],
  );
  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <DragContext value={drag}>{children}</DragContext>
      {ghost && (
        <Animated.View
          style={[styles.ghost, {transform: position.getTranslateTransform()}]}>
          {ghost}
        </Animated.View>
      )}
    </View>
  );
}
