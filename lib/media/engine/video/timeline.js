import {EncodedPacketSink} from 'mediabunny';

import {unreadable} from '../../media-error';
import {cutOff} from '../formats/bytes';
import {readTrimmedEnd} from './trim';

const METADATA = {metadataOnly: true};
const PACKETS_BETWEEN_CHECKS = 5000;

/**
 * From the sample table: `times`, the second at which each frame appears, and
 * `end`. Frames that a trim left in the file but out of the clip do not count.
 */
export async function readTimeline(track, file, job) {
  const sink = new EncodedPacketSink(track);
  const trimmedEnd = await readTrimmedEnd(file, track.id);
  const times = [];
  let end = 0;
  let last;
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
    last = packet;
  }
  if (times.length === 0) {
    throw unreadable('The video has no frames');
  }
  // The table can be whole while the frames that it points to are not.
  if (!(await sink.getPacket(last.timestamp))) {
    throw cutOff();
  }
  return {times: times.sort((a, b) => a - b), end};
}
