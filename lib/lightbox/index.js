import {PANELS} from './panels';
import strings from './strings.json';
import {VIEWERS} from './viewers';

export {default as LightboxScreen} from './LightboxScreen';
export {lightboxSlice} from './preferences';

/** The strings of each panel and viewer go under its name or kind. */
export const lightboxStrings = {
  ...strings,
  ...Object.fromEntries(
    [...PANELS, ...VIEWERS].map((row) => [row.name ?? row.kind, row.strings]),
  ),
};
