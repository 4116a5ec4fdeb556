/** An Image's `defaultSource`. Without it, nothing is drawn in the first frame. */
export const defaultSourceOf = (source) => source;
