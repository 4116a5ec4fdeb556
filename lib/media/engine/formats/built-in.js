import {checkPixels} from '../../limits';
import {unreadable} from '../../media-error';
import {orientedSize} from '../canvas';
import {cutOff} from './bytes';

export const decodeWhole = (bytes) => createImageBitmap(new Blob([bytes]));

/**
 * A row of the format table for a picture that the web engine decodes itself.
 * Engines differ on which EXIF orientations they apply, so they are never shown
 * one: it is applied when the picture is drawn.
 */
export function builtInFormat({
  readHeader,
  clearOrientation,
  decodeBytes = decodeWhole,
  ...row
}) {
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
    const decode = (scale) => decodeBytes(bytes, header, scale);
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
