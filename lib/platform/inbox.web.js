// Other apps reach the browser by drop and paste, so it has no inbox.
export const sharePlatform = 'web';

export const inboxFolders = async () => [];

export const entriesIn = async () => [];

export const readText = async () => '';

export const removeEntry = async () => {};

export const onPossibleShare = () => () => {};
