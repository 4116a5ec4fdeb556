import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {TARGET} from '../theme';
import {useDrag} from '../use-drag';

const THUMB = 18;
const SLOP = 4;
const KEY_STEPS = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const styles = StyleSheet.create({
  slider: {
    height: TARGET,
    minWidth: TARGET,
    paddingHorizontal: THUMB / 2,
    cursor: 'pointer',
    touchAction: 'pan-y',
    userSelect: 'none',
  },
  rail: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
  line: {height: 2},
  filled: {position: 'absolute', height: 4, borderRadius: 2},
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: THUMB / 2,
    borderWidth: 2,
  },
});

/**
 * `onChange` follows the thumb; `onStart` and `onEnd(value)` come before and
 * after each drag, tap or key. The line is filled from `origin` to the value,
 * unless a `track` element takes its place. `valueText` is what is read out.
 */
export default function Slider({
  label,
  value,
  valueText,
  min = 0,
  max = 100,
  step = 1,
  origin = min,
  track,
  disabled,
  style,
  onChange,
  onStart,
  onEnd,
}) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  // The last value of the drag under way, or null.
  const dragged = useRef(null);

  const snap = (raw) => {
    const stepped = min + Math.round((raw - min) / step) * step;
    return Number(Math.min(max, Math.max(min, stepped)).toPrecision(12));
  };
  const valueAt = (x) =>
    snap(min + ((x - THUMB / 2) / (width - THUMB)) * (max - min));
  const jumpTo = (next) => {
    onStart?.();
    onChange(next);
    onEnd?.(next);
  };

  // Nothing changes until it is clear that the touch is no scroll.
  const drag = useDrag({
    yields: () => dragged.current === null,
    onMove({x, dx, dy}) {
      if (dragged.current === null) {
        if (Math.abs(dx) < Math.max(SLOP, Math.abs(dy))) return;
        onStart?.();
      }
      if (valueAt(x) === dragged.current) return;
      dragged.current = valueAt(x);
      onChange(dragged.current);
    },
    onEnd({x, dy, cancelled}) {
      if (dragged.current !== null) onEnd?.(dragged.current);
      else if (!cancelled && Math.abs(dy) < 2 * SLOP) jumpTo(valueAt(x));
      dragged.current = null;
    },
  });
  const nudge = (steps) => jumpTo(snap(value + steps * step));
  const input = {
    ...drag,
    tabIndex: 0,
    onKeyDown(event) {
      if (!KEY_STEPS[event.key]) return;
      event.preventDefault();
      nudge(KEY_STEPS[event.key] * (event.shiftKey ? 10 : 1));
    },
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({nativeEvent: {actionName}}) =>
      nudge(actionName === 'increment' ? 1 : -1),
  };

  const percent = (at) => (max > min ? (100 * (at - min)) / (max - min) : 0);
  const ink = disabled ? colors.disabledText : colors.accent;
  const filled = {
    left: `${percent(Math.min(origin, value))}%`,
    right: `${100 - percent(Math.max(origin, value))}%`,
    backgroundColor: ink,
  };
  const thumb = {
    left: `${percent(value)}%`,
    backgroundColor: track ? colors.text : ink,
    borderColor: colors.panel,
  };
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={[styles.slider, style]}
      {...(!disabled && input)}>
      <View style={styles.rail}>
        {track ?? (
          <>
            <View style={[styles.line, {backgroundColor: colors.outline}]} />
            <View style={[styles.filled, filled]} />
          </>
        )}
        <View style={[styles.thumb, thumb]} />
      </View>
    </View>
  );
}
