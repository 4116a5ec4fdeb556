// A tab keeps running behind others without asking.
export const startBackgroundWork = async () => {};

export const stopBackgroundWork = async () => {};
