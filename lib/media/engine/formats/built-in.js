import {checkPixels} from '../../limits';
import {unreadable} from '../../media-error';
import {orientedSize} from '../canvas';
import {cutOff} from './bytes';

// libjpeg-turbo can leave detail out as it decodes, and is fastest at these.
const JPEG_DIVISORS = [8, 4, 2];

// An eighth of a 12 MP photo is 500 pixels wide, which will do for 512.
const ENOUGH_DETAIL = 0.97;

async function decodeScaledJpeg(data, {width, height}, divisor) {
  const decoder = new globalThis.ImageDecoder({
    data,
    type: 'image/jpeg',
    desiredWidth: Math.ceil(width / divisor),
    desiredHeight: Math.ceil(height / divisor),
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

function decodeBytes(bytes, format, header, scale) {
  const divisor =
    format === 'jpeg' &&
    globalThis.ImageDecoder &&
    JPEG_DIVISORS.find((by) => 1 / by >= scale * ENOUGH_DETAIL);
  return divisor
    ? decodeScaledJpeg(bytes, header, divisor)
    : createImageBitmap(new Blob([bytes], {type: `image/${format}`}));
}

/**
 * A row of the format table for a picture that the web engine decodes itself.
 * Engines differ on which EXIF orientations they apply, so they are never shown
 * one: it is applied when the picture is drawn.
 */
export function builtInFormat({readHeader, clearOrientation, ...row}) {
  /** `turn` replaces the file's own orientation, for an embedded picture. */
  async function openBytes(stored, job, turn) {
    const header = readHeader(stored);
    checkPixels(header, job.maxMegapixels);
    if (!header.whole) {
      throw cutOff();
    }
    if (!(header.width > 0 && header.height > 0)) {
      throw unreadable('The picture has no size');
    }
    const bytes = header.orientation
      ? clearOrientation(stored, header)
      : stored;
    const orientation = turn ?? header.orientation;
    const decode = (scale) => decodeBytes(bytes, row.format, header, scale);
    const bitmap = header.sizeFromDecoder ? await decode(1) : null;
    const {width, height} = orientedSize(bitmap ?? header, orientation);
    let unclaimed = bitmap;
    return {
      width,
      height,
      opaque: header.opaque,
      lossless: header.lossless,
      facts: {animated: Boolean(header.animated)},
      async decode(size) {
        const image = unclaimed ?? (await decode(size.width / width));
        unclaimed = null;
        return {image, orientation};
      },
      close: () => unclaimed?.close(),
    };
  }

  return {
    ...row,
    kind: 'image',
    openBytes,
    open: async (file, job) => openBytes(await file.bytes(), job),
  };
}
