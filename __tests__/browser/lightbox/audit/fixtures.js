const {picture} = require('../../support/imports');
const {plainPicture} = require('../../support/lightbox');
const {flatModel} = require('../../support/models');
const {makePdf} = require('../../support/pdfs');
const {
  HAS_FFMPEG,
  makeUnplayableVideo,
  makeVideo,
} = require('../../support/videos');

const LEVELS = {black: 0, white: 255};

/** What the tours open. The second picture is one for Similar to find. */
const filesIn = (shade) =>
  Promise.all([
    plainPicture(`${shade}.png`, shade, 1200, 1200),
    plainPicture(`${shade} too.png`, shade, 600, 600),
    flatModel(`${shade}.glb`, LEVELS[shade] / 255),
    makePdf(`${shade}.pdf`, {
      color: Array(3).fill(LEVELS[shade]),
      password: 'secret',
    }),
    ...(HAS_FFMPEG
      ? [makeVideo(`${shade}.mp4`, {source: `color=${shade}`})]
      : []),
  ]);

const failingFiles = async () => [
  await picture('damaged.png', 'png'),
  ...(HAS_FFMPEG ? [makeUnplayableVideo('prores.mov')] : []),
];

/** Overwrites every stored PNG, as a failing disk might. */
const damagePictures = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    for await (const folder of (
      await root.getDirectoryHandle('originals')
    ).values()) {
      for await (const [name, file] of folder.entries()) {
        if (name.endsWith('.png')) await (await file.createWritable()).close();
      }
    }
  });

module.exports = {
  damagePictures,
  failingFiles,
  filesIn,
  SHADES: Object.keys(LEVELS),
};
