// A phone has no window to drop files on or paste them into.
export const acceptsDrops = false;

export const listenForFiles = () => () => {};
