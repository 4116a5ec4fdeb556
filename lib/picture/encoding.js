/** Whether copies of a picture are PNG. Those of any other are JPEG. */
export const isLossless = ({hasAlpha, lossless}) =>
  Boolean(hasAlpha || lossless);
