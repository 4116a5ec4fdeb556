// @dr.pogodin/react-native-fs over a real temporary folder, with the
// differences between ReactNativeFs.mm and ReactNativeFsModule.kt.
const disk = require('node:fs');
const os = require('node:os');
const nodePath = require('node:path');
const {createHash} = require('node:crypto');
const {Platform} = require('react-native');

const {userStorage} = require('../support/user-storage');

const isIos = () => Platform.OS === 'ios';
// The space and the sign catch a path that is not encoded or decoded.
const root = disk.mkdtempSync(nodePath.join(os.tmpdir(), 'phone 100% '));
const DocumentDirectoryPath = `${root}/Documents`;
const CachesDirectoryPath = `${root}/Caches`;
const TemporaryDirectoryPath = isIos() ? `${root}/tmp/` : CachesDirectoryPath;

const provided = new Map();
const served = new Map();
const requested = [];
const excludedFromBackup = new Set();
let freeSpace = Infinity;

function reset() {
  disk.rmSync(root, {recursive: true, force: true});
  [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath].forEach(
    (folder) => disk.mkdirSync(folder, {recursive: true}),
  );
  provided.clear();
  served.clear();
  requested.length = 0;
  excludedFromBackup.clear();
  freeSpace = Infinity;
}
reset();
afterAll(() => disk.rmSync(root, {recursive: true, force: true}));

const failure = (code, message) => Object.assign(new Error(message), {code});

// The library strips the scheme and does not percent-decode.
const plain = (path) => path.replace(/^file:\/\//, '');

function existing(path) {
  if (disk.existsSync(plain(path))) return plain(path);
  throw failure('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
}

// iOS reads through bookmarks. Android reads a content URI, and no more.
const readable = (path) => existing(isIos() ? userStorage.pathOf(path) : path);

const contentOf = (path) =>
  (!isIos() && provided.get(path)) ||
  disk.readFileSync(existing(userStorage.pathOf(path)));

const announceChange = () => module.exports.device.beforeChange?.();

// A full disk leaves the part that fitted.
function store(path, bytes, flag = 'w') {
  announceChange();
  existing(nodePath.dirname(plain(path)));
  const fits = Math.min(bytes.length, freeSpace);
  disk.writeFileSync(plain(path), bytes.subarray(0, fits), {flag});
  if (fits === bytes.length) return;
  throw isIos()
    ? failure('NSCocoaErrorDomain:640', 'There isn’t enough space.')
    : failure('RNFS', 'write failed: ENOSPC (No space left on device)');
}

function refuseToReplace(path) {
  if (isIos() && disk.existsSync(plain(path))) {
    throw failure('NSCocoaErrorDomain:516', 'The item already exists.');
  }
}

function describe(path) {
  const stats = disk.statSync(path);
  return {
    path,
    size: stats.size,
    mtime: stats.mtime,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

module.exports = {
  DocumentDirectoryPath,
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  MainBundlePath: isIos() ? `${root}/App.app` : undefined,

  async pathForGroup(group) {
    if (!isIos()) throw failure('RNFS', 'Not implemented');
    return `${root}/Groups/${group}`;
  },
  exists: async (path) => disk.existsSync(plain(path)),
  stat: async (path) => ({...describe(readable(path)), path}),
  readDir: async (path) =>
    disk.readdirSync(readable(path)).map((name) => ({
      name,
      ...describe(nodePath.join(readable(path), name)),
    })),
  hash: async (path, algorithm) =>
    createHash(algorithm)
      .update(disk.readFileSync(readable(path)))
      .digest('hex'),
  readFile: async (path, encoding) => contentOf(path).toString(encoding),
  writeFile: async (path, text, encoding) =>
    store(path, Buffer.from(text, encoding)),
  appendFile: async (path, text, encoding) =>
    store(path, Buffer.from(text, encoding), 'a'),
  async unlink(path) {
    announceChange();
    disk.rmSync(existing(path), {recursive: true});
  },

  async read(path, length, position, encoding) {
    const bytes = contentOf(path);
    if (!isIos() && length > 0 && position >= bytes.length) {
      throw failure('RNFS', 'len=-1');
    }
    const end = isIos() && !length ? undefined : position + length;
    return bytes.subarray(position, end).toString(encoding);
  },
  async mkdir(path, options = {}) {
    disk.mkdirSync(plain(path), {recursive: true});
    if (options.NSURLIsExcludedFromBackupKey) excludedFromBackup.add(path);
  },
  async copyFile(from, to) {
    refuseToReplace(to);
    store(to, contentOf(from));
  },
  async moveFile(from, to) {
    announceChange();
    refuseToReplace(to);
    existing(nodePath.dirname(plain(to)));
    disk.renameSync(existing(from), plain(to));
  },
  // An error status resolves too, and writes no file.
  downloadFile({fromUrl, toFile}) {
    requested.push(fromUrl);
    if (served.has(fromUrl)) store(toFile, Buffer.from(served.get(fromUrl)));
    return {
      jobId: 1,
      promise: Promise.resolve({statusCode: served.has(fromUrl) ? 200 : 404}),
    };
  },

  // Not part of the library: what a test sets and looks at.
  device: {
    reset,
    excludedFromBackup,
    /** Called before each write, move and removal. */
    beforeChange: null,
    requested,
    serve: (url, body) => served.set(url, body),
    /** Serves bytes at an Android content:// URI. */
    provide: (uri, bytes) => provided.set(uri, bytes),
    /** Any one write of more bytes than this fails as on a full disk. */
    setFreeSpace(bytes) {
      freeSpace = bytes;
    },
    /** Every file below a folder, as sorted relative paths. */
    filesIn: (folder) =>
      (disk.existsSync(folder)
        ? disk.readdirSync(folder, {recursive: true})
        : []
      )
        .filter((path) => disk.statSync(`${folder}/${path}`).isFile())
        .sort(),
  },
};
