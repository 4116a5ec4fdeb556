import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';
import {Portal, useTheme} from 'react-native-paper';

import {SHADOW, STOPS_GESTURES} from '../theme';
import Fade from './Fade';
import {useLayer} from './layers';
import {useOpenOverlay} from './OverlayHost';
import {useFocusTrap} from './use-focus-trap';

// Compiled, because the browser honours 'box-none' in no other style.
const styles = StyleSheet.create({
  fill: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  frame: {flex: 1, pointerEvents: 'box-none'},
  card: {...SHADOW, flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid'},
});

/**
 * What sheets, dialogs, menus and drawers share: a card over the screen that
 * holds the focus, clears the keyboard, and closes on Back, Esc or a tap outside.
 * Mount it to open it. When not `modal`, the screen behind stays in use.
 */
export default function Overlay({
  label,
  onClose,
  modal = true,
  dim = true,
  frameStyle,
  style,
  children,
}) {
  const {colors} = useTheme();
  useLayer(onClose, {modal});
  const coverProps = useOpenOverlay(modal);
  const trapFocus = useFocusTrap();
  // With no backdrop, only the card fades, so no frame blends the whole screen.
  const [Cover, Card] = modal ? [Fade, View] : [View, Fade];
  return (
    <Portal>
      <Cover {...coverProps} style={styles.fill}>
        {modal && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[
              StyleSheet.absoluteFill,
              dim ? {backgroundColor: colors.backdrop} : STOPS_GESTURES,
            ]}
          />
        )}
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          <View style={[styles.frame, frameStyle]}>
            <Card
              ref={modal ? trapFocus : undefined}
              role="dialog"
              aria-label={label}
              aria-modal={modal}
              onAccessibilityEscape={onClose}
              style={[styles.card, {backgroundColor: colors.panel}, style]}>
              {children}
            </Card>
          </View>
        </KeyboardAvoidingView>
      </Cover>
    </Portal>
  );
}
