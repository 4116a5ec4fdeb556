import Animated, {useAnimatedStyle} from 'react-native-reanimated';

const styles = {view: {position: 'absolute'}};

/**
 * A box of the `fit` size in the middle of the `stage`, moved by the `camera`:
 * shared values `zoom` (1 is fit), and `x` and `y`, the dp from the stage's
 * centre to the picture's.
 */
export default function CameraView({stage, fit, camera, style, ...props}) {
  const {x, y, zoom} = camera;
  const moved = useAnimatedStyle(() => ({
    transform: [
      {translateX: x.get()},
      {translateY: y.get()},
      {scale: zoom.get()},
    ],
  }));
  const place = {
    left: (stage.width - fit.width) / 2,
    top: (stage.height - fit.height) / 2,
    width: fit.width,
    height: fit.height,
  };
  return (
    <Animated.View {...props} style={[styles.view, place, style, moved]} />
  );
}
