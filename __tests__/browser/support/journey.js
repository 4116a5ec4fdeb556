const {eventually} = require('./app');
const {boardOf, middle} = require('./board');

/**
 * The main job, in an empty library: import, find, tag, place on a board, and
 * find it all after a restart. One of `photos` is named portrait-orange.jpg.
 */
async function expectMainJob(app, photos) {
  const expectTiles = (names) =>
    eventually(async () =>
      expect((await app.tileNames()).sort()).toEqual([...names].sort()),
    );

  await app.importFiles(photos, 'Gallery');
  await app.page.getByText(`${photos.length} references`).waitFor();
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
  const patch = async () => (await board.pixels({...place, w: 40, h: 40})).data;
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

  const card = () => app.page.getByRole('button', {name: 'Untitled board, 1'});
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
}

module.exports = {expectMainJob};
