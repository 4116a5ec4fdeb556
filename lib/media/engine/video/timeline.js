import {EncodedPacketSink} from 'mediabunny';

import {unreadable} from '../../media-error';
import {boxesIn} from '../formats/boxes';
import {cutOff} from '../formats/bytes';
import {trimmedEndOf} from './trim';

const METADATA = {metadataOnly: true};
const PACKETS_BETWEEN_CHECKS = 5000;

/** The index of the file, which can be whole while its frames are not. */
async function readMovieBox(file) {
  let movie = new Uint8Array();
  for (let at = 0; at + 16 <= file.size;) {
    const head = await file.read(at, at + 16);
    const [{type, start, end}] = boxesIn(head, 0, file.size - at);
    if (type === 'moov') {
      movie = await file.read(at + start, at + end);
    } else if (type === 'mdat' && at + end > file.size) {
      throw cutOff();
    }
    at += Math.max(start, end);
  }
  return movie;
}

/**
 * From the sample table: `times`, the second at which each frame appears, and
 * `end`. Frames that a trim left in the file but out of the clip do not count.
 */
export async function readTimeline(track, file, job) {
  const sink = new EncodedPacketSink(track);
  const trimmedEnd = trimmedEndOf(await readMovieBox(file), track.id);
  const times = [];
  let end = 0;
  for await (const packet of sink.packets(undefined, undefined, METADATA)) {
    const {timestamp, duration} = packet;
    if (timestamp >= 0 && timestamp < trimmedEnd) {
      times.push(timestamp);
      end = Math.max(end, timestamp + duration);
      if (times.length % PACKETS_BETWEEN_CHECKS === 0) {
        job.stopIfCancelled();
        job.stillWorking();
      }
    }
  }
  if (times.length === 0) {
    throw unreadable('The video has no frames');
  }
  return {times: times.sort((a, b) => a - b), end};
}
