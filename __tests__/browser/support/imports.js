const {eventually} = require('./app');
const {card} = require('./pictures');

let pictureCount = 0;

const file = (name, buffer) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(buffer),
});

/** The test card, a little wider each time so that no two are the same. */
const picture = async (name, format = 'jpeg') =>
  file(
    name,
    await card(300 + 2 * ++pictureCount, 200)
      .toFormat(format)
      .toBuffer(),
  );

const pictures = (count, prefix = '') =>
  Promise.all(
    Array.from({length: count}, (_, index) => picture(`${prefix}${index}.jpg`)),
  );

/** The bytes of the picture that a tile shows, once it has loaded. */
const shownIn = (tile) =>
  eventually(async () =>
    Buffer.from(
      await tile.locator('img').evaluate(async (image) => {
        await image.decode();
        const buffer = await (await fetch(image.src)).arrayBuffer();
        return Array.from(new Uint8Array(buffer), (n) =>
          String.fromCharCode(n),
        ).join('');
      }),
      'latin1',
    ),
  );

const skippedFiles = async (app) =>
  (await app.page.getByTestId('skipped-file').allInnerTexts()).map((text) =>
    text.split('\n'),
  );

/** Drags paths from the desktop over the window. Resolves to the drop. */
async function dragOver(app, paths) {
  const session = await app.context.newCDPSession(app.page);
  const send = (type) =>
    session.send('Input.dispatchDragEvent', {
      type,
      x: 300,
      y: 200,
      data: {items: [], files: paths, dragOperationsMask: 1},
    });
  await send('dragEnter');
  await send('dragOver');
  return () => send('drop');
}

/** Reloads the app with its engine kept waiting. Resolves to the release. */
async function holdEngine(app) {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await app.context.route('**/engine.worker.js', async (route) => {
    await released;
    // The page that asked may be gone by now.
    await route.continue().catch(() => {});
  });
  await app.page.reload();
  return release;
}

module.exports = {
  dragOver,
  file,
  holdEngine,
  picture,
  pictures,
  shownIn,
  skippedFiles,
};
