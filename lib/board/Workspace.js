import {useMemo, useRef} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useWide} from '../ui/use-wide';
import BoardCanvas from './BoardCanvas';
import {contains} from './geometry';
import {placeAt, placeInView} from './place';
import TileDrag from './tray/TileDrag';
import Tray from './tray/Tray';

const styles = {fill: {flex: 1}, beside: {flexDirection: 'row-reverse'}};

/** The canvas with the tray: under it on a phone, and beside it on a tablet. */
export default function Workspace({stage, onOpen}) {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const wide = useWide();
  const canvasRef = useRef(null);
  const {place, drop} = useMemo(
    () => ({
      place: (reference) => placeInView(stage, reference),
      drop: (reference, inWindow) =>
        canvasRef.current.measureInWindow((x, y, w, h) => {
          if (!contains({x, y, w, h}, inWindow)) return;
          placeAt(stage, reference, {x: inWindow.x - x, y: inWindow.y - y});
        }),
    }),
    [stage],
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <TileDrag onDrop={drop}>
        <View role="main" style={[styles.fill, wide && styles.beside]}>
          <View style={[styles.fill, {backgroundColor: colors.ground}]}>
            <BoardCanvas
              stage={stage}
              canvasRef={canvasRef}
              clearance={wide ? bottom : 0}
              onOpen={onOpen}
            />
          </View>
          <Tray onPlace={place} />
        </View>
      </TileDrag>
    </KeyboardAvoidingView>
  );
}
