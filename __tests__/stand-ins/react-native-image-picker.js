// react-native-image-picker, after ImagePickerManager.mm and Utils.java.
const disk = require('node:fs');
const nodePath = require('node:path');
const {randomUUID} = require('node:crypto');
const {pathToFileURL} = require('node:url');
const {Platform} = require('react-native');
const {TemporaryDirectoryPath} = require('@dr.pogodin/react-native-fs');

let answer = {didCancel: true};

function temporaryCopy(name, bytes) {
  const path = nodePath.join(TemporaryDirectoryPath, name);
  disk.writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

// iOS keeps a video's name. A picture gets a UUID, and is a jpg unless its
// first byte says PNG or GIF.
function iosAsset({name, bytes, video, unavailable}) {
  // With no URL from the system, mapVideoToAsset takes the folder for the file.
  if (unavailable) {
    disk.rmSync(TemporaryDirectoryPath, {recursive: true});
    return {uri: pathToFileURL(TemporaryDirectoryPath).href};
  }
  const type = {0x89: 'png', 0x47: 'gif'}[bytes[0]] ?? 'jpg';
  const fileName = video ? name : `${randomUUID().toUpperCase()}.${type}`;
  return {fileName, uri: temporaryCopy(fileName, bytes)};
}

// Android copies once more to find the original's path, and a video again.
function androidAsset({name, bytes, video}) {
  const [uri] = Array.from({length: video ? 3 : 2}, () =>
    temporaryCopy(
      `rn_image_picker_lib_temp_${randomUUID()}${nodePath.extname(name)}`,
      bytes,
    ),
  );
  return {fileName: name, uri};
}

function respond({items, copied, ...response}, options) {
  if (!items) return response;

  const {mediaType, selectionLimit = 1, quality = 1} = options;
  const converts =
    options.assetRepresentationMode !== 'current' ||
    quality < 1 ||
    options.maxWidth > 0 ||
    options.maxHeight > 0;
  const assets = items
    .filter(({video}) => !video || mediaType === 'mixed')
    .slice(0, selectionLimit || undefined)
    .map((item) => (converts ? {...item, bytes: Buffer.from('other')} : item))
    .map((item) => ({
      fileSize: item.bytes.length,
      ...(Platform.OS === 'ios' ? iosAsset(item) : androidAsset(item)),
    }));
  return {assets};
}

// Both phones keep only the latest callback, and React Native aborts when one
// is called twice.
let waiting = false;

async function launchImageLibrary(options) {
  if (waiting) throw new Error('Callback arg cannot be called more than once');
  const next = answer;
  answer = {didCancel: true};
  waiting = true;
  await next.copied;
  waiting = false;
  return respond(next, options);
}

module.exports = {
  launchImageLibrary,

  // Not part of the library: what happens in the next pick. Unset, it cancels.
  gallery: {
    /** Takes a list of {name, bytes, video?, unavailable?}, and answers after `copied`. */
    willPick(items, copied) {
      answer = {items, copied};
    },
    willFail(errorCode, errorMessage) {
      answer = {errorCode, errorMessage};
    },
  },
};
