// The library folder, as the tests read and harm it behind the app's back.
const {eventually} = require('./app');

/** Each file under a top folder by its path: its SHA-256 when `hashed`, or else null. */
const walk = (page, top, hashed) =>
  page.evaluate(
    async (wanted) => {
      const files = {};
      async function hashOf(entry) {
        const bytes = await (await entry.getFile()).arrayBuffer();
        const digest = await crypto.subtle.digest('SHA-256', bytes);
        return Array.from(new Uint8Array(digest), (byte) =>
          byte.toString(16).padStart(2, '0'),
        ).join('');
      }
      async function visit(entry, path) {
        if (entry.kind === 'file') {
          files[path] = wanted.hashed ? await hashOf(entry) : null;
          return;
        }
        for await (const [name, child] of entry.entries())
          await visit(child, `${path}/${name}`);
      }
      const root = await navigator.storage.getDirectory();
      for await (const [name, entry] of root.entries())
        if (name === wanted.top) await visit(entry, name);
      return files;
    },
    {top, hashed},
  );

/** Paths of the stored files under a top folder, each from a slash. */
const storedFiles = async ({page}, top) =>
  Object.keys(await walk(page, top, false))
    .map((path) => `/${path}`)
    .sort();

/** The SHA-256 of each file under a top folder, by path. */
const hashesIn = (page, top) => walk(page, top, true);

/** Cached pictures pass through staging at any time. What stays there is a fault. */
const expectNothingStaged = (app) =>
  eventually(async () => expect(await storedFiles(app, 'staging')).toEqual([]));

/** The SHA-256 of each stored original, sorted. Fails if a file is left half written. */
async function storedHashes(app) {
  await expectNothingStaged(app);
  return Object.values(await hashesIn(app.page, 'originals')).sort();
}

const harmStored =
  (how) =>
  ({page}, path) =>
    page.evaluate(
      async ({names, empty}) => {
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1))
          folder = await folder.getDirectoryHandle(name);
        if (empty) {
          const file = await folder.getFileHandle(names.at(-1));
          await (await file.createWritable()).close();
        } else {
          await folder.removeEntry(names.at(-1), {recursive: true});
        }
      },
      {names: path.split('/'), ...how},
    );

const removeStored = harmStored({empty: false});
const emptyStored = harmStored({empty: true});

module.exports = {
  emptyStored,
  expectNothingStaged,
  hashesIn,
  removeStored,
  storedFiles,
  storedHashes,
};
