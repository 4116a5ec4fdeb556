import {encode, pixelsOf} from './canvas';
import {hasAlpha} from './measure/has-alpha';

const THUMBNAIL_QUALITY = 0.85;
const DETAIL_QUALITY = 0.93;
const TINY_SIDE = 128;

const isTransparent = (canvas, {opaque}) =>
  !opaque && hasAlpha(pixelsOf(canvas));

// Icons and pixel art are shown enlarged, where JPEG's colours would bleed.
const isTiny = ({width, height}) => Math.max(width, height) <= TINY_SIDE;

export const encodeThumbnail = (canvas, source) =>
  encode(canvas, {
    lossless: isTiny(canvas) || isTransparent(canvas, source),
    quality: THUMBNAIL_QUALITY,
  });

// These are looked at closely, so line art gains no artefacts.
const encodeAt = (quality) => (canvas, source) =>
  encode(canvas, {
    lossless: source.lossless || isTransparent(canvas, source),
    quality,
  });

/** For previews and tiles. */
export const encodeDetail = encodeAt(DETAIL_QUALITY);

/** For pixels that will be encoded again. */
export const encodeExact = encodeAt(1);
