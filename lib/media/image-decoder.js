import {lanes} from './host';
import {createScheduler} from './scheduler';

const schedule = createScheduler(lanes);

/** Options other than the scheduler's reach the job, and the file's decoder. */
const run = (job, args, {signal, urgent, pinned, ...options} = {}) =>
  schedule(job, {...options, ...args}, {signal, urgent, pinned});

const runOnArchive = (job, args, {signal, onProgress} = {}) =>
  schedule(job, args, {signal, onProgress, urgent: true, awaitStop: true});

/** Paths are relative to the library folder. See docs/media-engine.md. */
export const ImageDecoder = {
  /** How many background jobs run at once. */
  parallelism: lanes.length - 1,

  /** Starts the lanes ahead of their first job. */
  warmUp: () => lanes.slice(0, -1).forEach((lane) => lane.warmUp?.()),

  inspect: (path, args, options) =>
    run('inspect', {path}, {...args, ...options}),

  hash: (path, options) => run('hash', {path}, options),

  // See docs/duplicates.md.
  groupDuplicates: (facts, options) => run('groupDuplicates', {facts}, options),

  sideFileNames: (path, options) => run('sideFileNames', {path}, options),

  readText: (path, options) => run('readText', {path}, options),

  thumbnail: (path, outPath, options) =>
    run('thumbnail', {path, outPath}, options),

  preview: (path, outPath, options) => run('preview', {path, outPath}, options),

  tile: (path, tile, outPath, options) =>
    run('tile', {path, tile, outPath}, {...options, pinned: true}),

  region: (path, rect, outPath, options) =>
    run('region', {path, rect, outPath}, {...options, pinned: true}),

  fullSize: (path, outPath, options) =>
    run('fullSize', {path, outPath}, options),

  join: (parts, size, outPath, options) =>
    run('join', {parts, ...size, outPath}, options),

  // See docs/boards.md.
  packSheet: ({tiles, width, height, opaque}, outPath, options) =>
    run('packSheet', {tiles, width, height, opaque, outPath}, options),

  // See docs/board-export.md.
  writePdf: (drawing, outPath, options) =>
    run('writePdf', {...drawing, outPath}, options),

  // See docs/backups.md. A `zip` is `{path}`, or in the browser `{blob}`.
  writeArchive: (contents, outPath, options) =>
    runOnArchive('writeArchive', {...contents, outPath}, options),

  readManifest: (zip, options) => runOnArchive('readManifest', {zip}, options),

  /** Without a `folder`, it only checks. */
  unpackArchive: (zip, folder, options) =>
    runOnArchive('unpackArchive', {zip, folder}, options),

  // A video or a PDF. See docs/video-and-pdf.md.
  openSequence: (path, options) =>
    run('openSequence', {path}, {...options, pinned: true}),

  still: (path, number, options) =>
    run('still', {path, number}, {...options, pinned: true}),

  saveStill: (path, number, outPath, options) =>
    run('saveStill', {path, number, outPath}, {...options, pinned: true}),

  closeSequence: (path, options) =>
    run('closeSequence', {path}, {...options, pinned: true}),
};
