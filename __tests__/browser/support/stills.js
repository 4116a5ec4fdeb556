// What the tests of the video and the PDF viewer both do.
const sharp = require('sharp');

const {storedFiles} = require('./storage');

/** Waits until the engine's picture of the frame or page is on the stage. */
const stillShown = ({page}, number) =>
  page
    .getByTestId('current-page')
    .getByTestId(`still-${number}`)
    .getByTestId('preview')
    .waitFor();

/** The picture's own part of the screen, with the controls out of the way. */
async function pictureOnScreen({page}) {
  await page.keyboard.press('h');
  await page.getByTestId('bottom-bar').waitFor({state: 'hidden'});
  const clip = await page
    .getByTestId('current-page')
    .getByTestId('picture')
    .boundingBox();
  const picture = await page.screenshot({clip});
  await page.keyboard.press('h');
  return sharp(picture).png().toBuffer();
}

/** The bytes of every PNG in the library, by path. */
async function savedPictures(app) {
  const paths = await storedFiles(app, 'originals');
  const read = async (path) => {
    let entry = await navigator.storage.getDirectory();
    const names = path.split('/').slice(1);
    for (const name of names.slice(0, -1))
      entry = await entry.getDirectoryHandle(name);
    const file = await (await entry.getFileHandle(names.at(-1))).getFile();
    return new Promise((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result.split(',')[1]);
      reader.readAsDataURL(file);
    });
  };
  const pictures = new Map();
  for (const path of paths.filter((name) => name.endsWith('.png')))
    pictures.set(
      path,
      Buffer.from(await app.page.evaluate(read, path), 'base64'),
    );
  return pictures;
}

/** Presses a Save button, and gives the picture that it added to the library. */
async function saveStill(app, label, message) {
  const before = await savedPictures(app);
  await app.button(label).click();
  await app.page.getByText(message, {exact: true}).waitFor();
  const after = await savedPictures(app);
  return [...after].find(([path]) => !before.has(path))[1];
}

module.exports = {pictureOnScreen, saveStill, stillShown};
