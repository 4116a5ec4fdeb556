// @react-native-documents/picker, after DocPicker.swift and MetadataGetter.kt.
// It has no keepLocalCopy, which would move a user's file on iOS.
const disk = require('node:fs');
const nodePath = require('node:path');
const {fileURLToPath, pathToFileURL} = require('node:url');
const {Platform} = require('react-native');
const {TemporaryDirectoryPath, device} = require('@dr.pogodin/react-native-fs');

const {userStorage} = require('../support/user-storage');

const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  NULL_PRESENTER: 'NULL_PRESENTER',
};
const CANCELLED = {code: errorCodes.OPERATION_CANCELED};
let answer = CANCELLED;

// iOS hands over a copy in the app's temporary folder.
function iosUri({name, bytes}) {
  const inbox = nodePath.join(TemporaryDirectoryPath, 'com.example.app-Inbox');
  disk.mkdirSync(inbox, {recursive: true});
  disk.writeFileSync(`${inbox}/${name}`, bytes);
  return pathToFileURL(`${inbox}/${name}`).href;
}

// Android hands over the user's own file.
function androidUri({name, bytes}) {
  const id = encodeURIComponent(`primary:Pictures/${name}`);
  const uri = `content://com.android.externalstorage.documents/document/${id}`;
  device.provide(uri, bytes);
  return uri;
}

function takeAnswer() {
  const {files, code} = answer;
  answer = CANCELLED;
  if (!files) throw Object.assign(new Error(code), {code});
  return files;
}

function open({path, refused}, requestLongTermAccess) {
  const {uri, ...lasting} = userStorage.grant(path);
  if (!requestLongTermAccess) return {uri};
  return refused ? {uri, bookmarkStatus: 'error'} : {uri, ...lasting};
}

async function pick({mode, allowMultiSelection, requestLongTermAccess} = {}) {
  const files = takeAnswer().slice(0, allowMultiSelection ? undefined : 1);
  if (mode === 'open') {
    return files.map((file) => ({
      name: nodePath.basename(file.path),
      ...open(file, requestLongTermAccess),
    }));
  }
  return files.map((file) => ({
    uri: Platform.OS === 'ios' ? iosUri(file) : androidUri(file),
    name: file.withoutDetails ? null : file.name,
    size: file.withoutDetails ? null : file.bytes.length,
    error: file.withoutDetails ? 'Could not read file metadata' : null,
  }));
}

// iOS moves the file unless it is told to copy. Android copies.
async function saveDocuments({sourceUris: [uri], copy}) {
  const [{path}] = takeAnswer();
  disk.copyFileSync(fileURLToPath(uri), path);
  if (Platform.OS === 'ios' && !copy) disk.rmSync(fileURLToPath(uri));
  return [{uri: pathToFileURL(path).href, error: null}];
}

module.exports = {
  errorCodes,
  pick,
  saveDocuments,
  pickDirectory: async ({requestLongTermAccess}) =>
    open(takeAnswer()[0], requestLongTermAccess),
  releaseSecureAccess: async () => null,
  releaseLongTermAccess: async (uris) =>
    uris.forEach((uri) => userStorage.grants.delete(uri)),

  // Not part of the library: what happens in the next pick. Unset, it cancels.
  documents: {
    /** Takes a list of {name, bytes, withoutDetails?}, or of {path, refused?} in userStorage. */
    willPick(files) {
      answer = {files};
    },
    willFail(code) {
      answer = {code};
    },
  },
};
