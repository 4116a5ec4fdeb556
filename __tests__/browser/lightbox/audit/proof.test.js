// The audit must be able to fail: each test plants one fault and expects it named.
const {PHONE} = require('../../support/app');
const {plainPicture, setUpLightbox} = require('../../support/lightbox');
const {auditScreen} = require('./audit');

const app = setUpLightbox({...PHONE, deviceScaleFactor: 2}, async () => [
  await plainPicture('white.png', 'white', 1200, 1200),
]);

async function faultsWith(html) {
  await app.open('white.png');
  await app
    .lightbox()
    .evaluate(
      (root, markup) => root.insertAdjacentHTML('beforeend', markup),
      html,
    );
  return auditScreen(app.page, {name: 'proof'});
}

const at = (top) =>
  `position: absolute; left: 40px; top: ${top}px; width: 60px; height: 30px`;

test('a light surface beside the picture is named', async () => {
  expect(
    await faultsWith(
      `<div role="group" aria-label="Pale menu" style="${at(120)}; background: #484848"></div>`,
    ),
  ).toEqual([expect.stringMatching(/^Light surface at .*: Pale menu$/)]);
});

test('a light toast is named, even over a white picture', async () => {
  expect(
    await faultsWith(
      `<div role="alert" aria-label="Pale toast" style="${at(400)}; background: #eee"></div>`,
    ),
  ).toEqual([expect.stringMatching(/^Light surface at .*: Pale toast$/)]);
});

test('a surface that follows the theme is caught, however dark', async () => {
  expect(
    await faultsWith(`<div id="themed" style="${at(120)}; background: #222"></div>
      <style>@media (prefers-color-scheme: dark) {#themed {opacity: 0}}</style>`),
  ).toEqual(['The light and dark themes differ']);
});

test('dim text and a button with no name are caught', async () => {
  const faults = await faultsWith(`<p style="${at(120)}; color: #666">Dim</p>
    <button style="${at(170)}; background: none; border: 0"></button>`);
  expect(faults).toContainEqual(
    expect.stringMatching(/^Contrast .* of text: Dim$/),
  );
  expect(faults).toContainEqual(expect.stringMatching(/^axe button-name/));
});
