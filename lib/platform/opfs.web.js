// Handles in the origin's private file system. Each call is a round trip to
// the browser's own process, so the handles of folders are kept.
const folders = new Map();

const namesOf = (path) => path.split('/').filter(Boolean);

export const whenAbsent = (value) => (error) => {
  if (error.name === 'NotFoundError') return value;
  throw error;
};

async function find(names, options) {
  const key = names.join('/');
  if (!folders.has(key)) {
    const folder = await (names.length === 0
      ? navigator.storage.getDirectory()
      : find(names.slice(0, -1), options).then((parent) =>
          parent.getDirectoryHandle(names.at(-1), options),
        ));
    folders.set(key, folder);
    return folder;
  }
  return folders.get(key);
}

export const folderAt = (path) => find(namesOf(path));

/** Resolves to what `use(folder, name)` does for the entry at `path`. */
export async function atPlace(path, use, options) {
  const names = namesOf(path);
  const name = names.pop();
  const attempt = async () => use(await find(names, options), name);
  try {
    return await attempt();
  } catch (error) {
    // A kept folder may have been removed since, and has to be made again.
    if (error.name !== 'NotFoundError' || !options?.create) throw error;
    folders.clear();
    return attempt();
  }
}

export const fileAt = (path, options) =>
  atPlace(path, (folder, name) => folder.getFileHandle(name, options), options);

/** A rename or a direct read locks its file, so they take turns. */
export const inTurn = (path, use) =>
  navigator.locks.request(`file:${path}`, use);

/** Workers only: lends `use` direct access, the cheapest way to a file. */
export async function withAccess(handle, use) {
  const access = await handle.createSyncAccessHandle();
  try {
    return await use(access);
  } finally {
    access.close();
  }
}
