import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import {useTheme} from 'react-native-paper';
import {useSharedValue} from 'react-native-reanimated';

import {FITTED} from '../../picture';
import {useLightbox} from '../context';
import {useSlot} from '../slots';
import {viewerOf} from '../viewers';
import Page from './Page';
import Upcoming from './Upcoming';
import {useDrag} from './use-drag';
import {useTaps} from './use-taps';
import {useTrack} from './use-track';
import {useWheel} from './use-wheel';

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  pages: {flex: 1},
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
});

function Overlay({stage: {frame, camera, settled}}) {
  const draw = useSlot('overlay');
  return (
    draw && (
      <View style={styles.overlay}>{draw({...frame, camera, settled})}</View>
    )
  );
}

/** The pictures, and every gesture on them. */
export default function Stage({sequence, stage, onSwipeDown}) {
  const {colors} = useTheme();
  const {reference: current, look, run, openPanel} = useLightbox();
  const {frame, cameras, settled} = stage;
  const viewRef = useRef(null);
  const track = useTrack(sequence, frame.stage.width);
  const lift = useSharedValue(0);

  const enabled = !viewerOf(current).ownsGestures;
  const drag = useDrag({
    enabled,
    stage,
    track,
    lift,
    onClose: onSwipeDown,
    onInfo: () => openPanel('info'),
  });
  // A press on Relink must not also hide the controls.
  const taps = useTaps({
    enabled: enabled && !stage.blank,
    stage,
    onTap: () => run('toggleControls'),
  });
  const gesture = useCompetingGestures(drag, taps);
  useWheel(viewRef, stage, enabled);

  // Oldest first, so that paging moves no view that is already drawn.
  const pages = [...cameras.keys()].flatMap((id) =>
    sequence.pages.filter(({reference}) => reference.id === id),
  );

  const renderPage = ({reference, offset}) => {
    const active = offset === 0;
    const {fit} = active ? frame : stage.frameFor(reference);
    return (
      <Page
        key={reference.id}
        reference={reference}
        active={active}
        place={track.turns + offset}
        span={track.span}
        position={track.position}
        lift={lift}
        stage={frame.stage}
        fitWidth={fit.width}
        fitHeight={fit.height}
        camera={cameras.get(reference.id)}
        settled={active ? settled : FITTED}
        aids={look.shownAids}
        backing={look.backing}
      />
    );
  };

  return (
    <View
      ref={viewRef}
      testID="stage"
      onLayout={stage.onLayout}
      style={[styles.stage, {backgroundColor: colors[look.surround]}]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pages}>
          {pages.map(renderPage)}
        </View>
      </GestureDetector>
      <Overlay stage={stage} />
      {sequence.upcoming.map((reference) => (
        <Upcoming key={reference.id} reference={reference} />
      ))}
    </View>
  );
}
