import {memo, useMemo, useRef} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useWide} from '../ui/use-wide';
import BoardCanvas from './BoardCanvas';
import DragLayer from './drag/DragLayer';
import {contains} from './geometry';
import {placeAt, placeInView} from './place';
import Tray from './tray/Tray';
import {useIncomingFiles} from './use-incoming-files';
import {useStageValue} from './use-stage-value';

const styles = {fill: {flex: 1}, beside: {flexDirection: 'row-reverse'}};

function placing(stage, canvasRef) {
  const place = (references) => placeInView(stage, references);
  const drop = (land, inWindow, onMiss) =>
    canvasRef.current.measureInWindow((x, y, w, h) => {
      if (contains({x, y, w, h}, inWindow)) {
        land(stage, {x: inWindow.x - x, y: inWindow.y - y});
      } else onMiss?.();
    });
  const receive = (references, inWindow) => {
    const land = (_, point) => placeAt(stage, references, point);
    if (inWindow && canvasRef.current)
      drop(land, inWindow, () => place(references));
    else place(references);
  };
  return {place, drop, receive};
}

/** The canvas with the tray: under it on a phone, and beside it on a tablet. */
function Workspace({stage}) {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const wide = useWide();
  const canvasRef = useRef(null);
  const {place, drop, receive} = useMemo(
    () => placing(stage, canvasRef),
    [stage],
  );
  useIncomingFiles(stage, receive);
  const typing = useStageValue(stage, () => Boolean(stage.typing));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <DragLayer onDrop={drop}>
        <View role="main" style={[styles.fill, wide && styles.beside]}>
          <View style={[styles.fill, {backgroundColor: colors.ground}]}>
            <BoardCanvas
              stage={stage}
              canvasRef={canvasRef}
              clearance={wide || typing ? bottom : 0}
            />
          </View>
          {/* A phone has no room for the tray, the keyboard and a note. */}
          <Tray hidden={typing && !wide} onPlace={place} />
        </View>
      </DragLayer>
    </KeyboardAvoidingView>
  );
}

export default memo(Workspace);
