/** React Native reports no hardware keys. Every shortcut has a button too. */
export const HAS_KEYBOARD = false;

export const onKey = () => () => {};
