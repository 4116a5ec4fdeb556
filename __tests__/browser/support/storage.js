// The library folder, as the tests read and harm it behind the app's back.

/** Paths of the stored files under a top folder, each from a slash. */
const storedFiles = ({page}, top) =>
  page.evaluate(async (name) => {
    async function walk(entry, path) {
      if (entry.kind === 'file') return [path];
      const paths = [];
      for await (const child of entry.values())
        paths.push(...(await walk(child, `${path}/${child.name}`)));
      return paths;
    }
    const all = await walk(await navigator.storage.getDirectory(), '');
    return all.filter((path) => path.startsWith(`/${name}/`)).sort();
  }, top);

const removeStored = ({page}, top) =>
  page.evaluate(
    async (name) =>
      (await navigator.storage.getDirectory()).removeEntry(name, {
        recursive: true,
      }),
    top,
  );

module.exports = {removeStored, storedFiles};
