/* eslint jest/expect-expect: ["error", {"assertFunctionNames": ["expect", "board.shows", "holds", "drawsAndErases", "dropsFromBars", "connectsAndArranges"]}] */
const {eventually, launchApp, PHONE, TABLET} = require('../support/app');
const {seriousViolations} = require('../support/axe');
const {
  around,
  boardOf,
  flatPicture,
  middle,
  shifted,
} = require('../support/board');
const {comeBack, createDesk, link} = require('../support/links');
const {describeWithFfmpeg, makeVideo} = require('../support/videos');

const GREEN = '#28a03c';

let app;
let board;
let centre;

const at = (dx, dy) => shifted(centre, dx, dy);
const press = (name) => app.button(name).click();
const holds = (items) =>
  eventually(async () =>
    expect(await board.canvas().getAttribute('aria-label')).toBe(
      `Board canvas, ${items}`,
    ),
  );

/** Puts the tool down first, since its controls have the pen's colour too. */
async function showsInk(box) {
  await app.page.keyboard.press('Escape');
  await board.shows('green', box);
}

async function pickGreen() {
  await app.page.getByRole('dialog').getByRole('textbox').fill(GREEN);
  await press('Done');
}

/** One browser for the describe, with a green pen, and a new board for each test. */
function onBoards(screen) {
  beforeAll(async () => {
    app = await launchApp(screen);
    board = boardOf(app);
    await app.importFiles(
      await Promise.all([
        flatPicture('red', 200, 400),
        flatPicture('blue', 200, 400),
      ]),
    );
    await board.create();
    await press('Pen');
    await press('Line colour #247ba0');
    await pickGreen();
    await press('Back');
  });
  beforeEach(async () => {
    await board.create();
    centre = middle(await board.area());
  });
  afterEach(async () => {
    await press('Back');
    const problems = app.problems.splice(0);
    if (problems.length) throw new Error(problems.join('\n'));
  });
  afterAll(() => app.close());
}

/** Red and blue side by side, both selected. Resolves to their boxes. */
async function placeBoth() {
  await press('Pick several');
  await board.tile('red').click();
  await board.tile('blue').click();
  await press('Place 2');
  const boxes = [around(at(-68, 0), 120, 240), around(at(68, 0), 120, 240)];
  await board.shows('red', boxes[0]);
  await board.shows('blue', boxes[1]);
  return boxes;
}

async function dragFrom(device, locator, to) {
  const {x, y, width, height} = await locator.boundingBox();
  await board.drag(device, [{x: x + width / 2, y: y + height / 2}, to]);
}

async function dropsFromBars(device) {
  await press('Pick several');
  await board.tile('red').click();
  await board.tile('blue').click();
  await dragFrom(device, board.tile('blue'), at(0, -80));
  await board.shows('red', around(at(-68, -80), 120, 240));
  await board.shows('blue', around(at(68, -80), 120, 240));
  await press('Undo');

  await dragFrom(device, app.button('Palette'), at(-100, 60));
  await press('Add colour');
  await pickGreen();
  await app.button(`Remove ${GREEN}`).waitFor();
  await press('Done');
  await board.shows('green', around(at(-100, 60), 56, 80));

  await dragFrom(device, app.button('Note'), at(60, -90));
  await app.page.getByRole('textbox', {name: 'Note text'}).fill('Dropped');
  await press('Done');
  await holds('2 items');
  await press('Undo');
  await press('Redo');
  await app.page.mouse.dblclick(centre.x + 60, centre.y - 90);
  expect(
    await app.page.getByRole('textbox', {name: 'Note text'}).inputValue(),
  ).toBe('Dropped');
  await press('Done');
}

async function drawsAndErases(device) {
  await press('Pen');
  await board.drag(device, [at(-100, -50), at(100, -50)]);
  await board.drag(device, [at(-100, 50), at(100, 50)]);
  await showsInk(around(centre, 204, 104));
  await press('Pen');
  await press('Eraser');
  await board.drag(device, [at(0, 20), at(0, 80)]);
  await showsInk(around(at(0, -50), 204, 4));
  await press('Undo');
  await press('Undo');
  await holds('1 item');
}

