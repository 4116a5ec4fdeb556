import * as fs from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';

import {duringSystemUi} from './away';
import {isFileUrl, pathOfFileUrl} from './file-url';
import {whenCancelled} from './picker-cancel';

// Any other choice makes one of the phones re-encode the picture.
const UNCONVERTED = {
  mediaType: 'mixed',
  selectionLimit: 0,
  assetRepresentationMode: 'current',
  quality: 1,
};

// iOS names a photo with a UUID, and Android's picker with its row number.
const MACHINE_NAME = /^([\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}|100\d{7})\./;
const ANDROID_COPY = /^rn_image_picker_lib_temp_/;
const IOS_COPY = /^[\dA-F-]{36}\.(jpg|png|gif)$|\.(mov|mp4|m4v)$|-Inbox$/i;

// A file URL is the picker's own copy.
const locate = (uri) =>
  isFileUrl(uri) ? {uri: pathOfFileUrl(uri), temporary: true} : {uri};

// A video that iOS could not fetch has no name, and for its URI the temporary
// folder itself, which the picker has just tried to remove.
const sourceOf = ({fileName, fileSize, uri}) =>
  fileName
    ? {
        name: fileName,
        size: fileSize,
        unnamed: MACHINE_NAME.test(fileName),
        ...locate(uri),
      }
    : {unnamed: true, unreadable: true};

async function listTemporary() {
  await fs.mkdir(fs.TemporaryDirectoryPath);
  return fs.readDir(fs.TemporaryDirectoryPath);
}

// The system empties its temporary folder in the end, so a failure is harmless.
const discard = (entries) =>
  Promise.allSettled(entries.map(({path}) => fs.unlink(path)));

async function openGallery() {
  const before = await listTemporary();
  const response = await duringSystemUi(launchImageLibrary(UNCONVERTED));
  const sources = (response.assets ?? []).map(sourceOf);

  // Android makes more copies of each asset than the one that it returns.
  const wanted = new Set([
    ...before.map(({name}) => name),
    ...sources.map(({uri}) => uri?.split('/').pop()),
  ]);
  await discard(
    (await listTemporary()).filter(
      ({name}) => ANDROID_COPY.test(name) && !wanted.has(name),
    ),
  );

  if (response.errorCode) {
    throw new Error(response.errorMessage ?? response.errorCode);
  }
  return sources;
}

let picking = null;

/** Resolves to sources, none when cancelled. `unnamed` marks a made-up name. */
export function pickFromGallery() {
  // The picker holds one callback, and copies after it has closed. A second pick
  // meanwhile would get the first one's files, and its own answer would crash.
  if (picking) return picking.then(() => []);
  picking = openGallery().finally(() => {
    picking = null;
  });
  return picking;
}

/** Resolves to sources, none when cancelled. */
export async function pickFiles({multiple = true} = {}) {
  const files = await duringSystemUi(
    pick({mode: 'import', allowMultiSelection: multiple}),
  ).catch(whenCancelled([]));
  // Name and size are null when the file's provider gives no details.
  return files.map(({uri, name, size}) => ({
    name: name ?? decodeURIComponent(uri).split('/').pop(),
    size: size ?? undefined,
    ...locate(uri),
  }));
}

/** Removes the copies of picks that a kill cut off. Call before any pick. */
export async function clearPickerCopies() {
  await discard(
    (await listTemporary()).filter(
      ({name}) => ANDROID_COPY.test(name) || IOS_COPY.test(name),
    ),
  );
}
