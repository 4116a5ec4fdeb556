import {THUMBNAIL_SIDE} from '../../picture-sizes';
import {develop} from '../magick/source';
import {embeddedJpegs} from './embedded-jpegs';
import {jpeg} from './jpeg';

const longSide = ({width, height}) => Math.max(width, height);

/**
 * A RAW file's largest preview, or its sensor data when that would not fill a
 * thumbnail. The container's `orientation` replaces the preview's own.
 */
export async function openRaw(bytes, job, {orientation, skipped} = {}) {
  const turn = orientation >= 1 && orientation <= 8 ? orientation : undefined;
  const [largest] = embeddedJpegs(bytes, skipped);
  const preview = largest && (await jpeg.openBytes(largest, job, turn));
  if (preview && longSide(preview) >= THUMBNAIL_SIDE) {
    return preview;
  }
  return develop(bytes, job).catch((error) => {
    // A small picture is better than none.
    if (preview && error.code === 'unreadable') {
      return preview;
    }
    throw error;
  });
}
