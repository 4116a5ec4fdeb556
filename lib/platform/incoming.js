/** A phone has no window to drop files on or paste them into. */
export const listenForFiles = () => () => {};
