const {mkdirSync, writeFileSync} = require('node:fs');
const path = require('node:path');

const {eventually} = require('../../support/app');
const {seriousViolations} = require('../../support/axe');
const {contrastIn, findLightSquare, readShot} = require('./pixels');
const {survey} = require('./survey');

const MIN_CONTRAST = {text: 4.5, icon: 3};
const SHOTS = path.join(__dirname, '../../../../build/audit');

// A spinner never holds still, so each screenshot stops it at the same angle.
const screenshot = (page) => page.screenshot({animations: 'disabled'});
const WITHOUT_INK = `
  *, ::placeholder, ::selection { -webkit-text-fill-color: transparent !important; color: transparent !important }
  svg[viewBox="0 0 24 24"] { visibility: hidden !important }`;

/** The screen in both themes, once it has stopped changing. */
async function inBothThemes(page) {
  const inTheme = async (colorScheme) => {
    await page.emulateMedia({colorScheme});
    await page.evaluate(() => new Promise(requestAnimationFrame));
    return screenshot(page);
  };
  return eventually(async () => {
    const light = await inTheme('light');
    const dark = await inTheme('dark');
    const again = await inTheme('light');
    if (!light.equals(again)) throw new Error('The screen keeps changing');
    return {light, dark};
  });
}

const nameAt = (page, {x, y}) =>
  page.evaluate(
    ([left, top]) =>
      document.elementFromPoint(left + 14, top + 14)?.closest('[aria-label]')
        ?.ariaLabel,
    [x, y],
  );

/**
 * Everything wrong with the dark screen that is showing, in words. The app must
 * follow the system's theme. Over a black picture nothing needs excusing, so
 * `excusePicture` is off there. The screenshot is kept as build/audit/NAME.png.
 */
async function auditScreen(
  page,
  {name, rootId = 'lightbox', excusePicture = true},
) {
  const {light, dark} = await inBothThemes(page);
  const places = await page.evaluate(survey, rootId);
  const scale = await page.evaluate(() => devicePixelRatio);
  const shot = await readShot(light, scale);
  const withoutInk = await page.addStyleTag({content: WITHOUT_INK});
  const bare = await readShot(await screenshot(page), scale);
  await withoutInk.evaluate((style) => style.remove());
  mkdirSync(SHOTS, {recursive: true});
  writeFileSync(path.join(SHOTS, `${name}.png`), light);

  const faults = [];
  if (!light.equals(dark)) faults.push('The light and dark themes differ');

  const square = findLightSquare(shot, {
    ...places,
    pictures: excusePicture ? places.pictures : [],
  });
  if (square)
    faults.push(
      `Light surface at ${square.x},${square.y}: ${await nameAt(page, square)}`,
    );

  for (const ink of places.inks) {
    const contrast = contrastIn(shot, bare, ink.box);
    if (contrast < MIN_CONTRAST[ink.kind]) {
      faults.push(
        `Contrast ${contrast.toFixed(1)} of ${ink.kind}: ${ink.name}`,
      );
    }
  }
  return [
    ...faults,
    ...(await seriousViolations(page, `[data-testid="${rootId}"]`)),
  ];
}

module.exports = {auditScreen};
