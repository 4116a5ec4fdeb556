import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {lazySkia, PictureView} from '../../../picture';
import {STOPS_GESTURES} from '../../../ui/theme';
import {ARROWS, useDrag} from '../../../ui/use-drag';
import {clamp, toPicture} from '../../stage/geometry';

const Loupe = lazySkia(() => import('./Loupe'));

const KEY_STEP = 4;
const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    ...STOPS_GESTURES,
    touchAction: 'none',
    userSelect: 'none',
  },
  passive: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

/** Covers the stage, and shows a loupe where it was last touched. */
export default function PickArea({picture, onPick, ...view}) {
  const {t} = useTranslation('lightbox');
  const {stage, fit, settled, aids, backing} = view;
  // From 0 to 1 on the picture, so that it stays when the stage changes.
  const [point, setPoint] = useState(null);
  const firstFrame = useMemo(() => ({...picture, animated: false}), [picture]);

  const pickAt = (onStage) => {
    const {x, y} = toPicture({stage, fit}, settled, {
      x: clamp(onStage.x, 0, stage.width),
      y: clamp(onStage.y, 0, stage.height),
    });
    setPoint({x: clamp(x, 0, 1), y: clamp(y, 0, 1)});
  };
  const onAxis = (axis, side) =>
    stage[side] / 2 +
    (point
      ? settled[axis] + (point[axis] - 0.5) * fit[side] * settled.zoom
      : 0);
  const at = {x: onAxis('x', 'width'), y: onAxis('y', 'height')};
  const drag = useDrag({onStart: pickAt, onMove: pickAt});

  return (
    <View
      role="application"
      tabIndex={0}
      aria-label={t('aids.pickArea')}
      onKeyDown={({key, shiftKey}) => {
        const way = ARROWS[key];
        const step = KEY_STEP * (shiftKey ? 10 : 1);
        if (way) pickAt({x: at.x + way.x * step, y: at.y + way.y * step});
      }}
      style={styles.area}
      {...drag}>
      <View aria-hidden style={styles.passive}>
        {/* An animation holds still at the frame that is sampled. */}
        {Boolean(picture.animated) && (
          <PictureView {...view} reference={firstFrame} />
        )}
        {point && (
          <Loupe {...{picture, point, at, stage, aids, backing, onPick}} />
        )}
      </View>
    </View>
  );
}
