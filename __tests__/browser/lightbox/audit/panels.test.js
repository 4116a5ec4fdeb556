const {PHONE, TABLET} = require('../../support/app');
const {holdEngine} = require('../../support/imports');
const {setUpLightbox} = require('../../support/lightbox');
const {HAS_FFMPEG} = require('../../support/videos');
const {auditScreen} = require('./audit');
const {damagePictures, failingFiles, filesIn, SHADES} = require('./fixtures');
const {FAILURE_TOURS, TOURS} = require('./tours');

const TOUR_TIMEOUT_MS = 300_000;

function takeTours(app, tours, {size, shade}) {
  const possible = Object.entries(tours).filter(
    ([, tour]) => HAS_FFMPEG || !tour.needsFfmpeg,
  );
  test.each(possible)(
    '%s',
    async (_, {file, rootId, steps, stalled, leave}) => {
      // A reload leaves nothing of the last tour on the screen.
      const resume = await (stalled ? holdEngine(app) : app.page.reload());
      await app.search(SHADES.includes(shade) ? shade : file(shade));
      await app.tile(file(shade)).click();
      await app.expectShown(file(shade));

      const faults = [];
      for (const [state, reach] of Object.entries(steps)) {
        await reach({...app, shade});
        const found = await auditScreen(app.page, {
          name: `${size} ${shade} ${state}`,
          rootId,
          excusePicture: shade !== 'black',
        });
        faults.push(...found.map((fault) => `${state}: ${fault}`));
      }
      await leave?.(app);
      if (stalled) resume();
      expect(faults).toEqual([]);
    },
    TOUR_TIMEOUT_MS,
  );
}

describe.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('on a %s', (size, device) => {
  // At twice the density, the stems of small text reach their full colour.
  const options = {...device, deviceScaleFactor: 2};
  describe.each(SHADES)('over a %s picture', (shade) => {
    takeTours(
      setUpLightbox(options, () => filesIn(shade)),
      TOURS,
      {size, shade},
    );
  });
  describe('when a file fails', () => {
    const app = setUpLightbox(options, failingFiles);
    beforeAll(() => damagePictures(app.page));
    takeTours(app, FAILURE_TOURS, {size, shade: 'failed'});
  });
});
