// What is turned away before a byte is copied.
import {MAX_BYTES, MediaError} from '../media';
import {readSourceStart} from '../platform/files';

const SYSTEM_FILE = /^(\.DS_Store$|Thumbs\.db$|desktop\.ini$|\._)/i;

// The first box of an MP4 or a QuickTime file.
const VIDEO_BOX = /^(ftyp|moov|mdat|wide|free|skip)$/;

/** Leaves out the notes that Finder and Explorer keep in folders. */
export const withoutSystemFiles = (sources) =>
  sources.filter(({name}) => !SYSTEM_FILE.test(name));

async function looksLikeVideo(source) {
  const start = await readSourceStart(source, 8);
  return VIDEO_BOX.test(String.fromCharCode(...start.subarray(4)));
}

/** Throws unless the source is worth copying. The engine checks again. */
export async function screen(source) {
  if (source.refused) throw new MediaError('no-lasting-access');
  if (source.unreadable) throw new MediaError('unreadable');
  const {video, ...others} = MAX_BYTES;
  const stillLimit = Math.max(...Object.values(others));
  if (source.size > stillLimit) {
    const max = (await looksLikeVideo(source)) ? video : stillLimit;
    if (source.size > max) {
      const details = {limit: 'bytes', max, bytes: source.size};
      throw new MediaError('too-large', details);
    }
  }
}
