const path = require('node:path');

const {launchApp} = require('../support/app');
const {file, shownIn, skippedFiles} = require('../support/imports');
const {colorError} = require('../support/pictures');
const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../support/samples');

const named = (pattern) =>
  samplesWhere((sample) => pattern.test(sample.file)).map((sample) => ({
    ...sample,
    name: path.basename(sample.file),
  }));

const fileOf = (sample) => file(sample.name, readSample(sample.file));

describeSamples('the samples', () => {
  let app;
  beforeAll(async () => {
    app = await launchApp();
  });
  afterAll(() => app.close());

  test.each([
    ['photos', /^photos\//, 43],
    ['images', /^images\//, 55],
    ['RAW files', /^raw\/(?!.*-stub)/, 10],
  ])(
    'all %s import, and show upright, uncropped and in their colours',
    async (_, pattern, count) => {
      const samples = named(pattern);
      expect(samples).toHaveLength(count);
      await app.chooseFiles(samples.map(fileOf));
      await app.button('Done').waitFor({timeout: 240_000});
      expect(await skippedFiles(app)).toEqual([]);
      await app.button('Done').click();
      await app.page.reload();

      const wrong = [];
      for (const {name, width, height, quadrants} of samples.reverse()) {
        const tile = app.tile(name);
        await tile.scrollIntoViewIfNeeded();
        const colors = await colorError(await shownIn(tile), quadrants);
        const box = await tile.locator('img').boundingBox();
        const stretch = Math.abs(box.width / box.height / (width / height) - 1);
        if (colors > 8 || stretch > 0.03) wrong.push({name, colors, stretch});
      }
      expect(wrong).toEqual([]);
      expect(app.problems).toEqual([]);
    },
    300_000,
  );

  test('RAW files with no sensor data show their small previews', async () => {
    const stubs = named(/-stub/);
    await app.importFiles(stubs.map(fileOf));
    await app.page.reload();
    for (const {name, quadrants} of stubs) {
      const shown = await shownIn(app.tile(name));
      expect(await colorError(shown, quadrants)).toBeLessThan(8);
    }
  });
});
