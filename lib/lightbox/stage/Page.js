import {memo, useDeferredValue, useMemo} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useAwaitsAccess} from '../../ui/links/use-link-status';
import {viewerOf} from '../viewers';
import AbsentFile from '../viewers/AbsentFile';
import image from '../viewers/image';

// How much a picture has shrunk when it is pulled down by the stage's height.
const SHRINK = 0.4;
const styles = {
  page: {
    position: 'absolute',
    top: 0,
    overflow: 'hidden',
    // Lets the browser start to draw a page while it waits out of sight.
    willChange: 'transform',
  },
};

/** One reference at its `place` on the track. Only the `active` one has its own viewer. */
function Page({place, span, position, lift, fitWidth, fitHeight, ...props}) {
  const {reference, active, stage} = props;
  const {Viewer} = active ? viewerOf(reference) : image;
  const awaitsAccess = useAwaitsAccess(reference);
  const fit = useMemo(
    () => ({width: fitWidth, height: fitHeight}),
    [fitWidth, fitHeight],
  );
  const moved = useAnimatedStyle(() => ({
    transform: [
      {translateX: -position.get() * span},
      {translateY: lift.get()},
      {scale: 1 - (SHRINK * Math.max(0, lift.get())) / stage.height},
    ],
  }));
  // A page that joins out of sight does not hold up the turn that brought it.
  const mounted = useDeferredValue(true, active);
  if (!mounted && !active) return null;
  return (
    <Animated.View
      testID={active ? 'current-page' : 'ready-page'}
      aria-hidden={!active}
      style={[styles.page, stage, {left: place * span}, moved]}>
      {reference.missing || awaitsAccess ? (
        <AbsentFile
          reference={reference}
          active={active}
          awaitsAccess={awaitsAccess}
        />
      ) : (
        // A linked file may be moved or repainted while it is on show.
        <Viewer
          key={reference.uri + reference.contentHash}
          {...props}
          fit={fit}
        />
      )}
    </Animated.View>
  );
}

export default memo(Page);
