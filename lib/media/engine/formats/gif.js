import {builtInFormat} from './built-in';
import {hasText, viewOf} from './bytes';

const IMAGE = 0x2c;
const EXTENSION = 0x21;

const colorTableBytes = (flags) => (flags & 0x80 ? 6 << (flags & 7) : 0);

function afterSubBlocks(bytes, start) {
  let at = start;
  while (bytes[at] > 0) {
    at += bytes[at] + 1;
  }
  return at + 1;
}

function readHeader(bytes) {
  const view = viewOf(bytes);
  const word = (at) => view.getUint16(at, true);
  let width = word(6);
  let height = word(8);
  let frames = 0;
  let at = 13 + colorTableBytes(bytes[10]);
  while (bytes[at] === IMAGE || bytes[at] === EXTENSION) {
    if (bytes[at] === IMAGE) {
      // Decoders grow the picture to hold its first frame.
      if (frames++ === 0) {
        width = Math.max(width, word(at + 1) + word(at + 5));
        height = Math.max(height, word(at + 3) + word(at + 7));
      }
      at = afterSubBlocks(bytes, at + 11 + colorTableBytes(bytes[at + 9]));
    } else {
      at = afterSubBlocks(bytes, at + 2);
    }
  }
  // Some writers leave the trailer out, so ending between blocks is enough.
  const whole = frames > 0 && at <= bytes.length;
  return {width, height, whole, lossless: true, animated: frames > 1};
}

export const gif = builtInFormat({
  format: 'gif',
  extensions: ['gif'],
  matches: (head) => hasText(head, 'GIF87a') || hasText(head, 'GIF89a'),
  readHeader,
});
