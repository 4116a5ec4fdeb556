// Files outside the library. Every call here that is given one only reads it.
import {hash, readDir, stat} from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {releaseLongTermAccess} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';

import {isFolderPlace, linkUri, parentOfLink, parseLink} from './link-uri';

const KEY = 'linked-place:';

// An address is a bookmark:// or a path on iOS, and a content:// on Android.
const iosEntry = (file, address) => ({
  name: file.name,
  isFolder: file.isDirectory(),
  size: file.size,
  modified: Number(file.mtime),
  uri: address,
  identity: file.name && address,
});

const androidEntry = ({filename, type, size, lastModified, path}) => ({
  name: filename,
  isFolder: type === 'directory',
  size,
  modified: lastModified,
  uri: path,
  // The same whichever granted folder it is reached through.
  identity: path.includes('/tree/') && path.replace(/\/tree\/[^/]+/, ''),
});

const system =
  Platform.OS === 'ios'
    ? {
        stat: async (address) => iosEntry(await stat(address), address),
        list: async (address) =>
          (await readDir(address)).map((file) => iosEntry(file, file.path)),
        hash: (address) => hash(address, 'sha256'),
      }
    : {
        stat: async (address) => androidEntry(await FileSystem.stat(address)),
        async list(address) {
          // An absent folder would be listed as empty.
          await FileSystem.stat(address);
          return (await FileSystem.statDir(address)).map(androidEntry);
        },
        hash: (address) => FileSystem.hash(address, 'SHA-256'),
      };

// The addresses that listings have given, since one can't be worked out.
const addresses = new Map();

const placeOf = async (placeId) =>
  JSON.parse(await AsyncStorage.getItem(KEY + placeId)) ?? {};

export const savePlace = (placeId, {name, address}) =>
  AsyncStorage.setItem(KEY + placeId, JSON.stringify({name, address}));

export const listPlaces = async () =>
  (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(KEY))
    .map((key) => key.slice(KEY.length));

/** Android keeps only so many grants, so one that no place needs is given up. */
export async function forgetPlace(placeId) {
  const {address} = await placeOf(placeId);
  await AsyncStorage.removeItem(KEY + placeId);
  if (Platform.OS === 'ios') return;
  const others = await Promise.all((await listPlaces()).map(placeOf));
  if (others.every((other) => other.address !== address)) {
    await releaseLongTermAccess([address]);
  }
}

export const nameOfPlace = async (placeId) => (await placeOf(placeId)).name;

// A phone's grant lasts until the file is gone.
export const awaitsAccess = async () => false;
export const requestAccess = async () => {};

/** Phone only: lists a folder by its address. */
export const listAddress = system.list;

/** Phone only: where the native calls find a linked file or folder. */
export async function addressOfLink(uri) {
  const {placeId, names} = parseLink(uri);
  if (names.length === 0 || !isFolderPlace(placeId)) {
    const {address} = await placeOf(placeId);
    if (address) return address;
  } else {
    // eslint-disable-next-line no-use-before-define -- each calls the other, up to the place
    if (!addresses.has(uri)) await listLinkedFolder(parentOfLink(uri));
    if (addresses.has(uri)) return addresses.get(uri);
  }
  throw new Error('The linked file is missing');
}

/** Folders as `{name, isFolder}`, and files as sources with a `modified` time. */
export async function listLinkedFolder(uri) {
  const {placeId, names} = parseLink(uri);
  const address = await addressOfLink(uri);
  if (!isFolderPlace(placeId)) {
    const grantedAs = await nameOfPlace(placeId);
    const file = await system.stat(address);
    // iOS gives no name for a bookmark. An Android grant may outlive a rename.
    return [{...file, name: file.name ?? grantedAs, grantedAs}];
  }
  const entries = await system.list(address);
  entries.forEach((entry) =>
    addresses.set(linkUri(placeId, [...names, entry.name]), entry.uri),
  );
  return entries;
}

/** Phone only. */
export const hashLink = async (uri) => system.hash(await addressOfLink(uri));

/**
 * Whether two listed files are one, reached through two places. A file that
 * was picked alone does not say where it lies, and is known by size and date.
 */
export const isSameFile = async (a, b) =>
  a.identity && b.identity
    ? a.identity === b.identity
    : a.size === b.size && Math.abs(a.modified - b.modified) < 1000;
