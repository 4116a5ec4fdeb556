import {orientedSize} from '../canvas';
import {checkHeader} from './header';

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
    const header = checkHeader(readHeader(stored), job);
    const bytes = header.orientation
      ? clearOrientation(stored, header)
      : stored;
    const orientation = turn ?? header.orientation;
    const {width, height} = orientedSize(header, orientation);
    return {
      width,
      height,
      opaque: header.opaque,
      lossless: header.lossless,
      facts: {animated: Boolean(header.animated)},
      decode: async (size) => ({
        image: await decodeBytes(bytes, header, size.width / width, job),
        orientation,
      }),
    };
  }

  return {
    ...row,
    kind: 'image',
    openBytes,
    open: async (file, job) => openBytes(await file.bytes(), job),
  };
}
