const path = require('node:path');

const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('../media/support/manifest');
const {colorError} = require('../media/support/pictures');
const {launchApp} = require('../support/app');
const {file, shownIn} = require('./support/imports');

describeSamples('the sample photos', () => {
  let app;
  beforeAll(async () => {
    app = await launchApp();
  });
  afterAll(() => app.close());

  test('all import, and show upright and uncropped in the grid', async () => {
    const samples = samplesWhere((sample) =>
      /^(photos\/|images\/orientation-)/.test(sample.file),
    ).map((sample) => ({...sample, name: path.basename(sample.file)}));
    expect(samples).toHaveLength(43 + 8);

    await app.importFiles(
      samples.map((sample) => file(sample.name, readSample(sample.file))),
    );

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
  });
});
