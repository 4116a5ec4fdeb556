import {AccessibilityInfo} from 'react-native';

/** On a phone, `aria-modal` on the view already keeps a screen reader inside. */
export const holdFocus = () => () => {};

export const moveFocusTo = (view) =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
