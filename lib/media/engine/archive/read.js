import {createSHA256} from 'hash-wasm';

import {
  ARCHIVE_APP,
  ARCHIVED_DATABASE,
  isOriginalPath,
  MANIFEST,
} from '../../archive-layout';
import {MediaError} from '../../media-error';
import {
  BlobReader,
  readerOf,
  TextWriter,
  trackProgress,
  ZipReader,
} from './streams';

// Enough for a million files.
const MAX_MANIFEST_BYTES = 200e6;
// What a computer adds when the zip is unpacked and zipped again.
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$)/;
const MANIFEST_PLACE = /^([^/]+\/)?manifest\.json$/;

const refusal = (cause, name) => new MediaError('bad-archive', {cause, name});

// A cancel or a full disk is no fault of the zip.
const refuseAs = (cause, name) => (error) => {
  if (['MediaError', 'QuotaExceededError'].includes(error?.name)) throw error;
  throw refusal(cause, name);
};

async function readerOfZip({path, blob}, job) {
  const reader = blob
    ? new BlobReader(blob)
    : readerOf(await job.openFile(path));
  const start = String.fromCharCode(...(await reader.readUint8Array(0, 2)));
  if (start !== 'PK') throw refusal('not-zip');
  return reader;
}

// One at a time, since zip.js takes 8 kB for each entry that is kept.
async function forEachEntry(reader, job, use) {
  // Names are held to the manifest below, which can then name the odd one.
  const zip = new ZipReader(reader, {filenameValidation: 'tolerant'});
  const entries = zip.getEntriesGenerator();
  for (;;) {
    const {done, value: entry} = await entries
      .next()
      .catch(refuseAs('cut-off'));
    if (done) return;
    job.stopIfCancelled();
    if (!entry.directory && !SYSTEM_FILE.test(entry.filename)) await use(entry);
  }
}

/** The manifest, and the `names` and total `bytes` of the other files. */
async function openArchive(zip, job) {
  const reader = await readerOfZip(zip, job);
  const filenames = [];
  let bytes = 0;
  let found;
  await forEachEntry(reader, job, (entry) => {
    if (!found && MANIFEST_PLACE.test(entry.filename)) {
      found = entry;
    } else {
      filenames.push(entry.filename);
      bytes += entry.uncompressedSize;
    }
  });
  if (!found || found.uncompressedSize > MAX_MANIFEST_BYTES)
    throw refusal('not-library');
  const manifest = await found
    .getData(new TextWriter(), {checkCrc32: true})
    .then(JSON.parse)
    .catch(refuseAs('damaged-file', MANIFEST));
  if (manifest?.app !== ARCHIVE_APP) throw refusal('not-library');
  const folder = found.filename.slice(0, -MANIFEST.length);
  const nameOf = (filename) =>
    filename.slice(filename.startsWith(folder) ? folder.length : 0);
  return {
    manifest,
    bytes,
    names: filenames.map(nameOf),
    forEachFile: (use) =>
      forEachEntry(
        reader,
        job,
        (entry) =>
          entry.filename !== found.filename &&
          use(entry, nameOf(entry.filename)),
      ),
  };
}

function checkNames({manifest, names}) {
  const expected = new Set([
    ARCHIVED_DATABASE,
    ...Object.keys(manifest.files ?? {}),
  ]);
  for (const name of names) {
    const allowed = name === ARCHIVED_DATABASE || isOriginalPath(name);
    if (!allowed || !expected.delete(name))
      throw refusal('unexpected-file', name);
  }
  const [missing] = expected;
  if (missing) throw refusal('missing-file', missing);
}

export const readManifest = async ({zip}, job) =>
  (await openArchive(zip, job)).manifest;

/** Checks each file against the manifest, and writes it into `folder` if there is one. */
export async function unpackArchive({zip, folder}, job) {
  const {manifest, names, bytes, forEachFile} = await openArchive(zip, job);
  checkNames({manifest, names});
  const hasher = await createSHA256();
  const advance = trackProgress(job, bytes);
  await forEachFile(async (entry, name) => {
    const read = (append) =>
      entry
        .getData(
          new WritableStream({
            write(chunk) {
              hasher.update(chunk);
              advance(chunk.length);
              return append?.(chunk);
            },
          }),
          // A backup is checked as other programs would read it.
          {checkCrc32: !folder},
        )
        .catch(refuseAs('damaged-file', name));
    hasher.init();
    await (folder ? job.writeInPieces(`${folder}/${name}`, read) : read());
    if (hasher.digest() !== manifest.files?.[name])
      throw refusal('damaged-file', name);
  });
}
