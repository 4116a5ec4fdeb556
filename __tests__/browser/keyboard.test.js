const {eventually, launchApp, PHONE} = require('./support/app');
const {numberedPictures} = require('./support/lightbox');

let app;
beforeAll(async () => {
  app = await launchApp(PHONE);
  await app.importFiles(await numberedPictures(40, 400, 300));
  await app.button('Sort and size').click();
  await app.button('Name, A to Z').click();
  await app.tile('1.png').waitFor();
});
afterAll(() => app.close());

const focused = () =>
  app.page.evaluate(() => {
    const {ariaLabel, textContent} = document.activeElement;
    return (ariaLabel ?? textContent).split(',')[0];
  });

async function expectKeyToReach(key, name) {
  await app.page.keyboard.press(key);
  await eventually(async () => expect(await focused()).toBe(name));
}

test('the grid is one stop for Tab, and the arrows reach every tile', async () => {
  await app.button('Select').focus();
  await expectKeyToReach('Tab', '1.png');
  await expectKeyToReach('ArrowRight', '2.png');
  // Two to a row, to far below the screen.
  for (let number = 4; number <= 40; number += 2)
    await expectKeyToReach('ArrowDown', `${number}.png`);
  await expectKeyToReach('ArrowLeft', '39.png');
  await expectKeyToReach('ArrowUp', '37.png');
  await expectKeyToReach('Tab', 'Import');
  await expectKeyToReach('Shift+Tab', '37.png');
  await expectKeyToReach('Shift+Tab', 'Select');
  expect(app.problems).toEqual([]);
});

test('Tab passes over the tabs that are not open', async () => {
  for (const name of ['Settings', 'Practice', 'Boards'])
    await app.openTab(name);
  await app.button('New board').last().focus();
  await expectKeyToReach('Tab', 'Library');
  expect(app.problems).toEqual([]);
});
