/** React Native says no more about a pointer than its gesture does. */
export const onPointerDown = () => () => {};
