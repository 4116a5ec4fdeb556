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

/** Previews and tiles are looked at closely, so line art gains no artefacts. */
export const encodeDetail = (canvas, source) =>
  encode(canvas, {
    lossless: source.lossless || isTransparent(canvas, source),
    quality: DETAIL_QUALITY,
  });
