import {builtInFormat} from './built-in';
import {hasText, textAt, viewOf} from './bytes';
import {clearOrientation, readOrientation} from './exif';

// The first chunk gives the size, each type in its own way.
const SIZE_READERS = {
  VP8X: (view) => ({
    width: (view.getUint32(23, true) >>> 8) + 1,
    height: (view.getUint32(26, true) >>> 8) + 1,
  }),
  VP8L: (view) => ({
    width: (view.getUint32(21, true) & 0x3fff) + 1,
    height: ((view.getUint32(21, true) >> 14) & 0x3fff) + 1,
  }),
  'VP8 ': (view) => ({
    width: view.getUint16(26, true) & 0x3fff,
    height: view.getUint16(28, true) & 0x3fff,
  }),
};

function readHeader(bytes) {
  const view = viewOf(bytes);
  const length = 8 + view.getUint32(4, true);
  const header = {
    ...SIZE_READERS[textAt(bytes, 12, 4)]?.(view),
    whole: length <= bytes.length,
  };
  let frames = 0;
  for (let at = 12; at + 8 <= Math.min(length, bytes.length);) {
    const type = textAt(bytes, at, 4);
    const end = at + 8 + view.getUint32(at + 4, true);
    if (type === 'EXIF') {
      Object.assign(header, readOrientation(bytes, at + 8, end));
    }
    header.lossless ||= type === 'VP8L';
    frames += Number(type === 'ANMF');
    at = end + (end % 2);
  }
  return {...header, animated: frames > 1};
}

export const webp = builtInFormat({
  format: 'webp',
  extensions: ['webp'],
  matches: (head) => hasText(head, 'RIFF') && hasText(head, 'WEBP', 8),
  readHeader,
  clearOrientation,
});
