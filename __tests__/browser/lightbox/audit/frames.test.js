// From the first frame that covers the Library to the last, none may be light.
const {eventually, PHONE, TABLET} = require('../../support/app');
const {plainPicture, setUpLightbox} = require('../../support/lightbox');
const {findLightSquare, readShot} = require('./pixels');

/** Films `act`, and gives a letter a frame: L with a light surface, d without. */
async function film(app, act) {
  const session = await app.context.newCDPSession(app.page);
  const frames = [];
  session.on('Page.screencastFrame', ({data, sessionId}) => {
    frames.push(Buffer.from(data, 'base64'));
    session.send('Page.screencastFrameAck', {sessionId}).catch(() => {});
  });
  const letterOf = async (frame) =>
    findLightSquare(await readShot(frame)) ? 'L' : 'd';
  const untilLibrary = () =>
    eventually(async () => expect(await letterOf(frames.at(-1))).toBe('L'));
  await session.send('Page.startScreencast', {format: 'png'});
  await untilLibrary();
  await act();
  await untilLibrary();
  await session.detach();
  let letters = '';
  for (const frame of frames) letters += await letterOf(frame);
  return letters;
}

describe.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('on a %s in the light theme', (_, device) => {
  // Black pictures, so that anything light is the interface's doing.
  const app = setUpLightbox(device, () =>
    Promise.all(
      [1, 2, 3].map((n) => plainPicture(`${n}.png`, 'black', 900 + n, 600)),
    ),
  );
  const close = async () => {
    await app.button('Close').click();
    await app.expectClosed();
  };

  test('opening, paging, panels, the editor and closing never flash', async () => {
    const letters = await film(app, async () => {
      await app.open('1.png');
      await app.press('ArrowRight');
      await app.expectShown('2.png');
      for (const panel of [
        'Info',
        'Study aids',
        'Similar',
        'Add to board',
        'More',
      ]) {
        await app.button(panel).click();
        await app.button('Done').click();
      }
      await app.press('g');
      await app.button('Edit').click();
      await app.page.getByTestId('edit-preview').waitFor();
      await app.button('Rotate right').click();
      await app.button('Save').click();
      await app.page.getByTestId('editor').waitFor({state: 'detached'});
      await app.press('Delete');
      await app.expectShown('3.png');
      await close();
    });
    expect(letters).toMatch(/^L+d{10,}L+$/);
  });

  test('a flash would be seen', async () => {
    const letters = await film(app, async () => {
      await app.open('1.png');
      for (const opacity of [0, 1]) {
        await app.lightbox().evaluate((root, value) => {
          root.style.opacity = value;
        }, opacity);
        await app.page.screenshot();
        await app.restingBox();
      }
      await close();
    });
    expect(letters).toMatch(/dL+d/);
  });
});
