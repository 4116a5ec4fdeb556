import {useEffect, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {useTheme} from 'react-native-paper';

import {FADE_MS} from '../theme';

/** Fades in when mounted, and at once when the user asks for reduced motion. */
export default function Fade({style, ...props}) {
  const {scale} = useTheme().animation;
  const [opacity] = useState(() => new Animated.Value(scale ? 0 : 1));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_MS * scale,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, scale]);
  return <Animated.View {...props} style={[style, {opacity}]} />;
}
