import {useEffect, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Text, ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Button from '../Button';
import {darkTheme, RADIUS, SHADOW, TARGET} from '../theme';
import Fade from './Fade';
import {hideToast, useHostedToast, useToastRaise} from './toasts';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
// Clears a tab bar with a floating button over it.
const LIFT = 140;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: darkTheme.colors.raised,
    // A shadow alone does not part it from a dark panel's chips.
    borderWidth: 1,
    borderColor: darkTheme.colors.outline,
    ...SHADOW,
  },
  message: {flexShrink: 1, paddingHorizontal: 16, paddingVertical: 12},
});

export default function ToastHost() {
  const toast = useHostedToast();
  const raise = useToastRaise();
  const {bottom} = useSafeAreaInsets();
  // A toast stays while the pointer rests on it.
  const [hovered, setHovered] = useState(null);
  useEffect(() => {
    if (!toast || toast === hovered) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hovered]);
  if (!toast) return null;

  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View style={[styles.frame, {bottom: Math.max(bottom + LIFT, raise)}]}>
      <Fade
        role="alert"
        aria-live="polite"
        style={styles.toast}
        onPointerMove={() => setHovered(toast)}
        onPointerLeave={() => setHovered(null)}>
        <ThemeProvider theme={darkTheme}>
          <Pressable tabIndex={-1} style={styles.message} onPress={hideToast}>
            <Text variant="bodyMedium">{toast.message}</Text>
          </Pressable>
          {toast.action && <Button onPress={act}>{toast.action.label}</Button>}
        </ThemeProvider>
      </Fade>
    </View>
  );
}
