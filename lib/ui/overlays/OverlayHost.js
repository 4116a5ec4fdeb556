import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

import {createObservable} from '../../basics/observable';

// Compiled, because the browser honours 'box-none' in no other style.
const styles = StyleSheet.create({
  screen: {flex: 1, pointerEvents: 'box-none'},
});

// The overlays that are open in one host, bottom to top.
const OpenOverlays = createContext(null);

/**
 * Props that hide a view from a phone's screen reader while a modal overlay lies
 * above `overlay`, or above the screen. `aria-modal` is enough only in a browser:
 * TalkBack ignores it, and to VoiceOver it covers just the dialog's siblings.
 */
function useCoverProps(open, overlay) {
  const isCovered = () => {
    const all = open.get();
    // One that is only just opening will be on top.
    if (overlay && !all.includes(overlay)) return false;
    return all.slice(all.indexOf(overlay) + 1).some(({modal}) => modal);
  };
  const covered = useSyncExternalStore(open.subscribe, isCovered, isCovered);
  return {
    // Or each change would move its children to another native parent.
    collapsable: false,
    accessibilityElementsHidden: covered,
    importantForAccessibility: covered ? 'no-hide-descendants' : 'auto',
  };
}

/** Counts the caller as open. Returns props for its outermost view. */
export function useOpenOverlay(modal) {
  const open = useContext(OpenOverlays);
  const overlay = useMemo(() => ({modal}), [modal]);
  useEffect(() => {
    open.set([...open.get(), overlay]);
    return () => open.set(open.get().filter((other) => other !== overlay));
  }, [open, overlay]);
  return useCoverProps(open, overlay);
}

function Screen({open, children}) {
  return (
    <View {...useCoverProps(open)} style={styles.screen}>
      {children}
    </View>
  );
}

/** Draws the overlays that its children open on top of them. */
export default function OverlayHost({children}) {
  const [open] = useState(() => createObservable([]));
  return (
    <OpenOverlays value={open}>
      <Portal.Host>
        <Screen open={open}>{children}</Screen>
      </Portal.Host>
    </OpenOverlays>
  );
}
