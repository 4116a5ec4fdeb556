import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {fling, GLIDE, glideTo, jumpTo, poseOf} from './camera';
import {withinEdges} from './geometry';
import {gripOf, meaningOf, pinched, restingPose, swipeSign} from './swipes';

const INFO_GIVE = 0.25;

/** One finger pans, pages, closes or opens Info. Two pinch and pan. */
export function useDrag({enabled, stage, track, lift, onClose, onInfo}) {
  const {frame, camera, settle} = stage;
  const {max} = stage.stops;
  const {slide, turn} = track;
  const meaning = useSharedValue(null);
  const origin = useSharedValue({x: 0, y: 0});
  const focus = useSharedValue({x: 0, y: 0});
  const grip = useSharedValue(null);
  const coasting = useSharedValue(false);

  const putBack = () => {
    'worklet';

    turn(0);
    lift.set(withTiming(0, GLIDE));
  };
  const startPinch = () => {
    'worklet';

    if (meaning.get() === 'pinch') return;
    meaning.set('pinch');
    putBack();
  };
  const endPinch = () => {
    'worklet';

    const pose = restingPose(frame, poseOf(camera), focus.get(), max);
    glideTo(camera, pose);
    scheduleOnRN(settle, pose);
  };

  const pan = usePanGesture({
    enabled,
    minDistance: 10,
    averageTouches: true,
    onBegin: ({absoluteX, absoluteY}) => {
      meaning.set(null);
      origin.set({x: absoluteX, y: absoluteY});
      if (!coasting.get()) return;
      // A finger catches a picture that is still coasting.
      coasting.set(false);
      jumpTo(camera, poseOf(camera));
      scheduleOnRN(settle, poseOf(camera));
    },
    onActivate: ({absoluteX, absoluteY}) => {
      const {x, y} = origin.get();
      const way = {x: absoluteX - x, y: absoluteY - y};
      meaning.set(meaning.get() ?? meaningOf(frame, poseOf(camera), way));
    },
    onUpdate: ({
      changeX,
      changeY,
      translationX,
      translationY,
      numberOfPointers,
    }) => {
      if (numberOfPointers > 1) return;
      const {x, y, zoom} = poseOf(camera);
      const moved = {x: x + changeX, y: y + changeY, zoom};
      const kind = meaning.get();
      if (kind === 'pinch') jumpTo(camera, moved);
      if (kind === 'pan') jumpTo(camera, withinEdges(frame, moved));
      if (kind === 'page') slide(changeX, translationX);
      if (kind === 'close') lift.set(Math.max(0, translationY));
      if (kind === 'info') lift.set(Math.min(0, translationY) * INFO_GIVE);
    },
    onDeactivate: ({absoluteX, absoluteY, velocityX, velocityY, canceled}) => {
      const kind = meaning.get();
      const {x, y} = origin.get();
      const across = canceled ? 0 : swipeSign(absoluteX - x, velocityX);
      const down = canceled ? 0 : swipeSign(absoluteY - y, velocityY);
      if (kind === 'pinch') endPinch();
      else if (kind === 'page') turn(-across);
      else if (kind === 'pan') {
        const velocity = {x: velocityX, y: velocityY};
        scheduleOnRN(settle, fling(camera, frame, velocity, coasting));
      } else {
        putBack();
        if (kind === 'close' && down > 0) scheduleOnRN(onClose);
        if (kind === 'info' && down < 0) scheduleOnRN(onInfo);
      }
    },
  });

  // It follows the touches themselves: the recognised scale starts some 45 dp
  // late, and the picture would slip under the fingers.
  const pinch = usePinchGesture({
    enabled,
    onTouchesDown: ({allTouches}) => grip.set(gripOf(allTouches)),
    onTouchesUp: () => grip.set(null),
    onTouchesMove: ({allTouches}) => {
      const [from, to] = [grip.get(), gripOf(allTouches)];
      grip.set(to);
      if (!from || !to) return;
      startPinch();
      focus.set(to);
      jumpTo(camera, pinched(frame, poseOf(camera), {from, to}, max));
    },
    onFinalize: () => {
      grip.set(null);
      if (meaning.get() === 'pinch') endPinch();
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
