const {launchApp, PHONE, TABLET} = require('../support/app');
const {flatModel, modelShown} = require('../support/models');
const {auditScreen} = require('./audit/audit');

jest.setTimeout(240000);

let app;
const audit = (name, excusePicture = false) =>
  auditScreen(app.page, {name: `model-${name}`, excusePicture});

function doubleText() {
  const texts = [
    ...document.querySelectorAll('[data-testid="model-bar"] [dir]'),
  ];
  texts.forEach((text) => {
    const {fontSize, lineHeight} = getComputedStyle(text);
    text.style.fontSize = `calc(2 * ${fontSize})`;
    text.style.lineHeight = `calc(2 * ${lineHeight})`;
  });
  return texts.map((text) => {
    const {left, right} = text.getBoundingClientRect();
    return (
      left >= 0 &&
      right <= window.innerWidth &&
      text.scrollWidth <= text.clientWidth + 1
    );
  });
}

afterEach(() => app.close());

test.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])(
  'the 3D view is dark on a %s: loading, shown and failed',
  async (size, device) => {
    app = await launchApp(device);
    await app.importFiles([
      flatModel('black.glb', 0),
      flatModel('white.glb', 1),
    ]);

    const held = [];
    await app.page.route('**/model.bundle.js', (route) => held.push(route));
    await app.tile('black.glb').click();
    await app.page.getByTestId('model-loading').waitFor();
    expect(await audit(`${size}-loading`)).toEqual([]);

    await Promise.all(held.map((route) => route.abort()));
    await app.page.getByText("Couldn't read file").waitFor();
    expect(await audit(`${size}-failed`)).toEqual([]);

    await app.page.unroute('**/model.bundle.js');
    await app.button('Try again').click();
    await modelShown(app);
    await app.button('Camera buttons').click();
    await app.page.mouse.move(5, 300);
    expect(await audit(`${size}-black`)).toEqual([]);
    await app.button('Close').click();

    // Zoomed in, the white model lies under both bars.
    await app.tile('white.glb').click();
    await modelShown(app);
    for (const key of '++++++') await app.page.keyboard.press(key);
    expect(await audit(`${size}-white`, true)).toEqual([]);

    expect(await app.page.evaluate(doubleText)).toEqual([true, true]);
    expect(await audit(`${size}-large-text`, true)).toEqual([]);
  },
);
