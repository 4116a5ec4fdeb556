import * as fs from '@dr.pogodin/react-native-fs';
import {strFromU8, strToU8} from 'fflate';

import {createTurns} from '../basics/turns';
import {fileUrl} from './file-url';
import {isLink} from './link-uri';
import {createLoans} from './loans';
import {createStaging, newStagingPath} from './staging';

export {newStagingPath};

// Paths are relative to this folder, because iOS moves the app's container.
export const libraryFolder = `${fs.DocumentDirectoryPath}/library`;

const inTurn = createTurns();

const absolute = (path) => `${libraryFolder}/${path}`;
const parentOf = (path) => path.slice(0, path.lastIndexOf('/') + 1);

// iOS gives NSFileWriteOutOfSpaceError or ENOSPC as a code, Android as text.
export const isStorageFull = (error) =>
  /^NS(CocoaErrorDomain:640|POSIXErrorDomain:28)$/.test(error?.code) ||
  /\bENOSPC\b/.test(error?.message);

export const prepareStorage = () =>
  fs.mkdir(libraryFolder, {NSURLIsExcludedFromBackupKey: true});

export const exists = (path) => fs.exists(absolute(path));

export async function remove(path) {
  try {
    await fs.unlink(absolute(path));
  } catch (error) {
    if (await exists(path)) throw error;
  }
}

// iOS won't rename over a file, so renames take turns to clear the way.
export function move(from, to) {
  return inTurn(async () => {
    await fs.mkdir(absolute(parentOf(to)));
    if (await exists(to)) await remove(to);
    await fs.moveFile(absolute(from), absolute(to));
  });
}

export const namesIn = async (folder) =>
  (await exists(folder))
    ? (await fs.readDir(absolute(folder))).map(({name}) => name)
    : [];

const staging = createStaging({namesIn, remove});

export const clearStaging = staging.clear;

const writeWhole = (path, write) =>
  staging.stage(async (staged) => {
    await fs.mkdir(absolute(parentOf(staged)));
    await write(absolute(staged));
    await move(staged, path);
  });

/** Phone only: base64 is what crosses both the WebView and the native bridge. */
export const writeBase64 = (path, text) =>
  writeWhole(path, (staged) => fs.writeFile(staged, text, 'base64'));

/** Phone only: adds to a file that is too long to be written in one go. */
export const appendBase64 = (path, text) =>
  fs.appendFile(absolute(path), text, 'base64');

const loans = createLoans({
  prefix: `${newStagingPath()}-lent-`,
  remove,
  async copy(address, path) {
    await writeWhole(path, (staged) => fs.copyFile(address, staged));
    return (await fs.stat(absolute(path))).size;
  },
});

/** Phone only: the absolute path to read a stored or a linked file at. */
export const readablePath = async (path) =>
  absolute(isLink(path) ? await loans.lend(path) : path);

/** Removes the passing copy of a linked file, if there is one. */
export const endLoan = loans.end;

/** Phone only. Android throws when asked to read from the end of a file. */
async function readBase64(path, start = 0, end = Infinity) {
  const file = await readablePath(path);
  const {size} = await fs.stat(file);
  const length = Math.min(end, size) - start;
  return length > 0 ? fs.read(file, length, start, 'base64') : '';
}

export const writeBytes = (path, bytes) =>
  writeBase64(path, btoa(strFromU8(bytes, true)));

export const readBytes = async (path, start, end) =>
  strToU8(atob(await readBase64(path, start, end)), true);

/** A `temporary` source is a picker's own copy, which is moved instead. */
export function copyIn({bytes, uri, temporary}, path) {
  if (bytes) return writeBytes(path, bytes);
  const transfer = temporary ? fs.moveFile : fs.copyFile;
  return writeWhole(path, (staged) => transfer(uri, staged));
}

// The phone's copy is native, so no bytes pass through and nothing starts up.
export const copyToJournalled = copyIn;
export function warmUpCopying() {}

/** A stored file as a source for `copyIn`. */
export async function sourceAt(path) {
  const uri = await readablePath(path);
  return {uri, size: (await fs.stat(uri)).size};
}

export const readSourceStart = async ({uri}, length) =>
  strToU8(atob(await fs.read(uri, length, 0, 'base64')), true);

/** Lets go of a source that was not copied in. */
export async function releaseSource({uri, temporary}) {
  if (temporary && (await fs.exists(uri))) await fs.unlink(uri);
}

export const urlOfSource = ({uri}) => fileUrl(uri);

export const urlOf = (path) => sourceAt(path).then(urlOfSource);

// A file URL holds nothing to release.
export function releaseUrl() {}

export async function sizeOf(folder) {
  if (!(await exists(folder))) return 0;
  let total = 0;
  for (const entry of await fs.readDir(absolute(folder))) {
    total += entry.isDirectory()
      ? await sizeOf(`${folder}/${entry.name}`)
      : entry.size;
  }
  return total;
}