async function connectsAndArranges(device) {
  const [red, blue] = await placeBoth();
  await press('Connector');
  await board.drag(device, [middle(red), middle(blue)]);
  await holds('3 items');
  await board.drag(device, [middle(blue), shifted(middle(blue), 50, 0)]);
  await eventually(async () =>
    expect((await board.find('green')).w).toBeGreaterThan(50),
  );
  await press('Remove from board');
  await holds('1 item');
  await press('Undo');
  await holds('3 items');

  await press('Select several');
  await board.drag(device, [at(-150, -140), at(150, 0)]);
  await board.drag(device, [
    shifted(middle(red), 0, 60),
    shifted(middle(red), -30, 30),
  ]);
  await board.shows('red', shifted(red, -30, -30));
  await board.shows('blue', shifted(blue, 20, -30));
  await press('Duplicate');
  await holds('6 items');
}

describe('on a phone', () => {
  onBoards(PHONE);

  test('a finger draws and erases', () => drawsAndErases('touch'));
  test('a finger drags in several picks, a palette and a note', () =>
    dropsFromBars('touch'));
  test('a finger connects, selects and moves', () =>
    connectsAndArranges('touch'));

  test('two fingers zoom while the pen is up, and draw nothing', async () => {
    await press('Pen');
    await board.drag(
      'touch',
      [at(-100, 0), at(-50, 0)],
      [at(100, 0), at(50, 0)],
    );
    await eventually(async () => expect(await board.zoom()).toBe('50%'));
    await holds('Empty');
    expect(await seriousViolations(app.page)).toEqual([]);
  });

  test('a note is typed in place, edited again, and each is one step', async () => {
    const field = app.page.getByRole('textbox', {name: 'Note text'});
    await press('Note');
    await app.page.keyboard.type('Été 参考 🎨');
    expect(await seriousViolations(app.page)).toEqual([]);
    await press('Done');
    await press('Edit');
    await app.page.keyboard.type(' pen');
    expect(await field.inputValue()).toBe('Été 参考 🎨 pen');
    await app.page.keyboard.press('Escape');
    await press('Undo');
    await app.page.mouse.dblclick(centre.x, centre.y);
    expect(await field.inputValue()).toBe('Été 参考 🎨');
    await press('Undo');
    await holds('Empty');
  });

  test('a palette is picked, or taken from a picture', async () => {
    await press('Palette');
    await press('Add colour');
    await pickGreen();
    await app.button(`Remove ${GREEN}`).waitFor();
    await press('Done');
    await board.shows('green', around(centre, 56, 80));
    await board.tile('red').click();
    await press('Take its colours');
    await holds('3 items');
    await press('Edit');
    await app.page
      .getByRole('button', {name: /^Remove #c[78]2[78]2[78]$/})
      .waitFor();
    await press('Cancel');
  });
});

describe('on a tablet', () => {
  onBoards(TABLET);

  test.each(['mouse', 'pen'])('a %s draws and erases', (device) =>
    drawsAndErases(device),
  );
  test.each(['mouse', 'pen'])('a %s connects, selects and moves', (device) =>
    connectsAndArranges(device),
  );

  test('a mouse drags in several picks, a palette and a note', () =>
    dropsFromBars('mouse'));

  test.each(['before', 'after'])(
    'a palm that lands %s the stylus draws nothing',
    async (when) => {
      await press('Pen');
      const session = await app.context.newCDPSession(app.page);
      const palm = (type, ...touchPoints) =>
        session.send('Input.dispatchTouchEvent', {type, touchPoints});
      const stylus = (type, point) =>
        session.send('Input.dispatchMouseEvent', {
          type,
          ...point,
          button: 'left',
          buttons: type === 'mouseReleased' ? 0 : 1,
          clickCount: 1,
          pointerType: 'pen',
        });
      if (when === 'before') await palm('touchStart', at(200, 150));
      await stylus('mousePressed', at(-100, 0));
      if (when === 'after') await palm('touchStart', at(200, 150));
      await palm('touchMove', at(240, 190));
      await stylus('mouseMoved', at(100, 0));
      await stylus('mouseReleased', at(100, 0));
      await palm('touchEnd');
      await showsInk(around(centre, 204, 4));
      await holds('1 item');
    },
  );

  test('keys alone select one item after another, and move it', async () => {
    const [red, blue] = await placeBoth();
    const keys = async (...names) => {
      for (const name of names) await app.page.keyboard.press(name);
    };
    await keys('Escape', '.', 'Delete');
    await holds('1 item');
    await board.shows('blue', blue);
    await keys(
      'Control+z',
      'Escape',
      '.',
      '.',
      ',',
      ',',
      'ArrowDown',
      'ArrowDown',
      'Escape',
    );
    await holds('2 items');
    await board.shows('blue', shifted(blue, 0, 8));
    await board.shows('red', red);
  });

  test('a note added far out does not dwarf the pictures', async () => {
    await board.tile('red').click();
    for (let step = 0; step < 6; step++) await press('Zoom out');
    await press('Note');
    await press('Done');
    await press('Fit');
    const {h} = await board.area();
    await eventually(async () =>
      expect((await board.find('red')).h).toBeGreaterThan(h / 4),
    );
  });

  test('keys draw a shape, and Shift selects', async () => {
    const {keyboard, mouse} = app.page;
    const [red, blue] = await placeBoth();
    await keyboard.press('r');
    await board.drag('mouse', [at(-300, -200), at(-200, -150)]);
    await keyboard.press('Escape');
    await board.shows('green', around(at(-250, -175), 104, 54));
    await keyboard.down('Shift');
    for (const {x, y} of [red, blue].map(middle)) await mouse.click(x, y);
    await keyboard.up('Shift');
    await keyboard.press('Control+g');
    await app.button('Ungroup').waitFor();
    await keyboard.press('Delete');
    await holds('1 item');
  });

  test('a dropped or pasted file is imported and placed', async () => {
    const {buffer} = await flatPicture('green', 200, 400);
    const send = (type, point) =>
      app.page.evaluate(
        ([name, {x, y}, bytes]) => {
          const data = new DataTransfer();
          data.items.add(new File([new Uint8Array(bytes)], 'green.png'));
          const init = {
            bubbles: true,
            clientX: x,
            clientY: y,
            dataTransfer: data,
            clipboardData: data,
          };
          document.body.dispatchEvent(
            new (name === 'drop' ? DragEvent : ClipboardEvent)(name, init),
          );
        },
        [type, point, [...buffer]],
      );
    await send('drop', at(-250, 0));
    await board.shows('green', around(at(-250, 0), 120, 240));
    await send('paste', centre);
    await holds('2 items');
    await eventually(async () =>
      expect(await board.tile('green').count()).toBe(2),
    );
  });

  describeWithFfmpeg('clips', () => {
    test('one at a time plays, over its place', async () => {
      await press('Back');
      await app.openTab('Library');
      await app.importFiles([makeVideo('walk.mp4')]);
      await board.create();
      const tile = await board
        .tray()
        .getByRole('button', {name: 'walk.mp4'})
        .boundingBox();
      const player = app.page.getByTestId('video-player');
      const places = [at(0, -150), at(0, 150)];
      for (const place of places)
        await board.drag('mouse', [shifted(tile, 30, 30), place]);
      await holds('2 items');
      expect(await player.count()).toBe(0);
      for (const {x, y} of places) {
        await app.page.mouse.click(x, y);
        await eventually(async () => {
          expect(
            await player.evaluate((video) => video.currentTime),
          ).toBeGreaterThan(0);
          const box = await player.boundingBox();
          expect([box.y + box.height / 2, box.height].map(Math.round)).toEqual([
            Math.round(y),
            240,
          ]);
        });
      }
      await press('Play');
      await player.waitFor({state: 'detached'});
    });

    test('one whose file has gone says so', async () => {
      const desk = createDesk();
      desk.put(makeVideo('run.mp4'));
      await press('Back');
      await app.openTab('Library');
      await link(app, 'Files', [desk.at('run.mp4')]);
      await press('Done');
      await board.create();
      await board.tray().getByRole('button', {name: 'run.mp4'}).click();
      desk.remove();
      await press('Play');
      await app.page.getByText("Couldn't read run.mp4").waitFor();

      await comeBack(app);
      await app.button('Relink missing run.mp4').waitFor();
      await press('Play');
      await app.page.getByText('its file is missing').waitFor();
      expect(await app.button('Play').getAttribute('aria-pressed')).toBe(
        'false',
      );
    });
  });

  test('a browser killed a second after a stroke and a half-typed note has both', async () => {
    await press('Pen');
    await board.drag('pen', [at(-300, -200), at(-100, -200)]);
    await press('Note');
    await app.page.keyboard.type('unfinished');
    await app.page.waitForTimeout(1000);
    await app.kill();
    await app.openTab('Boards');
    await app.page
      .getByRole('button', {name: /^Untitled board, 2 items/})
      .first()
      .click();
    await board.shows('green', around(at(-200, -200), 204, 4));
    await app.page.mouse.dblclick(centre.x, centre.y);
    expect(
      await app.page.getByRole('textbox', {name: 'Note text'}).inputValue(),
    ).toBe('unfinished');
  });
});
