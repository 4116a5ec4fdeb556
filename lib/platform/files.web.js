// The library folder is the origin's private file system. This module also
// runs in Workers.
import {isLink} from './link-uri';
import {handleOfLink} from './linked-files.web';
import {
  atPlace,
  fileAt,
  folderAt,
  inTurn,
  whenAbsent,
  withAccess,
} from './opfs.web';
import {createStaging} from './staging';
import {writeInWorker} from './write-in-worker.web';

// A video is never held whole in memory.
const SLICE_BYTES = 16 * 2 ** 20;

const onPage = typeof document !== 'undefined';

export const isStorageFull = (error) => error?.name === 'QuotaExceededError';

export async function prepareStorage() {
  await folderAt('');
  // Not awaited: Firefox asks the user, and the app works either way.
  navigator.storage.persist();
}

/** Browser only: a stored or a linked file as a Blob, with nothing read yet. */
export const blobOf = async (path) =>
  (await (isLink(path) ? handleOfLink(path) : fileAt(path))).getFile();

// The browser reads a linked file where it lies.
export const endLoan = () => Promise.resolve();

export const exists = (path) =>
  fileAt(path).then(
    () => true,
    // This name means that a folder is there.
    (error) => error.name === 'TypeMismatchError' || whenAbsent(false)(error),
  );

export const remove = (path) =>
  inTurn(path, () =>
    atPlace(path, (folder, name) =>
      folder.removeEntry(name, {recursive: true}),
    ),
  ).catch(whenAbsent());

const moveHandle = (handle, to) =>
  inTurn(to, () =>
    atPlace(to, (folder, name) => handle.move(folder, name), {create: true}),
  );

export const move = async (from, to) => moveHandle(await fileAt(from), to);

export async function namesIn(folder) {
  const names = [];
  if (await exists(folder)) {
    for await (const name of (await folderAt(folder)).keys()) names.push(name);
  }
  return names;
}

const staging = createStaging({namesIn, remove});

export const clearStaging = staging.clear;
export {newStagingPath} from './staging';

function writeAll(access, bytes) {
  if (access.write(bytes) < bytes.byteLength) {
    throw new DOMException('The disk is full', 'QuotaExceededError');
  }
}

/** Workers only: lends `use` a call that adds bytes to a new file. A kill leaves half. */
export const writeInPieces = async (path, use) =>
  withAccess(await fileAt(path, {create: true}), async (access) => {
    access.truncate(0);
    await use(async (bytes) => writeAll(access, bytes));
    access.flush();
  });

/** Resolves to the bytes, if they were few enough to be read in one go. */
async function fill(access, blob) {
  // Even a slice of the whole costs a round trip to the browser's own process.
  if (blob.size <= SLICE_BYTES) {
    const bytes = await blob.arrayBuffer();
    writeAll(access, bytes);
    return bytes;
  }
  for (let at = 0; at < blob.size; at += SLICE_BYTES) {
    writeAll(access, await blob.slice(at, at + SLICE_BYTES).arrayBuffer());
  }
  return undefined;
}

/** Workers only: writes straight to a new path, so a kill leaves half a file. */
export async function writeInPlace(path, blob, {flush} = {}) {
  const handle = await fileAt(path, {create: true});
  try {
    const content = await withAccess(handle, async (access) => {
      const bytes = await fill(access, blob);
      if (flush) access.flush();
      return bytes;
    });
    return {handle, content};
  } catch (error) {
    // What can't be removed now goes at the next start.
    await remove(path).catch(() => {});
    throw error;
  }
}

async function fillIfEmpty(access, blob) {
  if (access.getSize() > 0) return;
  await fill(access, blob).catch((error) => {
    access.truncate(0);
    throw error;
  });
}

/**
 * Gives a small file its content, unless it has some. That is one write with no
 * staging, so a kill leaves the file whole or empty.
 */
export const writeOnce = (path, blob) =>
  onPage
    ? writeInWorker({path, blob, how: 'once'})
    : inTurn(path, async () =>
        withAccess(await fileAt(path, {create: true}), (access) =>
          fillIfEmpty(access, blob),
        ),
      );

/** Takes bytes or a Blob. The page hands the job to a Worker. */
export async function writeBytes(path, bytes, {flush} = {}) {
  const blob = bytes instanceof Blob ? bytes : new Blob([bytes]);
  if (onPage) {
    await writeInWorker({path, blob, how: 'staged'});
    return;
  }
  await staging.stage(async (staged) => {
    const {handle} = await writeInPlace(staged, blob, {flush});
    await moveHandle(handle, path);
  });
}

export const copyIn = ({blob, bytes}, path) => writeBytes(path, blob ?? bytes);

/**
 * As `copyIn`, for a new path that the journal of stray files lists, which needs
 * no staging. Resolves to a small file's bytes, to save reading it again.
 */
export const copyToJournalled = ({blob, bytes}, path) =>
  writeInWorker({path, blob: blob ?? new Blob([bytes]), how: 'inPlace'});

export {startWriters as warmUpCopying} from './write-in-worker.web';

/** A stored file as a source for `copyIn`. */
export async function sourceAt(path) {
  const blob = await blobOf(path);
  return {blob, size: blob.size};
}

const readBlob = async (blob, start, end) =>
  new Uint8Array(await blob.slice(start, end).arrayBuffer());

export const readSourceStart = ({blob}, length) => readBlob(blob, 0, length);

// The browser's pickers make no copies to let go of.
export const releaseSource = () => Promise.resolve();

export async function readBytes(path, start = 0, end = undefined) {
  if (onPage || isLink(path)) return readBlob(await blobOf(path), start, end);
  const handle = await fileAt(path);
  return inTurn(path, () =>
    withAccess(handle, (access) => {
      const length = Math.min(end ?? Infinity, access.getSize()) - start;
      const bytes = new Uint8Array(Math.max(0, length));
      access.read(bytes, {at: start});
      return bytes;
    }),
  );
}

export const urlOfSource = ({blob}) => URL.createObjectURL(blob);

export const urlOf = (path) => sourceAt(path).then(urlOfSource);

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
  folderAt(folder).then(sizeOfEntry).catch(whenAbsent(0));
