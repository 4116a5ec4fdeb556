// MP4 and MOV, read by ranges.
import {mdiFilmstripOff} from '@mdi/js';
import {CustomSource, Input, MP4, QTFF} from 'mediabunny';

import {checkPixels} from '../../limits';
import {MediaError, unreadable} from '../../media-error';
import {paint, pixelsOf} from '../canvas';
import {standInPicture} from '../stand-in-picture';
import {openDecoder} from '../video/decoder-frames';
import {openElement} from '../video/element-frames';
import {readTimeline} from '../video/timeline';

// The names that people know, where mediabunny has another or none.
const CODEC_NAMES = [
  [/^avc$/, 'H.264'],
  [/^(hevc|dvh[1e])$/, 'HEVC (H.265)'],
  [/^(prores|apc[hnso]|ap4[hx])$/, 'ProRes'],
  [/^(jpeg|mjp[ab])$/, 'Motion JPEG'],
  [/^mp4v$/, 'MPEG-4 Part 2'],
  [/^rle $/, 'QuickTime Animation'],
];

const SKETCH = {width: 16, height: 16};
const BLANK_RANGE = 16;

function isBlank(canvas) {
  const {data} = pixelsOf(canvas);
  return data.every((level, i) => Math.abs(level - data[i % 4]) < BLANK_RANGE);
}

async function codecOf(track) {
  const id = `${(await track.getCodec()) ?? (await track.getInternalCodecId())}`;
  const known = CODEC_NAMES.find(([pattern]) => pattern.test(id));
  return known?.[1] ?? id.trim().toUpperCase();
}

async function openTrack(input, file, job) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw unreadable('The file has no video track');
  }
  const size = {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
  checkPixels(size, job.maxMegapixels);
  const timeline = await readTimeline(track, file, job);
  const {times, end} = timeline;
  const facts = {
    codec: await codecOf(track),
    durationMs: Math.round((end - times[0]) * 1000),
    frameCount: times.length,
  };
  const frames =
    (await openDecoder(track, timeline, size)) ??
    (await openElement(file.url, timeline));

  async function draw(number, whole, rect) {
    if (!frames) {
      throw new MediaError('unsupported', {codec: facts.codec});
    }
    return paint({image: await frames.at(number)}, whole, rect);
  }

  // Many clips fade in, and a blank tile tells nothing.
  async function drawPoster(whole) {
    if (!isBlank(await draw(0, SKETCH))) {
      return draw(0, whole);
    }
    return draw(Math.floor(times.length / 2), whole);
  }

  return {
    ...size,
    opaque: true,
    facts,
    decode: async (whole) => ({image: await drawPoster(whole)}),
    ...(!frames && standInPicture(mdiFilmstripOff, facts)),
    sequence: {...timeline, first: 0, count: times.length, drawable: !!frames},
    still: (number) => ({
      ...size,
      savedSize: size,
      draw: (whole, rect) => draw(number, whole, rect),
    }),
    close() {
      frames?.close();
      input.dispose();
    },
  };
}

export function open(file, job) {
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => file.size,
      read: file.read,
      prefetchProfile: 'fileSystem',
    }),
  });
  return openTrack(input, file, job).catch((error) => {
    input.dispose();
    throw error;
  });
}
