import tinycolor from 'tinycolor2';

/** Black or white, whichever reads better on a colour. */
export const inkOn = (colour) =>
  tinycolor
    .mostReadable(colour, [], {includeFallbackColors: true})
    .toHexString();
