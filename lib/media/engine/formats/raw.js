// The RAW formats with a signature of their own. tiff-raw.js has the rest.
import {checkPixels} from '../../limits';
import {boxesIn, boxesInside, brandsOf, ofType} from './boxes';
import {hasText, viewOf} from './bytes';
import {openRaw} from './raw-source';
import {readDirectories} from './tiff-directories';
import {openTiffRaw} from './tiff-raw';

const UUID_BYTES = 16;

function openCr3(bytes, job) {
  const movie = boxesInside(bytes, boxesIn(bytes), 'moov');
  const [tags] = ofType(boxesInside(bytes, movie, 'uuid', UUID_BYTES), 'CMT1');
  const [main = {}] = tags
    ? readDirectories(bytes.subarray(tags.start, tags.end))
    : [];
  checkPixels(main, job.maxMegapixels);
  return openRaw(bytes, job, {orientation: main.orientation});
}

const CRW_PROPERTIES = 0x300a;
const CRW_IMAGE_INFO = 0x1810;
const CRW_TURNS = {0: 1, 90: 6, 180: 3, 270: 8};

/** A record of a CRW heap, whose last four bytes point to its table. */
function crwRecord(heap, type) {
  if (!(heap?.length >= 4)) {
    return null;
  }
  const view = viewOf(heap);
  const table = view.getUint32(heap.length - 4, true);
  for (let at = table + 2; at + 10 <= heap.length; at += 10) {
    if (view.getUint16(at, true) === type) {
      const start = view.getUint32(at + 6, true);
      return heap.subarray(start, start + view.getUint32(at + 2, true));
    }
  }
  return null;
}

function openCrw(bytes, job) {
  const heap = bytes.subarray(viewOf(bytes).getUint32(2, true));
  const info = crwRecord(crwRecord(heap, CRW_PROPERTIES), CRW_IMAGE_INFO);
  const [width, height, , degrees] =
    info?.length >= 16
      ? [0, 4, 8, 12].map((at) => viewOf(info).getInt32(at, true))
      : [];
  checkPixels({width, height}, job.maxMegapixels);
  return openRaw(bytes, job, {orientation: CRW_TURNS[(degrees + 360) % 360]});
}

const startsWith =
  (...signatures) =>
  (head) =>
    signatures.some((text) => hasText(head, text));

// Without a reader for the container, the preview's own orientation stands.
const ROWS = [
  [['cr3'], (head) => brandsOf(head)[0] === 'crx ', openCr3],
  [['crw'], (head) => hasText(head, 'HEAPCCDR', 6), openCrw],
  [['orf', 'ori'], startsWith('IIRO', 'IIRS', 'MMOR'), openTiffRaw],
  [['rw2', 'rwl'], startsWith('IIU\0'), openTiffRaw],
  [['raf'], startsWith('FUJIFILMCCD-RAW'), openRaw],
  [['mrw'], startsWith('\0MRM'), openRaw],
  [['x3f'], startsWith('FOVb'), openRaw],
];

export const rawFormats = ROWS.map(([extensions, matches, openBytes]) => ({
  format: extensions[0],
  kind: 'image',
  extensions,
  matches,
  open: async (file, job) => openBytes(await file.bytes(), job),
}));
