const path = require('node:path');

const {eventually, launchApp, TABLET} = require('./support/app');
const {boardOf, middle} = require('./support/board');
const {file} = require('./support/imports');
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

  const expectTiles = (names) =>
    eventually(async () =>
      expect((await app.tileNames()).sort()).toEqual([...names].sort()),
    );

  test('import, find, tag, place on a board, and all is there after a restart', async () => {
    const photos = samplesWhere((sample) =>
      sample.file.startsWith('photos/'),
    ).map((sample) =>
      file(path.basename(sample.file), readSample(sample.file)),
    );
    await app.importFiles(photos, 'Gallery');
    await app.page.getByText('43 references').waitFor();
    await app.search('portrait');
    await expectTiles(
      photos.map(({name}) => name).filter((name) => name.includes('portrait')),
    );

    await app.tile('portrait-orange.jpg').click();
    await app.button('Info').click();
    await app.page.getByRole('textbox', {name: 'Add tag'}).fill('warm light');
    await app.page.keyboard.press('Enter');
    await app.button('Remove tag warm light').waitFor();
    await app.button('Close').click();

    const board = boardOf(app);
    await board.create();
    const centre = middle(await board.area());
    const place = {x: centre.x - 200, y: centre.y - 120};
    const patch = async () =>
      (await board.pixels({...place, w: 40, h: 40})).data;
    const bare = await patch();
    await board.tray().getByRole('textbox').fill('warm');
    await expectTiles(['portrait-orange.jpg']);
    await board.drag('mouse', [
      middle({...(await app.tiles().boundingBox()), w: 60, h: 60}),
      place,
    ]);
    await eventually(async () =>
      expect((await patch()).equals(bare)).toBe(false),
    );

    const card = () =>
      app.page.getByRole('button', {name: 'Untitled board, 1'});
    const placed = await patch();
    await app.button('Back').click();
    await card().waitFor();
    await app.restart();

    await app.search('warm');
    await expectTiles(['portrait-orange.jpg']);
    await app.openTab('Boards');
    await card().click();
    await eventually(async () => {
      const difference = (await patch()).reduce(
        (sum, level, i) => sum + Math.abs(level - placed[i]),
        0,
      );
      expect(difference / placed.length).toBeLessThan(4);
    });
    expect(app.problems).toEqual([]);
  });
});
