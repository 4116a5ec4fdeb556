import {createFocusTrap} from 'focus-trap';

/** Keeps the keyboard's focus in a view. Returns the call that gives it back. */
export function holdFocus(view) {
  view.setAttribute('tabindex', '-1');
  const trap = createFocusTrap(view, {
    allowOutsideClick: true,
    delayInitialFocus: false,
    escapeDeactivates: false,
    fallbackFocus: view,
    initialFocus: () => (view.contains(document.activeElement) ? false : view),
    preventScroll: true,
  });
  trap.activate();
  return () => trap.deactivate();
}

export const moveFocusTo = (view) => view.focus({preventScroll: true});
