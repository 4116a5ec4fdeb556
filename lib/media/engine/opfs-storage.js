import {createSHA256} from 'hash-wasm';

import {
  blobOf,
  exists,
  readBytes,
  writeBytes,
  writeInPieces,
  writeOnce,
} from '../../platform/files.web';
import {reportFullDisk} from '../full-disk';

const HASH_SLICE = 8 * 2 ** 20;

async function open(path) {
  const blob = await blobOf(path);
  const read = (start, end) => readBytes(path, start, end);
  return {
    size: blob.size,
    modified: blob.lastModified,
    read,
    readAll: read,
    async hashInSlices(onSlice) {
      const hasher = await createSHA256();
      for (let start = 0; start < blob.size; start += HASH_SLICE) {
        onSlice();
        hasher.update(await read(start, start + HASH_SLICE));
      }
      return hasher.digest();
    },
  };
}

/** The library folder as the browser's Workers reach it. */
export const opfsStorage = {
  open,
  readAll: readBytes,
  exists,
  write: (path, blob) => writeBytes(path, blob).catch(reportFullDisk),
  writeOnce: (path, blob) => writeOnce(path, blob).catch(reportFullDisk),
  writeInPieces: (path, use) => writeInPieces(path, use).catch(reportFullDisk),
};
