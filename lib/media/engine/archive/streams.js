/* eslint-disable import/no-unresolved, import/extensions -- the resolver does not read "exports" */
import {configure, Reader} from '@zip.js/zip.js/lib/zip-core-custom.js';

// This build has no compressor of its own, and inflates with the web engine's.
export {
  BlobReader,
  TextReader,
  TextWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';

const CHUNK_BYTES = 2 ** 20;
const REPORT_EVERY_MS = 100;

// The engine is off the app's thread already.
configure({useWebWorkers: false, chunkSize: CHUNK_BYTES});

/** A stored file for zip.js. `onBytes` sees each range that is read. */
export function readerOf(file, onBytes) {
  return Object.assign(new Reader(), {
    size: file.size,
    async readUint8Array(start, length) {
      const bytes = await file.read(start, start + length);
      onBytes?.(bytes);
      return bytes;
    },
  });
}

/** Returns the call that counts bytes done. It throws once the job is cancelled. */
export function trackProgress(job, total) {
  let done = 0;
  let reportedAt = 0;
  return (bytes) => {
    job.stopIfCancelled();
    done += bytes;
    if (Date.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = Date.now();
    job.stillWorking(Math.min(1, done / (total || 1)));
  };
}
