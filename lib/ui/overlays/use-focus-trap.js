import {useCallback, useRef} from 'react';

import {holdFocus} from '../../platform/focus';

/** A ref that keeps the keyboard's focus inside its view, and then hands it back. */
export function useFocusTrap() {
  // react-native-web drops the clean-up that a ref returns.
  const release = useRef(null);
  return useCallback((view) => {
    release.current?.();
    release.current = view && holdFocus(view);
  }, []);
}
