import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Gradient} from '../../platform/gradient';

export const FADE_HEIGHT = 16;
const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  top: {bottom: -FADE_HEIGHT},
  bottom: {top: -FADE_HEIGHT},
});

const FadingEdge = memo(({edge}) => {
  const {scrim, scrimMiddle, scrimEnd} = useTheme().colors;
  const fade =
    edge === 'top'
      ? {colors: [scrim, scrimMiddle, scrimEnd], locations: [0, 0.4, 1]}
      : {colors: [scrimEnd, scrimMiddle, scrim], locations: [0, 0.6, 1]};
  return <Gradient {...fade} style={[styles.fade, styles[edge]]} />;
});

/** A bar at the 'top' or 'bottom' `edge`: even under its controls, then fading. */
export default function Scrim({edge, style, children}) {
  const {scrim} = useTheme().colors;
  return (
    <View testID={`${edge}-bar`} style={{backgroundColor: scrim}}>
      <FadingEdge edge={edge} />
      <View style={style}>{children}</View>
    </View>
  );
}
