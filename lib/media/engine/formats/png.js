import {builtInFormat} from './built-in';
import {hasText, textAt, viewOf} from './bytes';
import {readOrientation} from './exif';

function readHeader(bytes) {
  const view = viewOf(bytes);
  const header = {
    width: view.getUint32(16),
    height: view.getUint32(20),
    lossless: true,
    whole: false,
  };
  for (let at = 8; !header.whole && at + 12 <= bytes.length;) {
    const type = textAt(bytes, at + 4, 4);
    const end = at + 12 + view.getUint32(at);
    if (type === 'eXIf') {
      Object.assign(header, readOrientation(bytes, at + 8, end - 4));
      header.exifChunk = {start: at, end};
    } else if (type === 'acTL') {
      header.animated = view.getUint32(at + 8) > 1;
    }
    header.whole = type === 'IEND';
    at = end;
  }
  return header;
}

// A chunk has a checksum, so it is left out rather than changed.
function clearOrientation(bytes, {exifChunk: {start, end}}) {
  const kept = bytes.slice().copyWithin(start, end);
  return kept.subarray(0, bytes.length - (end - start));
}

export const png = builtInFormat({
  format: 'png',
  extensions: ['png', 'apng'],
  matches: (head) => hasText(head, '\x89PNG\r\n\x1a\n'),
  readHeader,
  clearOrientation,
});
