// The practice session shares the lightbox's dark scope, and so its audit.
const {launchApp, PHONE, TABLET} = require('../../support/app');
const {plainPicture} = require('../../support/lightbox');
const {auditScreen} = require('./audit');

const STATES = {
  paused: 'Pause',
  'drawing from memory': 'Skip',
  summary: 'End',
};

test.each([
  ['phone', 'black', PHONE],
  ['phone', 'white', PHONE],
  ['tablet', 'black', TABLET],
  ['tablet', 'white', TABLET],
])('a session on a %s, over a %s picture', async (size, shade, device) => {
  const app = await launchApp({...device, deviceScaleFactor: 2});
  try {
    await app.importFiles([await plainPicture('pose.png', shade, 900, 900)]);
    await app.openTab('Practice');
    await app.page.getByRole('radio', {name: 'Memory'}).click();
    await app.button('Start').click();
    await app.page.getByTestId('preview').waitFor();
    const faults = [];
    for (const [state, button] of Object.entries(STATES)) {
      await app.button(button).click();
      const options = {
        name: `${size} ${shade} session ${state}`,
        rootId: 'session',
        excusePicture: shade === 'white',
      };
      faults.push(...(await auditScreen(app.page, options)));
    }
    expect([...faults, ...app.problems]).toEqual([]);
  } finally {
    await app.close();
  }
});
