/* eslint jest/expect-expect: ["error", {"assertFunctionNames": ["expect", "board.shows"]}] */
const {eventually, launchApp, PHONE, TABLET} = require('../support/app');
const {
  around,
  shifted,
  boardOf,
  flatPicture,
  middle,
  stripedPicture,
} = require('../support/board');
const {leaveApp} = require('../support/database');
const {removeStored, storedFiles} = require('../support/storage');

let app;
let board;

async function openBoard(device, pictures) {
  app = await launchApp(device);
  board = boardOf(app);
  await app.importFiles(await Promise.all(pictures));
  await board.create();
}

async function reopen(meanwhile) {
  // The list is read after every write before it, so all is saved once it shows.
  await app.button('Back').click();
  const card = () =>
    app.page.getByRole('button', {name: /^Untitled board, \d/});
  await card().waitFor();
  await meanwhile?.();
  await app.restart();
  await app.openTab('Boards');
  await card().click();
}

afterEach(async () => {
  const {problems} = app;
  await app.close();
  if (problems.length) throw new Error(problems.join('\n'));
});

describe.each([
  ['mouse', TABLET],
  ['pen', TABLET],
  ['touch', PHONE],
])('with a %s', (device, screen) => {
  test('what is placed, moved, resized and panned is there after a restart', async () => {
    await openBoard(screen, [
      flatPicture('red', 400, 400),
      flatPicture('blue', 200, 400),
    ]);
    const area = await board.area();
    const centre = middle(area);
    await board.tile('red').click();
    let red = around(centre, 240, 240);
    await board.shows('red', red);

    const corner = {x: red.x + 240, y: red.y + 240};
    await board.drag(device, [corner, shifted(corner, -120, -120)]);
    red = {...red, w: 120, h: 120};
    await board.shows('red', red);

    await board.drag(device, [middle(red), shifted(middle(red), -40, -60)]);
    red = shifted(red, -40, -60);
    await board.shows('red', red);

    const tile = await board.tile('blue').boundingBox();
    const target = shifted(centre, 40, 20);
    await board.drag(device, [shifted(tile, 30, 30), target]);
    const blue = around(target, 120, 240);
    await board.shows('blue', blue);
    expect(await board.canvas().getAttribute('aria-label')).toBe(
      'Board canvas, 2 items',
    );

    const empty = shifted(area, 30, 30);
    await board.drag(device, [empty, shifted(empty, 35, -20)]);
    await board.shows('red', shifted(red, 35, -20));

    await reopen();
    await board.shows('red', shifted(red, 35, -20));
    await board.shows('blue', shifted(blue, 35, -20));
  });
});

test('a pinch zooms about the fingers and moves no item', async () => {
  await openBoard(PHONE, [flatPicture('red', 400, 400)]);
  await board.tile('red').click();
  const centre = middle(await board.area());
  await board.shows('red', around(centre, 240, 240));
  await board.drag(
    'touch',
    [shifted(centre, -100, 0), shifted(centre, -50, -40)],
    [shifted(centre, 100, 0), shifted(centre, 50, -40)],
  );
  const half = around(shifted(centre, 0, -40), 120, 120);
  await board.shows('red', half);

  await reopen();
  await board.shows('red', half);
  expect(await board.zoom()).toBe('50%');
});

test('the wheel zooms about the pointer from 5% to 800%, and Fit shows everything', async () => {
  await openBoard(TABLET, [flatPicture('red', 400, 400)]);
  await board.tile('red').click();
  const area = await board.area();
  const red = around(middle(area), 240, 240);
  await board.shows('red', red);
  const {mouse} = app.page;
  await mouse.move(red.x, red.y);
  const turn = async (notches, pixels) => {
    for (let i = 0; i < notches; i++) await mouse.wheel(0, pixels);
  };
  await turn(4, 100);
  await board.shows('red', {...red, w: 120, h: 120});
  await turn(10, 200);
  await eventually(async () => expect(await board.zoom()).toBe('5%'));
  await turn(18, -200);
  await eventually(async () => expect(await board.zoom()).toBe('800%'));

  await app.button('Fit').click();
  const side = area.h - 128;
  const fitted = await board.shows('red', around(middle(area), side, side));
  const toolBar = await app.button('Note').boundingBox();
  const zoomBar = await app.button('Fit').boundingBox();
  expect(fitted.y).toBeGreaterThan(toolBar.y + toolBar.height);
  expect(fitted.y + fitted.h).toBeLessThan(zoomBar.y);
});

test('a drag is one undo step, and a removal can be undone', async () => {
  await openBoard(TABLET, [flatPicture('red', 400, 400)]);
  await board.tile('red').click();
  const red = around(middle(await board.area()), 240, 240);
  await board.drag('mouse', [middle(red), shifted(middle(red), -150, 30)]);
  await board.shows('red', shifted(red, -150, 30));
  await app.button('Undo').click();
  await board.shows('red', red);
  await app.page.keyboard.press('Control+Shift+z');
  await board.shows('red', shifted(red, -150, 30));

  await app.button('Remove from board').click();
  await eventually(async () => expect(await board.find('red')).toBeNull());
  await app.page.keyboard.press('Control+z');
  await board.shows('red', shifted(red, -150, 30));
});

test('the tray searches, and a double tap opens the lightbox', async () => {
  await openBoard(TABLET, [
    flatPicture('red', 400, 400),
    flatPicture('green', 400, 400),
  ]);
  await board.tray().getByRole('textbox', {name: 'Search'}).fill('gre');
  await board.tile('red').waitFor({state: 'detached'});
  await board.tile('green').click();
  const centre = middle(await board.area());
  await board.shows('green', around(centre, 240, 240));

  await app.page.mouse.dblclick(centre.x, centre.y);
  const lightbox = app.page.getByTestId('lightbox');
  await lightbox.getByText('green.png').waitFor();
  await app.button('Close', lightbox).click();
  await lightbox.waitFor({state: 'detached'});
  await board.shows('green', around(centre, 240, 240));
});

test('a board seen from afar reopens from its sheets alone', async () => {
  await openBoard(TABLET, [flatPicture('red', 400, 400)]);
  await board.tile('red').click();
  const centre = middle(await board.area());
  await board.shows('red', around(centre, 240, 240));
  // The selection's handles would cover so small a picture.
  await app.page.keyboard.press('Escape');
  await app.page.mouse.move(centre.x, centre.y);
  for (let notch = 0; notch < 12; notch++) await app.page.mouse.wheel(0, 200);
  await board.shows('red', around(centre, 12, 12));
  await eventually(async () =>
    expect(await storedFiles(app, 'cache')).toContainEqual(
      expect.stringContaining('/board-sheets/'),
    ),
  );
  await reopen(async () => {
    await leaveApp(app);
    await removeStored(app, 'originals');
    await removeStored(app, 'cache/thumbnails');
  });
  await board.shows('red', around(centre, 12, 12));
});

test("zooming in shows the original's own pixels", async () => {
  await openBoard(TABLET, [stripedPicture(3000, 1000)]);
  await board.tile('stripes').click();
  for (let i = 0; i < 6; i++) await app.button('Zoom in').click();
  expect(await board.zoom()).toBe('800%');
  const patch = around(middle(await board.area()), 200, 4);
  await eventually(async () => {
    const {data} = await board.pixels(patch);
    // Each stripe is 1.92 points wide, so there are 52 light ones across the patch.
    let light = 0;
    for (let x = 1; x < patch.w; x++) {
      if (data[x * 3] > 128 && data[x * 3 - 3] <= 128) light += 1;
    }
    expect(light).toBeGreaterThanOrEqual(50);
  });
});
