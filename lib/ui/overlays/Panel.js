import {mdiChevronDown, mdiChevronUp} from '@mdi/js';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Text, useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {moveFocusTo} from '../../platform/focus';
import Button from '../Button';
import IconButton from '../IconButton';
import {useWide} from '../use-wide';
import {useLayer} from './layers';

const SIDE_WIDTH = 340;
// So that a keyboard, which halves the window, leaves the sheet all that is left.
const MIN_SHEET_HEIGHT = 340;
const PULL_DISTANCE = 60;
const PULL_SECONDS = 0.1;

const styles = {
  side: {borderLeftWidth: 1},
  sheet: {flexShrink: 1, borderTopWidth: 1},
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
  },
  title: {flex: 1},
  grip: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: -8,
    width: 36,
    height: 3,
    borderRadius: 2,
  },
  body: {flex: 1},
  content: {flexGrow: 1, padding: 16, paddingTop: 4, gap: 16},
};

/**
 * Takes its room from the content, which stays in use: a bottom sheet of half or
 * full height, or a side panel on a wide screen. Put it last in a `PanelLayout`.
 * With `scrolls` off, the children bring their own list.
 */
export default function Panel({title, scrolls = true, onClose, children}) {
  const {t} = useTranslation('ui');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const wide = useWide();
  const [full, setFull] = useState(false);
  const [shownHeight, setShownHeight] = useState(0);
  useLayer(onClose, {modal: false});
  const titleRef = useRef(null);
  useEffect(() => {
    moveFocusTo(titleRef.current);
  }, [title]);

  const height = full
    ? screen.height
    : Math.max(MIN_SHEET_HEIGHT, screen.height / 2);
  const pulledHeight = useSharedValue(null);
  const startHeight = useSharedValue(0);
  const release = (travel) => {
    pulledHeight.set(null);
    if (travel < -PULL_DISTANCE) setFull(true);
    else if (travel > PULL_DISTANCE && full) setFull(false);
    else if (travel > PULL_DISTANCE) onClose();
  };
  const pull = usePanGesture({
    enabled: !wide,
    activeOffsetY: [-8, 8],
    onActivate: () => startHeight.set(shownHeight),
    onUpdate: ({translationY}) =>
      pulledHeight.set(Math.max(0, startHeight.get() - translationY)),
    onDeactivate: ({translationY, velocityY, canceled}) =>
      scheduleOnRN(
        release,
        canceled ? 0 : translationY + velocityY * PULL_SECONDS,
      ),
  });
  const sizing = useAnimatedStyle(() => ({
    height: wide ? '100%' : (pulledHeight.get() ?? height),
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      onLayout={({nativeEvent}) => setShownHeight(nativeEvent.layout.height)}
      style={[
        wide ? styles.side : styles.sheet,
        wide && {width: SIDE_WIDTH + insets.right, paddingTop: insets.top},
        {
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          backgroundColor: colors.panel,
          borderColor: colors.divider,
        },
        sizing,
      ]}>
      <GestureDetector gesture={pull}>
        <View collapsable={false} style={styles.header}>
          {!wide && (
            <View style={[styles.grip, {backgroundColor: colors.outline}]} />
          )}
          <View ref={titleRef} accessible tabIndex={-1} style={styles.title}>
            <Text role="heading" aria-level={2} variant="titleMedium">
              {title}
            </Text>
          </View>
          {!wide && (
            <IconButton
              icon={full ? mdiChevronDown : mdiChevronUp}
              label={t(full ? 'panel.half' : 'panel.full')}
              color={colors.secondaryText}
              onPress={() => setFull(!full)}
            />
          )}
          <Button onPress={onClose}>{t('done')}</Button>
        </View>
      </GestureDetector>
      {scrolls ? (
        <ScrollView
          key={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </Animated.View>
  );
}
