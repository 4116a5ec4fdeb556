import {VideoSampleSink} from 'mediabunny';

import {unreadable} from '../../media-error';
import {createCanvas, release} from '../canvas';

const KEPT_BYTES = 128e6;
const MAX_KEPT = 24;
// Up to this many frames on, decoding through is quicker than starting again.
const NEAR = 30;
// Decoders round times to microseconds.
const TOLERANCE = 1e-5;

const HD_HEIGHT = 720;

/**
 * Players take a clip below HD that names no colour matrix as BT.601. mediabunny
 * takes BT.709, which would shift its greens and reds at every pause.
 */
async function assumePlayersColors(track) {
  const config = await track.getDecoderConfig();
  if (!config.colorSpace?.matrix && config.codedHeight < HD_HEIGHT) {
    const colorSpace = {...config.colorSpace, matrix: 'smpte170m'};
    track.getDecoderConfig = async () => ({...config, colorSpace});
  }
}

/**
 * Exact frames through WebCodecs, or null when that cannot decode the track.
 * The decoder stays where it is, so a step forward costs one frame. A step back
 * starts again at a key frame, so it keeps the frames that come just before.
 */
export async function openDecoder(track, {times}, size) {
  if (!globalThis.VideoDecoder || !(await track.canDecode())) {
    return null;
  }
  await assumePlayersColors(track);
  const sink = new VideoSampleSink(track);
  const fitting = Math.floor(KEPT_BYTES / (4 * size.width * size.height));
  const room = Math.max(1, Math.min(MAX_KEPT, fitting));
  const kept = new Map();
  let samples = null;
  let reached = -Infinity;
  let asked = -Infinity;

  // A decoder stalls while too many of its own frames are held.
  function keep(number, sample) {
    const canvas = createCanvas(size);
    const context = canvas.getContext('2d');
    sample.draw(context, 0, 0, size.width, size.height);
    if (kept.size === room) {
      const [farthest] = [...kept.keys()].sort(
        (a, b) => Math.abs(b - asked) - Math.abs(a - asked),
      );
      release(kept.get(farthest));
      kept.delete(farthest);
    }
    kept.set(number, canvas);
  }

  async function decode(from, to) {
    if (from <= reached || from > reached + NEAR) {
      await samples?.return();
      samples = sink.samples(times[from]);
      reached = from - 1;
    }
    while (reached < to) {
      const {value: sample} = await samples.next();
      if (!sample) {
        throw unreadable('The frame is not in the file');
      }
      while (times[reached + 1] <= sample.timestamp + TOLERANCE) {
        reached += 1;
        if (reached >= from && reached <= to && !kept.has(reached)) {
          keep(reached, sample);
        }
      }
      sample.close();
    }
  }

  return {
    /** The upright frame, lent until the next call. */
    async at(number) {
      const steppingBack = number < asked && asked - number <= room;
      asked = number;
      if (!kept.has(number)) {
        const from = steppingBack ? Math.max(0, number - room + 1) : number;
        await decode(from, number).catch((error) => {
          reached = -Infinity;
          throw error;
        });
      }
      return kept.get(number);
    },

    close() {
      samples?.return();
      kept.forEach((canvas) => release(canvas));
    },
  };
}
