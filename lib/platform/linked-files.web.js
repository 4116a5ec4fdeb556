// Files outside the library, through handles that are only ever read. This
// module also runs in Workers.
import {parseLink} from './link-uri';

const READ = {mode: 'read'};
const STORE = 'places';
const handles = new Map();
let opening;

const settled = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

// Handles can be kept in IndexedDB and nowhere else.
async function inStore(mode, use) {
  opening ??= settled(
    Object.assign(indexedDB.open('linked-places'), {
      onupgradeneeded: ({target}) => target.result.createObjectStore(STORE),
    }),
  );
  return settled(
    use((await opening).transaction(STORE, mode).objectStore(STORE)),
  );
}

async function handleOf(placeId) {
  if (!handles.has(placeId)) {
    const handle = await inStore('readonly', (store) => store.get(placeId));
    if (!handle) throw new DOMException('No such place', 'NotFoundError');
    handles.set(placeId, handle);
  }
  return handles.get(placeId);
}

export const savePlace = (placeId, {handle}) =>
  inStore('readwrite', (store) => store.put(handle, placeId));

export const forgetPlace = (placeId) =>
  inStore('readwrite', (store) => store.delete(placeId));

export const listPlaces = () =>
  inStore('readonly', (store) => store.getAllKeys());

export const nameOfPlace = async (placeId) => (await handleOf(placeId)).name;

/** True while the browser waits for the user's leave to read a place. */
export const awaitsAccess = (placeId) =>
  handleOf(placeId).then(
    async (handle) => (await handle.queryPermission(READ)) !== 'granted',
    () => false,
  );

/** Call it from a press. */
export const requestAccess = async (placeId) =>
  (await handleOf(placeId)).requestPermission(READ);

async function folderAt(place, names) {
  let folder = place;
  for (const name of names) folder = await folder.getDirectoryHandle(name);
  return folder;
}

/** Browser only. */
export async function handleOfLink(uri) {
  const {placeId, names} = parseLink(uri);
  const place = await handleOf(placeId);
  if (place.kind === 'file') return place;
  return (await folderAt(place, names.slice(0, -1))).getFileHandle(
    names.at(-1),
  );
}

async function entryOf(handle) {
  const {name} = handle;
  if (handle.kind === 'directory') return {name, isFolder: true};
  return handle.getFile().then(
    (blob) => ({
      name,
      size: blob.size,
      modified: blob.lastModified,
      blob,
      handle,
    }),
    () => ({name, unreadable: true}),
  );
}

/** Folders as `{name, isFolder}`, and files as sources with a `modified` time. */
export async function listLinkedFolder(uri) {
  const {placeId, names} = parseLink(uri);
  const place = await handleOf(placeId);
  if (place.kind === 'file') return [await entryOf(place)];
  const entries = [];
  for await (const child of (await folderAt(place, names)).values()) {
    entries.push(await entryOf(child));
  }
  return entries;
}

/** Whether two listed files are one, reached through two places. */
export const isSameFile = (a, b) => a.handle.isSameEntry(b.handle);
