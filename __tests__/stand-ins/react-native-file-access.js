// react-native-file-access over the real disk.
const disk = require('node:fs');
const {createHash} = require('node:crypto');
const {basename} = require('node:path');

const {userStorage} = require('../support/user-storage');

function describe(address) {
  const path = userStorage.pathOf(address);
  const stats = disk.statSync(path);
  return {
    filename: basename(path),
    lastModified: Math.floor(stats.mtimeMs),
    path: address,
    size: stats.size,
    type: stats.isDirectory() ? 'directory' : 'file',
  };
}

const FileSystem = {
  stat: async (address) => describe(address),

  /** An absent folder is empty, as DocumentFile.listFiles has it. */
  async statDir(address) {
    const path = userStorage.pathOf(address);
    return (disk.existsSync(path) ? disk.readdirSync(path) : []).map((name) =>
      describe(userStorage.childAddress(address, name)),
    );
  },

  hash: async (address, algorithm) =>
    createHash(algorithm)
      .update(disk.readFileSync(userStorage.pathOf(address)))
      .digest('hex'),

  /** Pads with zeros past the end of the file, as Android does. */
  async readFileChunk(path, offset, length, encoding) {
    const chunk = Buffer.alloc(length);
    const file = disk.openSync(path);
    disk.readSync(file, chunk, 0, length, offset);
    disk.closeSync(file);
    return chunk.toString(encoding);
  },
};

module.exports = {FileSystem};
