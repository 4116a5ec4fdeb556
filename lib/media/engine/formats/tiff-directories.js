import {hasText, textAt, viewOf} from './bytes';

const TAGS = {
  254: 'subfileType',
  256: 'width',
  257: 'height',
  259: 'compression',
  262: 'photometric',
  271: 'make',
  273: 'offsets',
  274: 'orientation',
  279: 'lengths',
  324: 'offsets',
  325: 'lengths',
  330: 'children',
  33422: 'filterPattern',
  50706: 'dngVersion',
};
const LISTS = ['offsets', 'lengths', 'children'];

// The bytes in each type of whole number, and of text.
const TYPE_BYTES = {1: 1, 2: 1, 3: 2, 4: 4, 13: 4, 16: 8, 18: 8};
const BIG_TIFF = 43;
const MAX_CHILDREN = 16;
const MAX_TEXT = 64;

/**
 * The first directory of a TIFF, then its children, each as an object of the
 * tags above. Whatever lies past the end is left out, as a RAW file that was
 * cut off may still hold its preview.
 */
export function readDirectories(bytes) {
  const view = viewOf(bytes);
  const little = hasText(bytes, 'II');
  const numberAt = (at, size) =>
    size === 8
      ? Number(view.getBigUint64(at, little))
      : view[`getUint${size * 8}`](at, little);
  const word = numberAt(2, 2) === BIG_TIFF ? 8 : 4;
  const entryBytes = 4 + 2 * word;

  function readValue(entry, name) {
    const size = TYPE_BYTES[numberAt(entry + 2, 2)];
    const count = numberAt(entry + 4, word);
    const field = entry + 4 + word;
    const start = size * count > word ? numberAt(field, word) : field;
    if (!(count > 0 && start + size * count <= bytes.length)) {
      return undefined;
    }
    if (name === 'make') {
      return textAt(bytes, start, Math.min(count, MAX_TEXT));
    }
    return LISTS.includes(name)
      ? {count, at: (index) => numberAt(start + index * size, size)}
      : numberAt(start, size);
  }

  function readDirectory(start) {
    const countBytes = word === 8 ? 8 : 2;
    const first = start + countBytes;
    const count = first <= bytes.length ? numberAt(start, countBytes) : 0;
    const end = Math.min(first + count * entryBytes, bytes.length);
    const directory = {};
    for (let at = first; at + entryBytes <= end; at += entryBytes) {
      const name = TAGS[numberAt(at, 2)];
      if (name) {
        directory[name] = readValue(at, name);
      }
    }
    return directory;
  }

  const main = readDirectory(numberAt(word, word));
  const length = Math.min(main.children?.count ?? 0, MAX_CHILDREN);
  const children = Array.from({length}, (_, index) =>
    readDirectory(main.children.at(index)),
  );
  return [main, ...children];
}

/** The range of the file that holds a directory's strips or tiles. */
export function dataRange({offsets, lengths}) {
  const range = {start: Infinity, end: 0};
  for (let index = 0; index < offsets?.count; index++) {
    const start = offsets.at(index);
    const length = index < lengths?.count ? lengths.at(index) : 0;
    range.start = Math.min(range.start, start);
    range.end = Math.max(range.end, start + length);
  }
  return range;
}
