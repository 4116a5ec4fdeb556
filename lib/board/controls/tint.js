import tinycolor from 'tinycolor2';

const EXTREMES = [0, 1].map((l) => tinycolor.fromRatio({h: 0, s: 0, l}));

/** Black or white, whichever reads better on a colour. */
export const inkOn = (colour) =>
  tinycolor.mostReadable(colour, EXTREMES).toHexString();
