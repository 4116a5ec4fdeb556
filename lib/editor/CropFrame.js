import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {HANDLES} from './crop';
import CropHandle from './CropHandle';

const styles = StyleSheet.create({
  passive: {position: 'absolute', pointerEvents: 'none'},
  outline: {borderWidth: 1},
});

/**
 * Shades what `crop` leaves out of a picture of `size`, and lets it be dragged.
 * It lies in the picture's parent, `at` its corner: on Android, a handle that
 * hung outside its own parent would get no touches.
 */
export default function CropFrame({crop, at, size, onChange}) {
  const {colors} = useTheme();
  const box = {
    left: at.left + crop.x * size.width,
    top: at.top + crop.y * size.height,
    width: crop.w * size.width,
    height: crop.h * size.height,
  };
  const shade = {
    borderColor: colors.cropShade,
    borderLeftWidth: crop.x * size.width,
    borderTopWidth: crop.y * size.height,
    borderRightWidth: Math.max(0, 1 - crop.x - crop.w) * size.width,
    borderBottomWidth: Math.max(0, 1 - crop.y - crop.h) * size.height,
  };
  return (
    <>
      <View style={[styles.passive, at, size, shade]} />
      <View
        style={[
          styles.passive,
          styles.outline,
          box,
          {borderColor: colors.outline},
        ]}
      />
      {Object.keys(HANDLES).map((name) => (
        <CropHandle key={name} {...{name, crop, box, size, onChange}} />
      ))}
    </>
  );
}
