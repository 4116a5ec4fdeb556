import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useDeferredValue, useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated from 'react-native-reanimated';

import {raiseToasts} from '../../ui/overlays/toasts';
import {RADIUS, SHADOW} from '../../ui/theme';
import {useLightbox} from '../context';
import {useSlot} from '../slots';
import {viewerOf} from '../viewers';
import Actions from './Actions';
import CommandButton from './CommandButton';
import Filmstrip from './Filmstrip';
import Scrim from './Scrim';
import ZoomButtons from './ZoomButtons';

const ONE_ROW_FROM = 800;
const ROOMY_FROM = 500;
const styles = StyleSheet.create({
  bottom: {pointerEvents: 'box-none'},
  bar: {padding: 4, gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  middle: {flex: 1, alignItems: 'center'},
  floating: {
    alignSelf: 'flex-end',
    zIndex: 1,
    margin: 8,
    borderRadius: RADIUS,
    ...SHADOW,
  },
});

/**
 * One row where there is room. Otherwise the actions go under the filmstrip and
 * the zoom floats above it; where a panel leaves little, both give way.
 */
export default function BottomBar({
  sequence,
  stage,
  panels,
  openPanel,
  overSheet,
  insets,
  fading,
}) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {reference, run, show} = useLightbox();
  const viewerBar = useSlot('bar');
  // The filmstrip follows a page turn, and does not hold up its picture.
  const ids = useDeferredValue(sequence.ids);
  const index = useDeferredValue(sequence.index);
  const {width, height} = stage.frame.stage;
  const oneRow = width >= ONE_ROW_FROM * fontScale;
  const cramped = !oneRow && openPanel && height < ROOMY_FROM;
  const compact = overSheet || cramped;
  const stacked = !oneRow && !compact;
  const actions = <Actions panels={panels} openPanel={openPanel} />;
  const zoom = !viewerOf(reference).ownsGestures && !stage.blank && (
    <ZoomButtons
      zoom={stage.settled.zoom}
      ownPixels={stage.stops.pixels}
      run={run}
    />
  );
  useEffect(() => () => raiseToasts(0), []);
  return (
    <View
      style={styles.bottom}
      onLayout={({nativeEvent: {layout}}) => {
        raiseToasts(layout.height);
        stage.measureBar('bottom', layout.height);
      }}>
      {stacked && zoom && (
        <Animated.View
          style={[
            styles.floating,
            {backgroundColor: colors.panel, right: insets.paddingRight},
            fading,
          ]}>
          {zoom}
        </Animated.View>
      )}
      <Animated.View style={fading}>
        <Scrim edge="bottom" style={insets}>
          <View style={styles.bar}>
            {viewerBar}
            <View style={styles.row}>
              <CommandButton
                command="previous"
                run={run}
                icon={mdiChevronLeft}
                disabled={!sequence.hasPrevious}
              />
              {compact ? (
                <View style={styles.middle}>{zoom}</View>
              ) : (
                <Filmstrip ids={ids} index={index} onPress={show} />
              )}
              <CommandButton
                command="next"
                run={run}
                icon={mdiChevronRight}
                disabled={!sequence.hasNext}
              />
              {oneRow && actions}
              {oneRow && zoom}
            </View>
            {stacked && actions}
          </View>
        </Scrim>
      </Animated.View>
    </View>
  );
}
