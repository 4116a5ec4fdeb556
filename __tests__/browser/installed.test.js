const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {launchApp, TABLET} = require('./support/app');
const {picture} = require('./support/imports');
const {installPackage, runCommand} = require('./support/installed');
const {expectMainJob} = require('./support/journey');

// `npm run test:git-install` sets it to 'git'.
const SOURCE = process.env.INSTALL_FROM ?? 'tarball';
const INSTALL_TIMEOUT_MS = 20 * 60_000;
const PHOTOS = ['portrait-orange.jpg', 'portrait-blue.jpg', 'harbour.jpg'];

jest.setTimeout(240_000);

describe(`the package, installed from ${SOURCE}`, () => {
  let folder;
  let photos;
  let app;

  beforeAll(async () => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'moodboard-package-'));
    photos = await Promise.all(PHOTOS.map((name) => picture(name)));
    await installPackage(SOURCE, folder);
  }, INSTALL_TIMEOUT_MS);
  afterEach(() => app?.close());
  afterAll(() => fs.rmSync(folder, {recursive: true}));

  const launch = (options) => launchApp(options, () => runCommand(folder));

  test('serves the app on PORT, and the main job can be done', async () => {
    app = await launch(TABLET);
    await expectMainJob(app, photos);
  });

  test('does the main job after its command has been stopped', async () => {
    app = await launch({...TABLET, serviceWorkers: 'allow'});
    await app.restartOffline();
    await expect(fetch(app.origin)).rejects.toThrow('fetch failed');
    await expectMainJob(app, photos);
  });
});
