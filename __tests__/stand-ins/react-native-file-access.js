// react-native-file-access over the real disk.
const disk = require('node:fs');

const FileSystem = {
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
