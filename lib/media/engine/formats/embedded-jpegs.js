// Every maker points to its previews in its own way, often from a private note.
// Looking for the JPEGs themselves works for all, and for cameras yet to come.
import {viewOf} from './bytes';

const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const MAX_SEGMENTS = 1024;

// Baseline, extended and progressive. Sensor data comes in the lossless kind.
const FRAMES = [0xc0, 0xc1, 0xc2];
const TABLES = [0xc4, 0xdb, 0xdd, START_OF_SCAN];

const isSegment = (marker) =>
  FRAMES.includes(marker) || TABLES.includes(marker) || marker >= 0xe0;

// A zero after 0xff is data, and 0xd0 to 0xd7 are restarts.
function afterScan(bytes, start) {
  let at = bytes.indexOf(0xff, start);
  while (at >= 0 && (bytes[at + 1] === 0 || bytes[at + 1] >> 3 === 0x1a)) {
    at = bytes.indexOf(0xff, at + 2);
  }
  return at;
}

/** `{start, end, pixels}` when a whole 8-bit JPEG starts here. */
function jpegAt(bytes, start) {
  const view = viewOf(bytes);
  let pixels = 0;
  let at = start + 2;
  for (let step = 0; step < MAX_SEGMENTS && bytes[at] === 0xff; step++) {
    const marker = bytes[at + 1];
    if (marker === END_OF_IMAGE) {
      return pixels > 0 ? {start, end: at + 2, pixels} : null;
    }
    if (marker === 0xff) {
      at += 1;
    } else if (isSegment(marker) && at + 10 <= bytes.length) {
      if (FRAMES.includes(marker) && bytes[at + 4] === 8) {
        pixels = view.getUint16(at + 5) * view.getUint16(at + 7);
      }
      at += 2 + view.getUint16(at + 2);
      at = marker === START_OF_SCAN ? afterScan(bytes, at) : at;
    } else {
      break;
    }
  }
  return null;
}

/** The whole JPEGs outside the `skipped` ranges, the largest first. */
export function embeddedJpegs(bytes, skipped = []) {
  const isSkipped = (at) =>
    skipped.some(({start, end}) => start <= at && at < end);
  const found = [];
  for (let at = bytes.indexOf(START_OF_IMAGE); at >= 0;) {
    const jpeg =
      bytes[at - 1] === 0xff && !isSkipped(at - 1) && jpegAt(bytes, at - 1);
    if (jpeg) {
      found.push(jpeg);
    }
    at = bytes.indexOf(START_OF_IMAGE, at + 1);
  }
  return found
    .sort((a, b) => b.pixels - a.pixels)
    .map(({start, end}) => bytes.subarray(start, end));
}
