const sharp = require('sharp');

const {eventually, PHONE, TABLET} = require('../support/app');
const {plainPicture, setUpLightbox} = require('../support/lightbox');

describe.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('a tall white picture on a %s', (_, device) => {
  const app = setUpLightbox(device, () =>
    Promise.all(
      ['1.png', '2.png'].map((name) => plainPicture(name, 'white', 900, 2400)),
    ),
  );
  const expectUndimmed = () =>
    eventually(async () => {
      const {x, y, width, height} = await app.restingBox();
      const clip = {x: x + 1, y: y + 1, width: width - 2, height: height - 2};
      const {channels} = await sharp(await app.page.screenshot({clip})).stats();
      expect(channels[0].min).toBe(255);
    });

  test('is dimmed and covered nowhere, also after paging and with a panel open', async () => {
    await app.open('1.png');
    await expectUndimmed();
    await app.press('ArrowRight');
    await app.expectShown('2.png');
    await expectUndimmed();
    await app.press('i');
    await app.panel('Info').waitFor();
    await expectUndimmed();
  });

  test('fills the height once the controls are hidden', async () => {
    await app.open('1.png');
    await app.press('h');
    await app.expectWidth((device.viewport.height * 900) / 2400);
    await expectUndimmed();
  });

  test('stays as it is when they are hidden while it is zoomed', async () => {
    await app.open('1.png');
    await expectUndimmed();
    const fitted = await app.restingBox();
    await app.press('+');
    await app.press('+');
    await app.expectWidth(fitted.width * 1.6 ** 2);
    const zoomed = await app.restingBox();
    await app.press('h');
    await app.button('Close').waitFor({state: 'hidden'});
    const after = await app.restingBox();
    expect(after.width).toBeCloseTo(zoomed.width, 1);
    expect(after.y).toBeCloseTo(zoomed.y, 1);
  });
});
