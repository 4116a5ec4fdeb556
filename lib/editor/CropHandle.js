import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {TARGET} from '../ui/theme';
import {ARROWS, useDrag} from '../ui/use-drag';
import {dragCrop, HANDLES} from './crop';

const KEY_STEP = 0.01;
const LEAST_DP = 24;
const MARK = 20;
const THICK = 3;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    cursor: 'pointer',
    touchAction: 'none',
    userSelect: 'none',
  },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    pointerEvents: 'none',
  },
});

/** A bracket or a bar, just outside the crop. */
function markStyle({x, y}) {
  const offset = (share) => TARGET / 2 - THICK - share * (MARK - 2 * THICK);
  return {
    left: offset(x),
    top: offset(y),
    borderLeftWidth: x === 0 ? THICK : 0,
    borderRightWidth: x === 1 ? THICK : 0,
    borderTopWidth: y === 0 ? THICK : 0,
    borderBottomWidth: y === 1 ? THICK : 0,
  };
}

/** One of `HANDLES`. `box` is the crop in dp, on a picture of `size`. */
export default function CropHandle({name, crop, box, size, onChange}) {
  const {t} = useTranslation('editor');
  const {colors} = useTheme();
  const handle = HANDLES[name];
  const least = {w: LEAST_DP / size.width, h: LEAST_DP / size.height};
  const move = (from, way) => onChange(dragCrop(from, name, way, least));
  const nudge = ({x, y}, steps) =>
    move(crop, {x: x * steps * KEY_STEP, y: y * steps * KEY_STEP});

  const start = useRef(crop);
  const drag = useDrag({
    onStart() {
      start.current = crop;
    },
    onMove: ({dx, dy}) =>
      move(start.current, {x: dx / size.width, y: dy / size.height}),
  });
  const place =
    name === 'whole'
      ? box
      : {
          left: box.left + handle.x * box.width - TARGET / 2,
          top: box.top + handle.y * box.height - TARGET / 2,
          width: TARGET,
          height: TARGET,
        };
  const share =
    handle.x === 0.5 ? crop.y + handle.y * crop.h : crop.x + handle.x * crop.w;

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t(`crop.${name}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * share)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        nudge({x: 1, y: 1}, actionName === 'increment' ? 5 : -5)
      }
      onKeyDown={({key, shiftKey}) =>
        ARROWS[key] && nudge(ARROWS[key], shiftKey ? 10 : 1)
      }
      style={[styles.handle, place]}
      {...drag}>
      <View
        style={[styles.mark, markStyle(handle), {borderColor: colors.accent}]}
      />
    </View>
  );
}
