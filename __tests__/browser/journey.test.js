const path = require('node:path');

const {launchApp, TABLET} = require('./support/app');
const {file} = require('./support/imports');
const {expectMainJob} = require('./support/journey');
const {
  describeSamples,
  readSample,
  samplesWhere,
} = require('./support/samples');

describeSamples('the main job, on real photos', () => {
  let app;
  beforeAll(async () => {
    app = await launchApp(TABLET);
  });
  afterAll(() => app.close());

  test('import, find, tag, place on a board, and all is there after a restart', async () => {
    const photos = samplesWhere((sample) =>
      sample.file.startsWith('photos/'),
    ).map((sample) =>
      file(path.basename(sample.file), readSample(sample.file)),
    );
    expect(photos).toHaveLength(43);
    await expectMainJob(app, photos);
  });
});
