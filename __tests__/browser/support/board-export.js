const {execFileSync, spawnSync} = require('node:child_process');
const fs = require('node:fs');

const sharp = require('sharp');

const {runSql} = require('./database');

const present = spawnSync('pdftoppm', ['-v']).status === 0;
if (!present && process.env.CI) throw new Error('poppler is missing');
if (!present) console.warn('Skipping the tests that need poppler: not found');

const describeWithPoppler = present ? describe : describe.skip;

/** Runs a poppler tool on a PDF's bytes. Its arguments name them as `-`. */
const poppler = (pdf, tool, ...args) =>
  execFileSync(tool, args, {input: pdf, maxBuffer: 2 ** 28});

const insertion = (table, row) => [
  `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => '?')})`,
  ...Object.values(row).map((value) =>
    value instanceof Object ? JSON.stringify(value) : value,
  ),
];

/** Stores boards with exact geometry. An item names its reference by `file`. */
async function storeBoards(app, boards) {
  const [references] = await runSql(app, [
    ['SELECT id, fileName FROM reference'],
  ]);
  const idOf = (file) =>
    references.find(({fileName}) => fileName === file)?.id ?? null;
  await runSql(
    app,
    boards.flatMap(({name, viewport, items}) => [
      insertion('board', {
        id: name,
        name,
        viewport,
        createdAt: 1,
        updatedAt: 1,
      }),
      ...items.map(({file, ...item}, z) =>
        insertion('canvas_item', {
          id: `${name}-${z}`,
          boardId: name,
          z,
          rotation: 0,
          refId: idOf(file),
          ...item,
        }),
      ),
    ]),
  );
}

async function openBoard(app, name) {
  await app.page.goto(app.origin);
  await app.openTab('Boards');
  await app.page.getByRole('button', {name: new RegExp(`^${name},`)}).click();
  await app.page.getByTestId('board-canvas').waitFor();
}

async function exportAs(app, format) {
  await app.button('Export').click();
  const started = app.page.waitForEvent('download', {timeout: 100_000});
  await app.button(format).click();
  const download = await started;
  const bytes = fs.readFileSync(await download.path());
  return {name: download.suggestedFilename(), bytes};
}

/** RGB bytes of a box of an encoded picture, softened to forgive antialiasing. */
const patchOf = (bytes, {x, y, w, h}, scale = 1) =>
  sharp(bytes)
    .extract({
      left: x * scale,
      top: y * scale,
      width: w * scale,
      height: h * scale,
    })
    .resize(Math.ceil(w / 5), Math.ceil(h / 5), {fit: 'fill'})
    .removeAlpha()
    .raw()
    .toBuffer();

const worstDifference = (a, b) =>
  a.reduce((worst, value, at) => Math.max(worst, Math.abs(value - b[at])), 0);

module.exports = {
  describeWithPoppler,
  exportAs,
  openBoard,
  patchOf,
  poppler,
  storeBoards,
  worstDifference,
};
