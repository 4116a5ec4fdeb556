import {boxesIn} from './boxes';
import {hasText, viewOf} from './bytes';
import {portableFormat} from './portable';

const CODESTREAM = '\xff\x0a';
const CONTAINER = '\0\0\0\x0cJXL \r\n\x87\n';
const SIDE_BITS = [9, 13, 18, 30];
const RATIOS = [
  null,
  [1, 1],
  [12, 10],
  [4, 3],
  [3, 2],
  [16, 9],
  [5, 4],
  [2, 1],
];

/** Reads fields of any length, the least significant bit first. */
function bitReader(bytes, start) {
  const view = viewOf(bytes);
  let at = start * 8;
  return (count) => {
    let value = 0;
    for (let bit = 0; bit < count; bit++, at++) {
      value += ((view.getUint8(Math.floor(at / 8)) >> (at % 8)) & 1) * 2 ** bit;
    }
    return value;
  };
}

function readSize(codestream) {
  const read = bitReader(codestream, CODESTREAM.length);
  const small = read(1);
  const readSide = () =>
    small ? (read(5) + 1) * 8 : read(SIDE_BITS[read(2)]) + 1;
  const height = readSide();
  const ratio = RATIOS[read(3)];
  const width = ratio ? Math.floor((height * ratio[0]) / ratio[1]) : readSide();
  return {width, height};
}

function join(parts) {
  const joined = new Uint8Array(
    parts.reduce((sum, {length}) => sum + length, 0),
  );
  parts.reduce((at, part) => {
    joined.set(part, at);
    return at + part.length;
  }, 0);
  return joined;
}

function readHeader(bytes) {
  if (hasText(bytes, CODESTREAM)) {
    return {...readSize(bytes), whole: true};
  }
  const boxes = boxesIn(bytes).filter(({type}) => /^jxl[cp]$/.test(type));
  // A part of a split codestream starts with its number.
  const codestream = join(
    boxes.map(({type, start, end}) =>
      bytes.subarray(type === 'jxlp' ? start + 4 : start, end),
    ),
  );
  return {
    ...readSize(codestream),
    whole: boxes.every(({end}) => end <= bytes.length),
    // ImageMagick gives up at boxes that it does not know, and needs none.
    hints: {bytes: codestream},
  };
}

export const jxl = portableFormat({
  format: 'jxl',
  extensions: ['jxl'],
  matches: (head) => hasText(head, CODESTREAM) || hasText(head, CONTAINER),
  readHeader,
  builtIn: true,
  coder: 'JXL',
});
