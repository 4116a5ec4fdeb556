// Nothing is drawn while the camera moves: the canvases move with it. One holds
// the whole picture at its fitted size, and one the part on stage, sharp.
import {StyleSheet, useWindowDimensions} from 'react-native';

import CameraView from '../CameraView';
import {boundsOn, rectOf} from '../pieces';
import SceneCanvas from './SceneCanvas';

const CRISP_FROM = 2;
const styles = StyleSheet.create({
  passive: {pointerEvents: 'none'},
  hidden: {opacity: 0},
  // Two scales never cancel exactly, and a browser would blur by what is left.
  detail: {imageRendering: 'pixelated'},
});

export function WholeCanvas({stage, fit, camera, hidden, ...scene}) {
  return (
    <CameraView
      stage={stage}
      fit={fit}
      camera={camera}
      style={[styles.passive, hidden && styles.hidden]}>
      <SceneCanvas {...scene} size={fit} bounds={rectOf(fit)} />
    </CameraView>
  );
}

export function DetailCanvas({stage, fit, camera, settled, ...scene}) {
  const {scale} = useWindowDimensions();
  const bounds = boundsOn({stage, fit}, settled);
  const onScreenPixel = (dp) => Math.round(dp * scale) / scale;
  const {x, y, zoom} = settled;
  // Cancels the camera where it rests.
  const transform = [{scale: 1 / zoom}, {translateX: -x}, {translateY: -y}];
  return (
    <CameraView
      stage={stage}
      fit={stage}
      camera={camera}
      style={styles.passive}>
      <SceneCanvas
        {...scene}
        size={stage}
        bounds={{
          ...bounds,
          x: onScreenPixel(bounds.x),
          y: onScreenPixel(bounds.y),
        }}
        crisp={(bounds.width * scale) / scene.whole.width >= CRISP_FROM}
        style={[styles.detail, {transform}]}
      />
    </CameraView>
  );
}
