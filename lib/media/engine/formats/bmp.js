import {builtInFormat} from './built-in';
import {hasText, viewOf} from './bytes';

const OS2_HEADER = 12;
const HEADER_SIZES = [OS2_HEADER, 16, 40, 52, 56, 64, 108, 124];
const UNCOMPRESSED = [0, 3, 6];

function readHeader(bytes) {
  const view = viewOf(bytes);
  const os2 = bytes[14] === OS2_HEADER;
  const width = os2 ? view.getUint16(18, true) : view.getInt32(18, true);
  // A negative height means that the rows run from the top.
  const height = Math.abs(
    os2 ? view.getUint16(20, true) : view.getInt32(22, true),
  );
  const depth = view.getUint16(os2 ? 24 : 28, true);
  const pixelBytes =
    bytes[14] < 40 || UNCOMPRESSED.includes(view.getUint32(30, true))
      ? Math.ceil((width * depth) / 32) * 4 * height
      : view.getUint32(34, true);
  const whole = view.getUint32(10, true) + pixelBytes <= bytes.length;
  return {width, height, whole, lossless: true};
}

export const bmp = builtInFormat({
  format: 'bmp',
  extensions: ['bmp'],
  // Two letters alone would match a text that starts with "BMW".
  matches: (head) =>
    hasText(head, 'BM') &&
    HEADER_SIZES.includes(head[14]) &&
    hasText(head, '\0\0\0', 15),
  readHeader,
});
