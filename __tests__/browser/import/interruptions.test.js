const {createHash} = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {seededRandom} = require('../../support/seeded-random');
const {eventually, launchApp} = require('../support/app');
const {picture, skippedFiles} = require('../support/imports');
const {storedHashes} = require('../support/storage');

const BATCH = 16;
const KILLS = 20;

let app;
let folder;
// The hashes of the files that have a tile.
let kept;

beforeEach(async () => {
  app = await launchApp();
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'moodboard-batch-'));
  kept = [];
});
afterEach(async () => {
  await app.close();
  fs.rmSync(folder, {recursive: true});
});

/** Files that no other batch has. Every fourth is renamed once its format is known. */
async function newBatch(label) {
  const {buffer} = await picture('');
  return Array.from({length: BATCH}, (_, index) => {
    const name = `${label} ${index}.${index % 4 ? 'jpg' : 'png'}`;
    // The padding makes a copy last long enough to be cut off.
    const bytes = Buffer.concat([buffer, Buffer.alloc(400_000, name)]);
    fs.writeFileSync(path.join(folder, name), bytes);
    return {name, hash: createHash('sha256').update(bytes).digest('hex')};
  });
}

const choose = (batch) =>
  app.chooseFiles(batch.map(({name}) => path.join(folder, name)));

const cachedPictures = () =>
  app.page.evaluate(async () => {
    const names = [];
    const root = await navigator.storage.getDirectory();
    for await (const kind of (
      await root.getDirectoryHandle('cache')
    ).values()) {
      for await (const name of kind.keys()) names.push(name);
    }
    return names.sort();
  });

/** Checks that storage holds the files of the tiles, whole, and no others. */
async function countSurvivors(batch) {
  await app.tiles().first().waitFor();
  const survivors = await eventually(async () => {
    const shown = await app.tileNames();
    const found = batch.filter(({name}) => shown.includes(name));
    const hashes = [...kept, ...found.map(({hash}) => hash)].sort();
    expect(await storedHashes(app)).toEqual(hashes);
    expect(await cachedPictures()).toEqual(hashes.map((hash) => `${hash}.img`));
    return found;
  });
  kept.push(...survivors.map(({hash}) => hash));
  return survivors.length;
}

async function importWhole(label) {
  const batch = await newBatch(label);
  await choose(batch);
  await app.page.getByRole('heading', {name: `${BATCH} imported`}).waitFor();
  await app.button('Done').click();
  expect(await countSurvivors(batch)).toBe(BATCH);
}

/** Resolves to a function that ends this test's browser as a crash would. */
async function prepareKill() {
  const session = await app.context.browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  // A page that outlived its browser could still write, so it goes first.
  const ids = ['renderer', 'browser'].flatMap((wanted) =>
    processInfo.filter(({type}) => type === wanted).map(({id}) => id),
  );
  return async () => {
    const closed = app.context.waitForEvent('close');
    ids.forEach((id) => process.kill(id, 'SIGKILL'));
    await closed;
  };
}

// Runs in the page. Each file takes two steps, its copy and its inspection.
// Counting them puts the moment inside the import on a machine of any speed.
function markMoment({step, delayMs}) {
  const {postMessage} = Worker.prototype;
  let steps = 0;
  window.moment = new Promise((resolve) => {
    Worker.prototype.postMessage = function count(message, transfer) {
      const isStep = message.how === 'inPlace' || message.method === 'inspect';
      if (isStep && steps++ === step) setTimeout(resolve, delayMs);
      postMessage.call(this, message, transfer);
    };
  });
}

test('a kill at any moment leaves each reference whole or absent', async () => {
  const random = seededRandom(4);
  await importWhole('first');
  const counts = [];

  for (let round = 0; round < KILLS; round++) {
    const batch = await newBatch(`round${round}`);
    const kill = await prepareKill();
    await app.page.evaluate(markMoment, {
      step: Math.floor(random() * 2 * BATCH),
      delayMs: random() ** 2 * 300,
    });
    await Promise.all([app.page.evaluate(() => window.moment), choose(batch)]);
    await kill();
    await app.restart();
    counts.push(await countSurvivors(batch));
  }

  expect(Math.min(...counts)).toBeLessThan(BATCH);
  await importWhole('last');
}, 600_000);

test('storage that fills up in mid-batch leaves each reference whole or absent', async () => {
  await importWhole('first');

  for (const room of [0, 3e6, 6e6]) {
    const batch = await newBatch(`room${room}`);
    const {usage} = await app.page.evaluate(() => navigator.storage.estimate());
    const session = await app.context.newCDPSession(app.page);
    await session.send('Storage.overrideQuotaForOrigin', {
      origin: app.origin,
      quotaSize: usage + room,
    });
    await choose(batch);
    await app.button('Done').waitFor();
    const causes = (await skippedFiles(app)).map(([, cause]) => cause);
    await app.restart();

    expect(new Set(causes)).toEqual(
      new Set(['Storage is full. Free some space and import it again.']),
    );
    expect(await countSurvivors(batch)).toBe(BATCH - causes.length);
  }
});
