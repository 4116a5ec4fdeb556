import {useContext, useLayoutEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {DragContext} from './DragLayer';

const PULL = [-10, 10];
// The other way is left to the list that holds it.
const WAYS = {
  sideways: {start: {activeOffsetX: PULL}, touchAction: 'pan-y'},
  upright: {start: {activeOffsetY: PULL}, touchAction: 'pan-x'},
  any: {start: {minDistance: 24}, touchAction: 'none'},
};

const inWindow = ({absoluteX, absoluteY}) => ({x: absoluteX, y: absoluteY});

/**
 * Something that can be pulled onto the canvas, in one of WAYS. `ghost` follows
 * the finger, and `onDrop(stage, point)` gets the point of the canvas. Its child
 * is made by `children(unlessPulled)`, which wraps a press handler.
 */
export default function Pullable({way, ghost, onDrop, children}) {
  const drag = useContext(DragContext);
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = {ghost, onDrop};
  });
  // A browser also reports the end of a mouse drag as a click.
  const pulled = useRef(false);
  const letGo = useRef(null);
  const config = useMemo(
    () => ({
      disableReanimated: true,
      ...WAYS[way].start,
      onActivate: (event) => {
        // Input goes before timers, so the last drag's may not have run yet.
        clearTimeout(letGo.current);
        pulled.current = true;
        drag.move(inWindow(event));
        drag.start(latest.current.ghost);
      },
      onUpdate: (event) => drag.move(inWindow(event)),
      onDeactivate: (event) => {
        drag.end(
          latest.current.onDrop,
          event.canceled ? null : inWindow(event),
        );
        letGo.current = setTimeout(() => {
          pulled.current = false;
        });
      },
    }),
    [drag, way],
  );
  const gesture = usePanGesture(config);
  return (
    <GestureDetector gesture={gesture} touchAction={WAYS[way].touchAction}>
      <View collapsable={false}>
        {children((press) => () => pulled.current || press())}
      </View>
    </GestureDetector>
  );
}
