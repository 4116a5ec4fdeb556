/** In the order they are shown. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
