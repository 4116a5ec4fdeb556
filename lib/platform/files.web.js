// The library folder is the origin's private file system. This module also
// runs in Workers.

// A file is written here and then renamed, so that it is whole or absent.
const STAGING = 'staging';
const startedAt = Date.now();

const namesOf = (path) => path.split('/').filter(Boolean);

async function folderAt(names, options) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) {
    folder = await folder.getDirectoryHandle(name, options);
  }
  return folder;
}

async function placeOf(path, options) {
  const names = namesOf(path);
  const name = names.pop();
  return {folder: await folderAt(names, options), name};
}

async function handleOf(path, options) {
  const {folder, name} = await placeOf(path, options);
  return folder.getFileHandle(name, options);
}

const whenAbsent = (value) => (error) => {
  if (error.name === 'NotFoundError') return value;
  throw error;
};

export const isStorageFull = (error) => error?.name === 'QuotaExceededError';

export async function prepareStorage() {
  await navigator.storage.getDirectory();
  // Not awaited: Firefox asks the user, and the app works either way.
  navigator.storage.persist();
}

/** Browser only: the stored file as a Blob, with nothing read yet. */
export const blobOf = async (path) => (await handleOf(path)).getFile();

export const exists = (path) =>
  handleOf(path).then(
    () => true,
    // The second name means that a folder is there.
    (error) => error.name === 'TypeMismatchError' || whenAbsent(false)(error),
  );

export const remove = (path) =>
  placeOf(path)
    .then(({folder, name}) => folder.removeEntry(name, {recursive: true}))
    .catch(whenAbsent());

// A rename locks its target, so two renames to one path must take turns.
async function moveHandle(handle, to) {
  const {folder, name} = await placeOf(to, {create: true});
  await navigator.locks.request(`file:${to}`, () => handle.move(folder, name));
}

export const move = async (from, to) => moveHandle(await handleOf(from), to);

export async function writeBytes(path, bytes) {
  const staged = `${STAGING}/${startedAt}-${crypto.randomUUID()}`;
  try {
    const handle = await handleOf(staged, {create: true});
    const stream = await handle.createWritable();
    await stream.write(bytes);
    await stream.close();
    await moveHandle(handle, path);
  } catch (error) {
    // Whatever is still locked here goes at the next start.
    await remove(staged).catch(() => {});
    throw error;
  }
}

/** Removes what earlier runs left half written. Workers start after the page. */
export async function clearStaging() {
  const folder = await folderAt([STAGING], {create: true});
  for await (const name of folder.keys()) {
    if (parseInt(name, 10) < startedAt) await remove(`${STAGING}/${name}`);
  }
}

export const copyIn = ({blob, bytes}, path) => writeBytes(path, blob ?? bytes);

// The browser's pickers make no copies to let go of.
export const releaseSource = () => Promise.resolve();

export async function readBytes(path, start, end) {
  const blob = await blobOf(path);
  return new Uint8Array(await blob.slice(start, end).arrayBuffer());
}

export const urlOf = async (path) => URL.createObjectURL(await blobOf(path));

export const releaseUrl = (url) => URL.revokeObjectURL(url);

async function sizeOfEntry(entry) {
  if (entry.kind === 'file') return (await entry.getFile()).size;
  const sizes = [];
  for await (const child of entry.values()) {
    sizes.push(sizeOfEntry(child).catch(whenAbsent(0)));
  }
  return (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
}

export const sizeOf = (folder) =>
  folderAt(namesOf(folder)).then(sizeOfEntry).catch(whenAbsent(0));
