const sharp = require('sharp');

const {bytesOf} = require('../media/support/stills');
const {eventually, launchApp, PHONE} = require('../support/app');
const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../support/samples');
const {pictureOnScreen, saveStill, stillShown} = require('../support/stills');
const {touchOf} = require('../support/touch');
const {
  describeWithFfmpeg,
  framesOf,
  makeUnplayableVideo,
  makeVideo,
  matchingFrames,
} = require('../support/videos');

describeWithFfmpeg('the video viewer', () => {
  let app;
  let clip;
  const scrubber = () => app.page.getByRole('slider');
  const frameNumber = async () =>
    Number(await scrubber().getAttribute('aria-valuenow'));
  const expectFrame = (number) =>
    eventually(async () => expect(await frameNumber()).toBe(number));
  const open = async (name) => {
    await app.tile(name).click();
    await stillShown(app, 0);
  };

  beforeAll(async () => {
    app = await launchApp(PHONE);
    clip = makeVideo('walk.v2.mp4');
    await app.importFiles([makeUnplayableVideo('master.mov'), clip]);
  });
  afterEach(async () => {
    await app.page.reload();
    if (app.problems.length > 0) throw new Error(app.problems.splice(0).join());
  });
  afterAll(() => app.close());

  async function expectTenthFrameSaved(video, size) {
    const frames = framesOf(video);
    const number = Math.min(10, frames.length - 1);
    for (let i = 0; i < number; i++) await app.button('Next frame').click();
    await stillShown(app, number);
    // A phone's screen is too coarse to tell a large clip's frames apart.
    const drawn = app.page.getByTestId('current-page').getByTestId('preview');
    await eventually(async () => {
      const url = await drawn.locator('img').getAttribute('src');
      expect(matchingFrames(bytesOf({url}), frames)).toContain(number);
    });
    const saved = await saveStill(app, 'Save frame', `Saved frame ${number}`);
    expect(await sharp(saved).metadata()).toMatchObject(size);
    expect(matchingFrames(saved, frames)).toContain(number);
  }

  test('keys step, play and pause, and the end stops it', async () => {
    await open(clip.name);
    for (const key of '...,') await app.page.keyboard.press(key);
    await expectFrame(2);
    await app.page.getByText('0:00.10 / 0:02.00').waitFor();
    await app.page.keyboard.press('Space');
    await stillShown(app, 39);
    await app.button('Play').waitFor();
  });

  test('a loop plays on from the start, and a pause shows its frame', async () => {
    await open(clip.name);
    await app.button('Loop').click();
    await app.button('Play').click();
    let before = 0;
    await eventually(async () => {
      const earlier = before;
      before = await frameNumber();
      expect(before).toBeLessThan(earlier);
    });
    await app.button('Pause').click();
    const number = await frameNumber();
    await stillShown(app, number);
    const frames = framesOf(clip.buffer);
    await eventually(async () =>
      expect(matchingFrames(await pictureOnScreen(app), frames)).toEqual([
        number,
      ]),
    );
  });

  test('holding a step repeats it, and scrubbing neither pages nor closes', async () => {
    await open(clip.name);
    const touch = await touchOf(app.page);
    const step = await app.button('Next frame').boundingBox();
    await touch.down({x: step.x + 20, y: step.y + 20});
    await eventually(async () =>
      expect(await frameNumber()).toBeGreaterThan(4),
    );
    await touch.up();

    const {x, y, width} = await scrubber().boundingBox();
    await touch.drag(
      {x: x + 60, y: y + 22},
      {x: width - 62, y: 90},
      {fling: true},
    );
    await stillShown(app, 39);
    await touch.drag({x: x + width - 20, y: y + 22}, {x: 22 - width, y: 0});
    await stillShown(app, 0);
    await app.page.getByRole('heading', {name: clip.name}).waitFor();
  });

  test('paging away stops it, at a clip whose codec is named', async () => {
    await open(clip.name);
    await app.button('Loop').click();
    await app.button('Play').click();
    const player = await app.page.getByTestId('video-player').elementHandle();
    await app.page.keyboard.press('ArrowRight');
    await app.page.getByText("This device can't play ProRes video").waitFor();
    expect(await player.evaluate(({paused}) => paused)).toBe(true);
  });

  test('ten steps and Save frame add that frame, with its parent', async () => {
    await open(clip.name);
    await expectTenthFrameSaved(clip.buffer, {width: 320, height: 180});
    await app.button('Show').click();
    await app.page
      .getByRole('heading', {name: 'walk.v2 frame 10.png'})
      .waitFor();
    await app.button('Info').click();
    await app.page
      .getByRole('button', {name: /walk\.v2\.mp4/})
      .first()
      .waitFor();
  });

  describeSamples('samples', () => {
    const importSample = async ({file}) => {
      const name = file.split('/')[1];
      const buffer = readSample(file);
      await app.importFiles([{name, mimeType: 'video/mp4', buffer}]);
      await app.tile(name).locator('img').waitFor({state: 'attached'});
      await app.tile(name).click();
      return buffer;
    };

    test.each(
      samplesWhere(({kind, codec}) => kind === 'video' && codec !== 'hevc'),
    )('$file shows and saves the frame that ffmpeg gives', async (sample) => {
      const video = await importSample(sample);
      await stillShown(app, 0);
      const {width, height} = sample;
      await expectTenthFrameSaved(video, {width, height});
    });

    test.each(samplesWhere(({codec}) => codec === 'hevc'))(
      '$file names its codec, unless this browser has it',
      async (sample) => {
        await importSample(sample);
        const message = app.page.getByText("can't play HEVC (H.265) video");
        const shown = message.or(app.page.getByTestId('still-0'));
        await shown.waitFor();
        expect(await shown.count()).toBe(1);
      },
    );
  });
});
