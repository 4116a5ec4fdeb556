// A colour's bin is two bits of each of red, green and blue, as the media engine
// counts them. colour_share lists the bins that hold 5% or more of a picture.
import tinycolor from 'tinycolor2';

const BIN_WIDTH = 64;
// A colour this near to a bin's edge tries the bin beyond it too.
const EDGE = 6;

function stepsOf(level) {
  const near = [Math.max(0, level - EDGE), Math.min(255, level + EDGE)];
  return [...new Set(near.map((value) => Math.floor(value / BIN_WIDTH)))];
}

function binsOf(colour) {
  const {r, g, b} = tinycolor(colour).toRgb();
  return stepsOf(r).flatMap((red) =>
    stepsOf(g).flatMap((green) =>
      stepsOf(b).map((blue) => red * 16 + green * 4 + blue),
    ),
  );
}

/** The colour in the middle of a bin. */
export function colourOfBin(bin) {
  const [r, g, b] = [bin >> 4, (bin >> 2) & 3, bin & 3].map(
    (step) => (step + 0.5) * BIN_WIDTH,
  );
  return tinycolor({r, g, b}).toHexString();
}

/** Selects the seq of each reference that holds the colour. */
export const holdingColour = (colour) =>
  `SELECT DISTINCT seq FROM colour_share INDEXED BY colour_share_bin
  WHERE bin IN (${binsOf(colour)})`;

/** True when the reference `seq` holds the colour. */
export const holdsColour = (seq, colour) =>
  `EXISTS (SELECT 1 FROM colour_share WHERE seq = ${seq} AND +bin IN (${binsOf(colour)}))`;
