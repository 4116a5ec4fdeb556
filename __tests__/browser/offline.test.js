const {eventually, launchApp, TABLET} = require('./support/app');
const {boardOf, flatPicture} = require('./support/board');
const {file} = require('./support/imports');
const {modelShown, tinyModel} = require('./support/models');
const {makePdf} = require('./support/pdfs');
const {card} = require('./support/pictures');

test('it can be installed, and with the server off it starts, imports, finds and places', async () => {
  const app = await launchApp({...TABLET, serviceWorkers: 'allow'});
  try {
    const session = await app.context.newCDPSession(app.page);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await app.restartOffline();

    // Each of these needs a decoder that has not been loaded before.
    await app.importFiles([
      await flatPicture('red', 400, 400),
      file('scan.tif', await card(64, 48).tiff().toBuffer()),
      await makePdf('book.pdf', {pages: 1}),
      tinyModel('pyramid.glb'),
    ]);
    await app.page.getByText('4 references').waitFor();
    await app.search('pyra');
    await eventually(async () =>
      expect(await app.tileNames()).toEqual(['pyramid.glb']),
    );
    await app.tiles().click();
    await modelShown(app);
    await app.button('Close').click();

    const board = boardOf(app);
    await board.create();
    await board.tile('red').click();
    await eventually(async () =>
      expect(await board.find('red')).not.toBeNull(),
    );
    expect(app.problems).toEqual([]);
  } finally {
    await app.close();
  }
}, 240_000);
