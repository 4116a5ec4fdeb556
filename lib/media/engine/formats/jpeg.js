import {builtInFormat} from './built-in';
import {hasText, viewOf} from './bytes';
import {clearOrientation, readOrientation} from './exif';
import {decodeJpeg} from './jpeg-decoder';

const APP1 = 0xe1;
const APP2 = 0xe2;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

const isFrameHeader = (marker) =>
  marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

// Phones append videos and depth maps, so the end can lie anywhere.
function hasEnd(bytes, scan) {
  let at = bytes.lastIndexOf(END_OF_IMAGE);
  while (at > scan && bytes[at - 1] !== 0xff) {
    at = bytes.lastIndexOf(END_OF_IMAGE, at - 1);
  }
  return at > scan;
}

export function readJpegHeader(bytes) {
  const view = viewOf(bytes);
  const header = {opaque: true, whole: false};
  let exif;
  // Stray and fill bytes between segments are passed over, as decoders do.
  for (let at = 2; at >= 0 && at + 4 <= bytes.length;) {
    const marker = bytes[at + 1];
    if (bytes[at] !== 0xff || marker === 0xff || marker === 0) {
      at = bytes.indexOf(0xff, at + 1);
    } else if (marker === START_OF_SCAN) {
      return {...header, ...exif, whole: hasEnd(bytes, at)};
    } else {
      const end = at + 2 + view.getUint16(at + 2);
      if (isFrameHeader(marker)) {
        header.height = view.getUint16(at + 5);
        header.width = view.getUint16(at + 7);
        header.cmyk = bytes[at + 9] === 4;
      } else if (marker === APP2) {
        header.hasProfile ||= hasText(bytes, 'ICC_PROFILE', at + 4);
      } else if (marker === APP1 && hasText(bytes, 'Exif\0', at + 4)) {
        exif ??= readOrientation(bytes, at + 4, end);
      }
      at = end;
    }
  }
  return header;
}

export const jpeg = builtInFormat({
  format: 'jpeg',
  extensions: ['jpg', 'jpeg', 'jpe', 'jfif'],
  matches: (head) => hasText(head, '\xff\xd8\xff'),
  readHeader: readJpegHeader,
  clearOrientation,
  decodeBytes: decodeJpeg,
});
