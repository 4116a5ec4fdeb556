import {checkPixels} from '../../limits';
import {unreadable} from '../../media-error';
import {cutOff} from './bytes';

/** Refuses a picture by its `{width, height, whole}`, before any decoding. */
export function checkHeader(header, job) {
  checkPixels(header, job.maxMegapixels);
  if (!header.whole) {
    throw cutOff();
  }
  if (!(header.width > 0 && header.height > 0)) {
    throw unreadable('The picture has no size');
  }
  return header;
}
