import {useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {GLIDE} from './camera';

const GAP = 24;
const RESISTANCE = 0.3;

/**
 * The row of pages, and its `position` in pages. A swipe moves the track and
 * leaves each page in its place on it, so React and the UI thread need not agree
 * on a frame. A key or a button swaps the pages and leaves the track still.
 */
export function useTrack({hasPrevious, hasNext, step}, width) {
  const span = width + GAP;
  const [turns, setTurns] = useState(0);
  const position = useSharedValue(0);
  const target = useSharedValue(0);

  const turned = (direction) => {
    setTurns((old) => old + direction);
    step(direction);
  };
  const canTurn = (direction) => {
    'worklet';

    return direction > 0 ? hasNext : hasPrevious;
  };

  /** `change` is the finger's last step, and `distance` all of its way. */
  const slide = (change, distance) => {
    'worklet';

    const give = canTurn(-distance) ? 1 : RESISTANCE;
    position.set(position.get() - (give * change) / span);
  };

  /** To the next page (1), the previous (-1), or back to this one (0). */
  const turn = (direction) => {
    'worklet';

    if (direction !== 0 && canTurn(direction)) {
      target.set(target.get() + direction);
      scheduleOnRN(turned, direction);
    }
    position.set(withTiming(target.get(), GLIDE));
  };

  return {span, turns, position, slide, turn};
}
