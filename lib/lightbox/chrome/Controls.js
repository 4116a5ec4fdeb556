import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FADE_MS} from '../../ui/theme';
import BottomBar from './BottomBar';
import ShowControls from './ShowControls';
import TopBar from './TopBar';

const MIN_HEIGHT_FOR_BOTH_BARS = 180;
// Bars fade one by one: in the browser an animated view loses 'box-none'.
const styles = StyleSheet.create({
  controls: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  gone: {display: 'none'},
});

/** Fades a view out and then takes it off the screen, with its state kept. */
function useFade(shown) {
  const duration = FADE_MS * useTheme().animation.scale;
  const opacity = useSharedValue(1);
  const [faded, setFaded] = useState(false);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    opacity.set(withTiming(shown ? 1 : 0, {duration, easing}));
    if (shown) setFaded(false);
    const timer = !shown && setTimeout(() => setFaded(true), duration);
    return () => clearTimeout(timer);
  }, [shown, duration, opacity]);
  const fading = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return {fading, gone: faded && !shown};
}

/** Everything that floats over the picture. */
export default function Controls({shown, panels, ...props}) {
  const {sequence, stage, openPanel, overSheet} = props;
  const insets = useSafeAreaInsets();
  const {fading, gone} = useFade(shown);
  const sides = {
    paddingLeft: insets.left,
    paddingRight: openPanel && !overSheet ? 0 : insets.right,
  };
  const at = (edge) => panels.filter(({place}) => place === edge);
  return (
    <>
      <View style={[styles.controls, gone && styles.gone]}>
        <Animated.View
          style={fading}
          onLayout={({nativeEvent: {layout}}) =>
            stage.measureBar('top', layout.height)
          }>
          <TopBar
            sequence={sequence}
            panels={at('top')}
            openPanel={openPanel}
            insets={{...sides, paddingTop: insets.top}}
          />
        </Animated.View>
        {stage.frame.stage.height >= MIN_HEIGHT_FOR_BOTH_BARS && (
          <BottomBar
            {...props}
            fading={fading}
            panels={at('bottom')}
            insets={{...sides, paddingBottom: overSheet ? 0 : insets.bottom}}
          />
        )}
      </View>
      {gone && <ShowControls />}
    </>
  );
}
