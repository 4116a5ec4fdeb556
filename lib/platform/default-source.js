// Android takes it for a resource's name, and keeps each name for good: the
// whole data URL of every video frame that was shown.
export const defaultSourceOf = () => undefined;
