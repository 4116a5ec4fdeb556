const path = require('node:path');

const {eventually, launchApp, PHONE} = require('./support/app');
const {seriousViolations} = require('./support/axe');
const {makeLettering, makeTextPdf} = require('./support/lettering');
const {describeSamples, readSample} = require('./support/samples');

const INDEXED_MS = 100_000;

let app;
beforeEach(async () => {
  app = await launchApp(PHONE);
});
afterEach(() => app.close());

/** Gives the page an unplugged battery, and `plugIn()`. */
function addBattery() {
  const battery = Object.assign(new EventTarget(), {charging: false});
  navigator.getBattery = async () => battery;
  window.plugIn = () => {
    battery.charging = true;
    battery.dispatchEvent(new Event('chargingchange'));
  };
}

async function expectFound(text, names, timeoutMs) {
  await app.search(text);
  await eventually(
    async () => expect((await app.tileNames()).sort()).toEqual(names),
    timeoutMs,
  );
}

test('files wait for the charger, and are then found by their words', async () => {
  await app.context.addInitScript(addBattery);
  await app.page.reload();
  await app.importFiles([
    await makeTextPdf('notes.pdf', ['The clavicle']),
    await makeLettering('sheet.png', 'Trapezius and clavicle'),
  ]);
  await expectFound('sheet', ['sheet.png']);
  const notice = app.page.getByTestId('index-notice');
  await notice.getByText('2 files are waiting for the charger').waitFor();

  await app.openTab('Settings');
  await app.page
    .getByText('2 files are waiting for the charger.', {exact: true})
    .waitFor();
  expect(await seriousViolations(app.page)).toEqual([]);
  await app.openTab('Library');

  // The results fill in by themselves.
  await expectFound('clavicle', []);
  await app.page.evaluate(() => window.plugIn());
  await notice.waitFor({state: 'detached', timeout: INDEXED_MS});
  await eventually(async () => expect(await app.tileNames()).toHaveLength(2));
  await expectFound('trapez', ['sheet.png']);
  expect(app.problems).toEqual([]);
});

describeSamples('samples', () => {
  const sample = (file) => ({
    name: path.basename(file),
    mimeType: 'application/octet-stream',
    buffer: readSample(file),
  });

  test('a text layer and two scans are found by their words', async () => {
    await app.importFiles(
      [
        'pdf/text-4-pages.pdf',
        'pdf/scan-jbig2.pdf',
        'images/scan-brochure.png',
      ].map(sample),
    );
    const scans = ['scan-brochure.png', 'scan-jbig2.pdf'];
    await expectFound('LinnSequencer', scans, INDEXED_MS);
    await expectFound('alphabet', ['text-4-pages.pdf']);
    expect(app.problems).toEqual([]);
  }, 180_000);
});
