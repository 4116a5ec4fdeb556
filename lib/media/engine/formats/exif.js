import {hasText, viewOf} from './bytes';

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;
const LONG = 4;

/**
 * The orientation in the EXIF block from `start` to `end`, and the place in
 * `bytes` that holds it. A damaged block does not spoil its picture.
 */
export function readOrientation(bytes, start, end) {
  const base = hasText(bytes, 'Exif\0', start) ? start + 6 : start;
  const view = viewOf(bytes.subarray(base, end));
  const little = hasText(bytes, 'II', base);
  if (view.byteLength < 8) {
    return {};
  }
  const directory = view.getUint32(4, little);
  if (directory + 2 > view.byteLength) {
    return {};
  }
  const last = Math.min(
    directory + 2 + view.getUint16(directory, little) * ENTRY_BYTES,
    view.byteLength,
  );
  for (let at = directory + 2; at + ENTRY_BYTES <= last; at += ENTRY_BYTES) {
    if (view.getUint16(at, little) === ORIENTATION_TAG) {
      const orientation =
        view.getUint16(at + 2, little) === LONG
          ? view.getUint32(at + 8, little)
          : view.getUint16(at + 8, little);
      return orientation >= 2 && orientation <= 8
        ? {orientation, orientationField: base + at + 8}
        : {};
    }
  }
  return {};
}

/** A copy whose orientation is 0, which every decoder takes for "as stored". */
export const clearOrientation = (bytes, {orientationField}) =>
  bytes.slice().fill(0, orientationField, orientationField + 4);
