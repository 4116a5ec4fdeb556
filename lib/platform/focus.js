import {AccessibilityInfo} from 'react-native';

/** A phone has no Tab key to hold. `aria-modal` holds VoiceOver, but not TalkBack. */
export const holdFocus = () => () => {};

export const moveFocusTo = (view) =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
