// Takes the screenshots in docs/pictures from the build in out/.
const path = require('node:path');
const sharp = require('sharp');

const {launchApp, PHONE, TABLET} = require('../__tests__/browser/support/app');
const {paintStudies} = require('./manual/studies');

const FOLDER = path.join(__dirname, '../docs/pictures');
const SETTLE_MS = 2000;

async function shoot({page}, name, width) {
  await page.mouse.move(0, 200);
  await page.locator(':focus').blur();
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .resize(width)
    .webp({quality: 82})
    .toFile(path.join(FOLDER, `${name}.webp`));
}

async function main() {
  const studies = await paintStudies();
  const app = await launchApp({...TABLET, deviceScaleFactor: 2});
  const {page} = app;
  try {
    await app.importFiles(studies);
    await app.button('Sort and size').click();
    await app.button('Name, A to Z').click();
    await app.tile(studies[0].name).click();
    await app.button('Info').click();
    for (const tag of ['still life', 'side light']) {
      await page.getByRole('textbox', {name: /tag/i}).fill(tag);
      await page.keyboard.press('Enter');
      await page.getByText(tag, {exact: true}).last().waitFor();
    }
    await page
      .getByRole('textbox', {name: 'Note'})
      .fill('Warm bounce from the table inside the core shadow.');
    await shoot(app, 'lightbox-info', 1180);

    await app.button('Study aids').click();
    await page.setViewportSize(PHONE.viewport);
    await page.getByText('Grayscale').click();
    await page.getByText('Posterize').click();
    await shoot(app, 'lightbox-values', 520);

    await page.getByText('Grayscale').click();
    await page.getByText('Posterize').click();
    await page.keyboard.press('Escape');
    await app.button('Next').click();
    await shoot(app, 'lightbox-phone', 520);
  } finally {
    await app.close();
  }
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
