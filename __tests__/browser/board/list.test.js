const {launchApp, PHONE} = require('../support/app');
const {boardOf, flatPicture} = require('../support/board');

let app;
beforeEach(async () => {
  app = await launchApp(PHONE);
});
afterEach(() => app.close());

test('a board has a cover, can be renamed, and is deleted only once confirmed', async () => {
  const board = boardOf(app);
  await app.importFiles([await flatPicture('red', 400, 300)]);
  await board.create();
  await board.tile('red').click();
  await app.button('Back').click();
  await app
    .button('Untitled board, 1 item')
    .locator('img')
    .waitFor({state: 'attached'});

  await app.button('Options for Untitled board').click();
  await app.button('Rename').click();
  await app.page.getByRole('textbox', {name: 'Name'}).fill('Été <b>参考</b>');
  await app.page.keyboard.press('Enter');

  const askToDelete = async () => {
    await app.button('Options for Été <b>参考</b>').click();
    await app.button('Delete').click();
    await app.page.getByText('Delete “Été <b>参考</b>”?').waitFor();
  };
  await askToDelete();
  await app.button('Cancel').click();
  await askToDelete();
  await app.button('Delete').click();
  await app.page.getByText('Create your first board').waitFor();

  await app.openTab('Library');
  await app.tile('red.png').waitFor();
  expect(app.problems).toEqual([]);
});

test('Skia is not fetched until the user goes to the boards', async () => {
  const fetchedSkia = () =>
    app.page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .some(({name}) => name.endsWith('canvaskit.wasm')),
    );
  await app.importFiles([await flatPicture('red', 400, 400)]);
  await app.tile('red.png').locator('img').waitFor();
  expect(await fetchedSkia()).toBe(false);
  await app.openTab('Boards');
  await app.button('New board').click();
  await boardOf(app).canvas().locator('canvas').first().waitFor();
  expect(await fetchedSkia()).toBe(true);
});
