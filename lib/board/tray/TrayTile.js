import {memo, useContext, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import Tile from '../../ui/grid/Tile';
import {useWide} from '../../ui/use-wide';
import {TileDragContext} from './TileDrag';

const PULL = [-10, 10];

const inWindow = ({absoluteX, absoluteY}) => ({x: absoluteX, y: absoluteY});

/** A tile that can be pulled out of the tray, across the way that the tray scrolls. */
function TrayTile({reference, onPress, ...tile}) {
  const wide = useWide();
  const drag = useContext(TileDragContext);
  // A browser also reports the end of a mouse drag as a click.
  const pulled = useRef(false);
  const letGo = useRef(null);
  const config = useMemo(
    () => ({
      disableReanimated: true,
      ...(wide ? {activeOffsetX: PULL} : {activeOffsetY: PULL}),
      onActivate: (event) => {
        // Input goes before timers, so the last drag's may not have run yet.
        clearTimeout(letGo.current);
        pulled.current = true;
        drag.move(inWindow(event));
        drag.start(reference);
      },
      onUpdate: (event) => drag.move(inWindow(event)),
      onDeactivate: (event) => {
        drag.end(reference, event.canceled ? null : inWindow(event));
        letGo.current = setTimeout(() => {
          pulled.current = false;
        });
      },
    }),
    [drag, reference, wide],
  );
  const gesture = usePanGesture(config);
  return (
    <GestureDetector gesture={gesture} touchAction={wide ? 'pan-y' : 'pan-x'}>
      <View collapsable={false}>
        <Tile
          {...tile}
          reference={reference}
          onPress={() => pulled.current || onPress(reference)}
        />
      </View>
    </GestureDetector>
  );
}

export default memo(TrayTile);
