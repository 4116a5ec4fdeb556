const {launchApp, PHONE, TABLET} = require('../../support/app');
const {picture} = require('../../support/imports');
const {comeBack, createDesk, link, willPick} = require('../../support/links');
const {auditScreen} = require('./audit');

jest.setTimeout(300_000);

let app;
let desk;
afterEach(async () => {
  await app.close();
  desk.remove();
});

test.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('a missing file and Relink are dark on a %s', async (size, device) => {
  desk = createDesk();
  desk.put(await picture('Refs/hand.jpg'), await picture('other.jpg'));
  app = await launchApp({...device, deviceScaleFactor: 2});
  await link(app, 'Folder', [desk.at('Refs')]);
  await app.button('Done').click();

  const faults = [];
  async function audit(state, text) {
    await app.page.getByText(text).last().waitFor();
    await app.button('Zoom in').waitFor({state: 'detached'});
    await app.page.mouse.move(5, 300);
    const name = `${size} ${state}`;
    const found = await auditScreen(app.page, {name, excusePicture: false});
    faults.push(...found.map((fault) => `${state}: ${fault}`));
  }

  await app.tile('hand.jpg').click();
  desk.copy('Refs/hand.jpg', 'Refs/Old/left hand.jpg');
  desk.move('Refs/hand.jpg', 'Refs/Final/left hand.jpg');
  await comeBack(app);
  await audit('missing file', 'File is missing');
  await app.button('More').click();
  await audit('more of a missing file', 'Moves to Trash');
  for (const useless of ['Share', 'Export copy', 'Study aids'])
    expect(await app.button(useless).count()).toBe(0);
  await app.button('Done').click();
  await app.button('Relink').click();
  await audit('relink', '2 files are identical');
  await willPick(app, [desk.at('other.jpg')]);
  await app.button('Choose the file').click();
  await audit('relink to another file', 'Link a different file?');

  await app.restart();
  await app.tile('hand.jpg').click({position: {x: 60, y: 70}});
  await audit('access needed', 'Access needed');
  expect(faults).toEqual([]);
});
