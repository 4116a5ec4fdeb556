export const MARGIN = 12;
export const GAP = 8;
const WIDEST_CARD = 300;

/** Cards fill a row, and at least two stand side by side to be compared. */
export function cardWidthIn(width) {
  const room = width - 2 * MARGIN + GAP;
  const columns = Math.max(2, Math.ceil(room / (WIDEST_CARD + GAP)));
  return Math.floor(room / columns - GAP);
}
