import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Button from './Button';
import Fade from './Fade';
import {darkTheme, RADIUS, SHADOW, TARGET} from './theme';
import {hideToast, useHostedToast, useToastRaise} from './toasts';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
// Clears a tab bar with a floating button over it, or the lightbox's bars.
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
    ...SHADOW,
  },
  message: {flexShrink: 1, paddingHorizontal: 16, paddingVertical: 12},
});

export default function ToastHost() {
  const toast = useHostedToast();
  const raise = useToastRaise();
  const {bottom} = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View style={[styles.frame, {bottom: bottom + LIFT + raise}]}>
      <Fade role="alert" aria-live="polite" style={styles.toast}>
        <ThemeProvider theme={darkTheme}>
          <Text variant="bodyMedium" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <Button onPress={act}>{toast.action.label}</Button>}
        </ThemeProvider>
      </Fade>
    </View>
  );
}
