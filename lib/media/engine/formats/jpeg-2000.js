import {boxesIn, boxesInside, ofType} from './boxes';
import {hasText, viewOf} from './bytes';
import {portableFormat} from './portable';

const CODESTREAM = '\xff\x4f\xff\x51';
const BY_NUMBER = 1;
const CMYK = 12;

function readCodestream(bytes, at = 0) {
  const view = viewOf(bytes);
  return {
    width: view.getUint32(at + 8) - view.getUint32(at + 16),
    height: view.getUint32(at + 12) - view.getUint32(at + 20),
    whole: hasText(bytes, CODESTREAM, at),
    // Many writers leave it unsaid that a second or fourth channel is alpha.
    hints: {lastChannel: 'alpha'},
  };
}

function readContainer(bytes) {
  const top = boxesIn(bytes);
  const [stream] = ofType(top, 'jp2c');
  if (!stream) {
    return {whole: false};
  }
  const header = readCodestream(bytes, stream.start);
  const cmyk = ofType(boxesInside(bytes, top, 'jp2h'), 'colr').some(
    ({start}) =>
      bytes[start] === BY_NUMBER && viewOf(bytes).getUint32(start + 3) === CMYK,
  );
  return {
    ...header,
    whole: header.whole && stream.end <= bytes.length,
    hints: cmyk ? {lastChannel: 'black'} : header.hints,
  };
}

export const jp2 = portableFormat({
  format: 'jp2',
  extensions: ['jp2', 'jpf', 'jpx'],
  matches: (head) => hasText(head, '\0\0\0\x0cjP  \r\n\x87\n'),
  readHeader: readContainer,
  coder: 'JP2',
});

export const j2k = portableFormat({
  format: 'j2k',
  extensions: ['j2k', 'j2c', 'jpc'],
  matches: (head) => hasText(head, CODESTREAM),
  readHeader: readCodestream,
  coder: 'J2K',
});
