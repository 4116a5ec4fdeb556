const {createHash} = require('node:crypto');

const {eventually, launchApp, PHONE} = require('./support/app');
const {seriousViolations} = require('./support/axe');
const {file} = require('./support/imports');
const {card, look} = require('./support/pictures');
const {storedHashes} = require('./support/storage');

let app;
let original;
const click = async (...names) => {
  for (const name of names) await app.button(name).last().click();
};
const type = (name, text) =>
  app.page.getByRole('textbox', {name, exact: true}).fill(text);
const choose = (name) => app.page.getByRole('radio', {name}).click();
const expectText = (text) =>
  eventually(async () =>
    expect(await app.page.getByText(text).filter({visible: true}).count()).toBe(
      1,
    ),
  );
const picture = () => app.page.getByTestId('session').getByTestId('picture');
// One jump, with no ticks on the way, as in a throttled tab.
const pass = (seconds) => app.page.clock.fastForward(seconds * 1000);

beforeEach(async () => {
  app = await launchApp(PHONE);
  await app.context.clock.install({time: new Date(2027, 0, 6, 12)});
  await app.page.reload();
  original = await card(400, 400).png().toBuffer();
  await app.importFiles([file('card.png', original)]);
});

afterEach(async () => {
  await app.close();
  if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
});

test('an empty folder as the source disables Start and says why', async () => {
  await click('Folders and tags', 'New folder');
  await type('Name', 'Empty');
  await click('Create');
  await app.openTab('Practice');
  await click('Source: All references', 'Folder: Empty');
  await expectText('No references in this source');
  expect(await app.button('Start').isDisabled()).toBe(true);
  expect(await seriousViolations(app.page)).toEqual([]);
});

test('a two-minute gesture session, less its pause, is in the history and starts a streak', async () => {
  await app.openTab('Practice');
  await type('Poses', '4');
  await click('Start');
  await expectText('Pose 1 of 4');
  await click('Pause');
  await pass(600);
  await click('Resume');
  await expectText(/^Pose \d of 4$/);
  await pass(125);
  await expectText('4 poses in 2 min.');
  await click('Done');

  await app.openTab('Progress');
  await type('Minutes a week', '30');
  await expectText('2 of 30 min');
  expect(await app.page.getByTestId('streak').innerText()).toBe('1 day');
  expect(await app.page.getByTestId('history-row').innerText()).toContain(
    'Gesture · 2 min',
  );
  expect(await seriousViolations(app.page)).toEqual([]);
});

test('a session that is cut off is kept', async () => {
  await app.openTab('Practice');
  await choose('Free');
  await click('Start');
  await picture().waitFor();
  await pass(90);
  await click('Skip');
  await expectText('Pose 2');
  // The next picture is read after the save, so the save is done when it shows.
  await picture().getByTestId('preview').waitFor();
  await click('Pause');
  await app.page.reload();
  await app.openTab('Progress');
  await expectText(/^Free · [12] min/);
  await expectText('ended early');
});

test('memory mode shows the picture, hides it, and shows it again', async () => {
  await app.openTab('Practice');
  await choose('Memory');
  await type('Seconds to look', '300');
  await type('Seconds to draw', '300');
  await click('Start');
  await picture().waitFor();
  await pass(300);
  await expectText('Draw it from memory');
  expect(await picture().count()).toBe(0);
  await pass(300);
  await expectText('Pose 1 of 5 · Compare');
  await picture().waitFor();
});

test('a cropped picture is practised in grayscale, and its bytes stay as they were', async () => {
  await app.tile('card.png').click();
  await click('Edit');
  const handle = app.page.getByRole('slider', {
    name: 'Crop right',
    exact: true,
  });
  for (let press = 0; press < 20; press++) await handle.press('ArrowLeft');
  await click('Save', 'Close');
  await app.openTab('Practice');
  await choose('Value');
  await click('Start');
  await eventually(async () => {
    const {width, height, quadrants} = await look(await picture().screenshot());
    expect(width / height).toBeLessThan(0.9);
    expect(
      quadrants.filter((rgb) => Math.max(...rgb) - Math.min(...rgb) > 2),
    ).toEqual([]);
    expect(Math.max(...quadrants.flat())).toBeGreaterThan(100);
  });
  expect(await storedHashes(app)).toEqual([
    createHash('sha256').update(original).digest('hex'),
  ]);
});

describe('a routine', () => {
  async function makeRoutine() {
    await app.openTab('Progress');
    await click('New routine');
    await type('Name', 'Warm-up');
    await type('Time', '1300');
    await choose('Class');
    await click('Save');
    await expectText('Class · Mon Tue Wed Thu Fri 13:00');
  }

  test('is saved when notifications are denied, says so, and starts its own session', async () => {
    await app.context.grantPermissions([]);
    await makeRoutine();
    await expectText('Reminders off — enable in Settings');
    await click('Start');
    await expectText('Pose 1 of 13');
  });

  test('reminds at its time while the app is open', async () => {
    await app.context.grantPermissions(['notifications']);
    await app.page.evaluate(() => {
      window.reminded = [];
      const record = (title, {body}) =>
        window.reminded.push(`${title}: ${body}`);
      window.ServiceWorkerRegistration.prototype.showNotification = record;
      window.Notification = new Proxy(Notification, {
        construct: (_, args) => [record(...args)],
      });
    });
    await makeRoutine();
    await expectText('while this app is open');
    await pass(3600);
    await eventually(async () =>
      expect(await app.page.evaluate(() => window.reminded)).toEqual([
        'Time to draw: Warm-up',
      ]),
    );
  });
});
