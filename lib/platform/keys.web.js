export const HAS_KEYBOARD = true;

const ACTIVATES_CONTROL = [' ', 'Enter'];

/**
 * Calls `listener({key, typing, repeat})`, which returns true when it used the key.
 * `key` is like 'g', 'ArrowLeft', '?' or 'mod+shift+z' (Ctrl or Command).
 */
export function onKey(listener) {
  const handle = (event) => {
    const {target, key, ctrlKey, metaKey, shiftKey, altKey} = event;
    if (!key || event.isComposing || altKey) return;
    const usedByControl =
      (ACTIVATES_CONTROL.includes(key) &&
        target.matches('button:focus-visible, [role=switch], [role=radio]')) ||
      (key.startsWith('Arrow') &&
        target.matches('[role=slider], [role=application]'));
    if (usedByControl) return;
    const name = key.length === 1 ? key.toLowerCase() : key;
    const used = listener({
      key: ctrlKey || metaKey ? `mod+${shiftKey ? 'shift+' : ''}${name}` : name,
      repeat: event.repeat,
      typing: target.matches('input:not([type=checkbox]), textarea'),
    });
    if (used) {
      event.preventDefault();
      event.stopPropagation();
    }
  };
  // In the capture phase, since text fields stop their keys from bubbling.
  document.addEventListener('keydown', handle, true);
  return () => document.removeEventListener('keydown', handle, true);
}
