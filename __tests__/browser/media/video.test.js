const sharp = require('sharp');

const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../support/samples');
const {
  describeWithFfmpeg,
  framesOf,
  H264,
  makeUnplayableVideo,
  makeVideo,
  matchingFrames,
  rotated,
  trimmedTo,
} = require('../support/videos');
const {HOST_NAMES, setUpEngine} = require('./support/engine');
const {bytesOf, expectColor} = require('./support/stills');

const CODECS = {h264: 'H.264', hevc: 'HEVC (H.265)', vp9: 'VP9', av1: 'AV1'};
const UNEVEN = '-vf setpts=N*N/400/TB+N/20/TB -vsync passthrough';

const CLIPS = {
  'B-frames': () => makeVideo('a.mp4'),
  QuickTime: () => makeVideo('a.mov'),
  rotation: () => rotated(makeVideo('a.mp4')),
  'a variable rate': () => makeVideo('a.mp4', {encode: `${UNEVEN} ${H264}`}),
  'a late first frame': () =>
    makeVideo('a.mp4', {remux: '-itsoffset 0.3 -i IN -c copy'}),
  fragments: () =>
    makeVideo('a.mp4', {encode: `${H264} -movflags frag_keyframe+empty_moov`}),
  'a trimmed start': () => makeVideo('a.mp4', {remux: '-ss 0.3 -i IN -c copy'}),
  'a trimmed end': () => trimmedTo(makeVideo('a.mp4'), 1200),
};

// These state too short a length, and a video element stops there.
const PAST_STATED_LENGTH = {'a variable rate': 2, fragments: 1};

describeWithFfmpeg.each(HOST_NAMES)('video in %s', (host) => {
  const engine = setUpEngine(host);

  /** Steps forward, jumps and steps back, then saves frame 10. */
  async function expectExactFrames(
    video,
    {path, width, height, frameCount},
    outOfReach = 0,
  ) {
    const frames = framesOf(video);
    expect(frameCount).toBe(frames.length);
    const last = frames.length - 1 - outOfReach;
    for (const wanted of [0, 1, 2, 9, 10, 11, last, last - 1, 16, 15, 14]) {
      const number = Math.min(wanted, last);
      const still = await engine.call('still', path, number);
      expect(matchingFrames(bytesOf(still), frames)).toContain(number);
    }
    const number = Math.min(10, last);
    const saved = await engine.output('saveStill', [path, number]);
    expect(await sharp(saved).metadata()).toMatchObject({width, height});
    expect(matchingFrames(saved, frames)).toContain(number);
  }

  test.each(Object.keys(CLIPS))('frames are exact with %s', async (kind) => {
    const {buffer} = CLIPS[kind]();
    const found = await engine.inspect(buffer);
    expect(found).toMatchObject({
      kind: 'video',
      format: kind === 'QuickTime' ? 'mov' : 'mp4',
      codec: 'H.264',
      width: kind === 'rotation' ? 180 : 320,
    });
    expect(matchingFrames(found.thumbnail, framesOf(buffer))).toEqual([0]);
    const outOfReach = host === 'bare webview' ? PAST_STATED_LENGTH[kind] : 0;
    await expectExactFrames(buffer, found, outOfReach);
  });

  test('a frame is right or refused, also where a player cannot reach it', async () => {
    const {buffer} = CLIPS.fragments();
    const {path} = await engine.inspect(buffer);
    const outcome = await engine.call('still', path, 39).then(
      (still) => matchingFrames(bytesOf(still), framesOf(buffer)),
      ({code}) => code,
    );
    expect([[39], 'unreadable']).toContainEqual(outcome);
  });

  test('a clip too long to read whole is read by ranges', async () => {
    const {buffer} = makeVideo('a.mp4');
    const padding = Buffer.alloc(17 * 2 ** 20);
    padding.writeUInt32BE(padding.length);
    padding.write('free', 4);
    const {path} = await engine.inspect(Buffer.concat([buffer, padding]));
    const still = await engine.call('still', path, 25);
    expect(matchingFrames(bytesOf(still), framesOf(buffer))).toEqual([25]);
  });

  test('a small clip that names no colour matrix keeps its green', async () => {
    const {buffer} = makeVideo('a.mp4', {source: 'color=0x20c040'});
    const {thumbnail, durationMs} = await engine.inspect(buffer);
    await expectColor(thumbnail, [0x20, 0xc0, 0x40]);
    expect(durationMs).toBe(2000);
  });

  test('a clip that fades in has its middle frame on its tile', async () => {
    const {buffer} = makeVideo('a.mp4', {encode: `-vf fade=in:0:8 ${H264}`});
    const {thumbnail} = await engine.inspect(buffer);
    expect(matchingFrames(thumbnail, framesOf(buffer))).toEqual([20]);
  });

  test('an unknown codec imports, with a card that no search finds', async () => {
    const found = await engine.inspect(makeUnplayableVideo('a.mov').buffer);
    expect(found).toMatchObject({
      codec: 'ProRes',
      durationMs: 2000,
      perceptualHash: null,
      palette: [],
    });
    expect((await sharp(found.thumbnail).metadata()).width).toBe(320);
    await expect(engine.call('still', found.path, 0)).rejects.toMatchObject({
      code: 'unsupported',
      details: {codec: 'ProRes'},
    });
  });

  test('a clip with no index, or with half its frames, is unreadable', async () => {
    const {buffer} = makeVideo('a.mp4');
    const streamable = makeVideo('a.mp4', {
      encode: `${H264} -movflags faststart`,
    }).buffer;
    for (const bytes of [
      buffer.subarray(0, buffer.indexOf('moov') - 4),
      streamable.subarray(0, streamable.length / 2),
    ]) {
      await expect(engine.inspect(bytes, 'a.mp4')).rejects.toMatchObject({
        code: 'unreadable',
      });
    }
  });

  describeSamples('samples', () => {
    const samples = samplesWhere(({kind}) => kind === 'video');

    test.each(samples)('$file matches the manifest', async (sample) => {
      const video = readSample(sample.file);
      const found = await engine.inspect(video);
      expect(found).toMatchObject({
        format: sample.format,
        contentHash: sample.sha256,
        width: sample.width,
        height: sample.height,
        codec: CODECS[sample.codec],
        frameCount: sample.frames,
      });
      const {drawable, times} = await engine.call('openSequence', found.path);
      // The manifest cuts a last frame that is held for long, and the app does not.
      expect(sample.durationMs).toBeGreaterThan(
        (times.at(-1) - times[0]) * 1000,
      );
      expect(sample.durationMs).toBeLessThanOrEqual(found.durationMs + 1);
      expect(drawable || sample.codec === 'hevc').toBe(true);
      if (drawable) await expectExactFrames(video, found);
    });
  });
});
