/** React Native reports no wheel. A pinch zooms instead. */
export const onWheel = () => () => {};
