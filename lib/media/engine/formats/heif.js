// HEIC and AVIF: two codecs in one container.
import {boxesIn, boxesInside, brandsOf, ofType} from './boxes';
import {hasText, viewOf} from './bytes';
import {portableFormat} from './portable';

const DISPLAY_P3 = 12;

/** The size of the largest picture, and whether all is there. */
function readHeader(bytes) {
  const view = viewOf(bytes);
  const top = boxesIn(bytes);
  const meta = boxesInside(bytes, top, 'meta', 4);
  const properties = boxesInside(
    bytes,
    boxesInside(bytes, meta, 'iprp'),
    'ipco',
  );
  const [size] = ofType(properties, 'ispe')
    .map(({start}) => ({
      width: view.getUint32(start + 4),
      height: view.getUint32(start + 8),
    }))
    .sort((a, b) => b.width * b.height - a.width * a.height);
  const data = [...ofType(top, 'mdat'), ...ofType(meta, 'idat')];
  // ImageMagick follows a profile, but not colours that are given by number.
  const colors = ofType(properties, 'colr');
  const wide =
    colors.every(({start}) => hasText(bytes, 'nclx', start)) &&
    colors.some(({start}) => view.getUint16(start + 4) === DISPLAY_P3);
  return {
    ...size,
    whole: data.length > 0 && data.every(({end}) => end <= bytes.length),
    animated: brandsOf(bytes).includes('avis'),
    hints: wide ? {colorSpace: 'display-p3'} : {},
  };
}

const hasBrand = (pattern) => (head) =>
  brandsOf(head).some((brand) => pattern.test(brand));

export const avif = portableFormat({
  format: 'avif',
  extensions: ['avif'],
  matches: hasBrand(/^avi[fs]$/),
  readHeader,
  builtIn: true,
  coder: 'AVIF',
});

export const heic = portableFormat({
  format: 'heic',
  extensions: ['heic', 'heif', 'hif'],
  matches: hasBrand(/^(hei[cxms]|hev[cx]|mif1|msf1)$/),
  readHeader,
  builtIn: true,
  coder: 'HEIC',
});
