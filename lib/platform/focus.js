import {AccessibilityInfo} from 'react-native';

/** A phone has no Tab key to hold. OverlayHost holds its screen reader. */
export const holdFocus = () => () => {};

export const moveFocusTo = (view) =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
