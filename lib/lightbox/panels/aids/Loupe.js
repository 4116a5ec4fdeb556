import {useEffect} from 'react';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {usePatch} from '../../../picture/skia/use-patch';
import {MONOSPACE, RADIUS, SHADOW} from '../../../ui/theme';
import {clamp} from '../../stage/geometry';

const SIDE = 9;
const CELL = 11;
const WIDTH = SIDE * CELL + 8;
const HEIGHT = WIDTH + 20;
// Clear of the finger, and of the top bar.
const LIFT = 36;
const TOP = 64;
const RING = 16;

const styles = {
  loupe: {
    position: 'absolute',
    width: WIDTH,
    padding: 4,
    gap: 4,
    borderRadius: RADIUS,
    ...SHADOW,
  },
  pixels: {flexDirection: 'row', flexWrap: 'wrap'},
  pixel: {width: CELL, height: CELL},
  hex: {fontFamily: MONOSPACE, textAlign: 'center'},
  mark: {position: 'absolute', borderWidth: 1},
  middle: {
    left: Math.floor(SIDE / 2) * CELL - 1,
    top: Math.floor(SIDE / 2) * CELL - 1,
    width: CELL + 2,
    height: CELL + 2,
  },
  ring: {width: RING, height: RING, borderRadius: RING / 2},
};

function placeBeside({x, y}, stage) {
  const above = y - LIFT - HEIGHT;
  if (above >= TOP) {
    return {left: clamp(x - WIDTH / 2, 0, stage.width - WIDTH), top: above};
  }
  return {
    left: x > stage.width / 2 ? x - LIFT - WIDTH : x + LIFT,
    top: TOP,
  };
}

/** The picture's own pixels around `point`, which is `at` that place on stage. */
export default function Loupe({picture, at, stage, onPick, ...patch}) {
  const {colors} = useTheme();
  const {pixels, exact} = usePatch(picture, {...patch, side: SIDE});
  const hex = pixels[Math.floor(pixels.length / 2)];
  useEffect(() => {
    if (hex && exact) onPick(hex);
  }, [hex, exact, onPick]);

  const outlined = {
    borderColor: colors.guide,
    boxShadow: `0 0 0 1px ${colors.guideEdge}`,
  };
  const ring = {left: at.x - RING / 2, top: at.y - RING / 2};
  return (
    <>
      <View style={[styles.mark, styles.ring, outlined, ring]} />
      <View
        testID="loupe"
        style={[
          styles.loupe,
          {backgroundColor: colors.raised},
          placeBeside(at, stage),
        ]}>
        <View testID="swatch" style={styles.pixels}>
          {pixels.map((backgroundColor, index) => (
            // eslint-disable-next-line react/no-array-index-key -- a pixel is its place
            <View key={index} style={[styles.pixel, {backgroundColor}]} />
          ))}
          <View style={[styles.mark, styles.middle, outlined]} />
        </View>
        <Text variant="labelMedium" style={styles.hex}>
          {hex}
        </Text>
      </View>
    </>
  );
}
