import {createSHA256} from 'hash-wasm';

import {ARCHIVE_APP, MANIFEST} from '../../archive-layout';
import {readerOf, TextReader, trackProgress, ZipWriter} from './streams';

// zip.js keeps each entry that `add` resolves to until the end, beside its own
// record for the index. That copy is nearly half of an export's memory.
const empty = (entry) => Object.keys(entry).forEach((key) => delete entry[key]);

/**
 * Zips `files`, each `{name, path, bytes, hash?}`, and a manifest with `about`.
 * Resolves to the zip's `bytes`, and the names that are `damaged`: gone, or not
 * what their hash says. One such file must not stop the rest from being saved.
 */
export async function writeArchive({files, about, outPath}, job) {
  const hasher = await createSHA256();
  const advance = trackProgress(
    job,
    files.reduce((sum, {bytes = 0}) => sum + bytes, 0),
  );
  const hashes = {};
  const damaged = [];
  let bytes = 0;

  async function add(zip, {name, path, hash}) {
    if (await job.exists(path)) {
      hasher.init();
      const reader = readerOf(await job.openFile(path), (read) => {
        hasher.update(read);
        advance(read.length);
      });
      empty(await zip.add(name, reader));
      hashes[name] = hasher.digest();
    }
    if (!hashes[name] || (hash && hash !== hashes[name])) damaged.push(name);
    advance(0);
  }

  await job.writeInPieces(outPath, async (append) => {
    const output = new WritableStream({
      write(chunk) {
        bytes += chunk.length;
        return append(chunk);
      },
    });
    // Stored, since pictures and video are compressed already.
    const zip = new ZipWriter(output, {level: 0});
    for (const file of files) await add(zip, file);
    const manifest = {app: ARCHIVE_APP, ...about, damaged, files: hashes};
    await zip.add(MANIFEST, new TextReader(JSON.stringify(manifest, null, 1)));
    await zip.close();
  });
  return {bytes, damaged};
}
