import {Skia, SkiaPictureView} from '@shopify/react-native-skia';
import {useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {showPicture} from '../../platform/skia';
import {backingColors} from '../backings';
import {drawPicture} from './draw-picture';

const styles = StyleSheet.create({
  frame: {position: 'absolute', pointerEvents: 'none'},
});

/**
 * A canvas of `size` that draws a scene of draw-picture.js each time it renders.
 * `getPieces()` is called at that moment, since cached images come and go. While
 * none has loaded, the last drawing stays.
 */
export default function SceneCanvas({
  size,
  getPieces,
  backing,
  style,
  testID,
  ...scene
}) {
  const {colors} = useTheme();
  const view = useRef(null);
  const shown = useRef(null);
  useLayoutEffect(() => () => shown.current?.dispose(), []);
  useLayoutEffect(() => {
    const pieces = getPieces().filter(({image}) => image);
    if (pieces.length === 0) return;
    const recorder = Skia.PictureRecorder();
    drawPicture(recorder.beginRecording({x: 0, y: 0, ...size}), {
      ...scene,
      pieces,
      backing: backing && backingColors(colors, backing),
      gridColors: [colors.guide, colors.guideEdge],
    });
    shown.current?.dispose();
    shown.current = recorder.finishRecordingAsPicture();
    recorder.dispose();
    showPicture(view.current, shown.current);
  });
  return (
    <View testID={testID} style={[styles.frame, size, style]}>
      <SkiaPictureView ref={view} style={size} />
    </View>
  );
}
