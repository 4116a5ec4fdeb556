// Skia images of cached pictures, shared by their users. This file imports Skia,
// so only code behind `loadSkia` may import it.
//
// A `size` is 'thumbnail', 'preview', a tile `{level, column, row}`, or a number:
// the thumbnail scaled down to that long side, for drawing many at once.
import {fitWithin} from '../media';
import {forgetOnLock} from '../state/lock';
import {picturePath} from './cache';
import {rectOf} from './pieces';
import {copyPixels, decodeUrl} from './skia/decode';
import {drawInto, redraw, sizeOfImage} from './skia/surface';
import {TEXTURE_BUDGET, textureBytes} from './texture-sizes';
import {acquireUrl} from './urls';

const LOADS_AT_ONCE = 3;

// Least recently released first.
const entries = new Map();
const waiting = [];
let loads = 0;
let heldBytes = 0;

export const imageKey = (reference, size) =>
  typeof size === 'number'
    ? `${picturePath(reference, 'thumbnail')}@${size}`
    : picturePath(reference, size);

async function decode(reference, size) {
  const {loading, release} = acquireUrl(reference, size);
  return loading.then(decodeUrl).finally(release);
}

// Skia keeps few decoded pictures, and would decode this one again for each part
// of it that is drawn in main memory.
function unpack(image) {
  try {
    return copyPixels(image, rectOf(sizeOfImage(image)));
  } finally {
    image.dispose();
  }
}

function shrink(image, side) {
  const size = fitWithin(sizeOfImage(image), side);
  return redraw(image, size, (canvas) =>
    drawInto(canvas, image, rectOf(size), {}),
  );
}

function forget(key) {
  const {image, bytes} = entries.get(key);
  entries.delete(key);
  if (!image) return;
  heldBytes -= bytes;
  image.dispose();
}

function trim() {
  for (const [key, {users, image}] of entries) {
    if (heldBytes <= TEXTURE_BUDGET) return;
    if (users === 0 && image) forget(key);
  }
}

function startLoads() {
  while (loads < LOADS_AT_ONCE && waiting.length > 0) {
    loads += 1;
    waiting.shift()();
  }
}

async function decodeInTurn(entry, reference, size) {
  await new Promise((resolve) => {
    waiting.push(resolve);
    startLoads();
  });
  try {
    if (entry.users === 0) return null;
    return typeof size === 'number'
      ? shrink(await decode(reference, 'thumbnail'), size)
      : unpack(await decode(reference, size));
  } finally {
    loads -= 1;
    startLoads();
  }
}

async function load(key, entry, making) {
  try {
    entry.image = await making;
    if (entry.image) heldBytes += entry.bytes;
    trim();
    return entry.image;
  } finally {
    // One that failed, or that nobody waited for, is tried again by its next user.
    if (!entry.image) forget(key);
  }
}

/** Frees every image that nobody holds. */
export function forgetIdleImages() {
  entries.forEach(({users, image}, key) => users === 0 && image && forget(key));
}

forgetOnLock(forgetIdleImages);

/** The image if it is in memory now. Draw it at once: it is not held. */
export const peekImage = (reference, size) =>
  entries.get(imageKey(reference, size))?.image;

/**
 * Returns `{loading, release}`: a promise of the image, and the call that frees
 * it. Released images stay in memory until the texture budget needs their room.
 * `shortcut(reference)` may resolve to the image, if it has a quicker way to it.
 */
export function acquireImage(reference, size, shortcut) {
  const key = imageKey(reference, size);
  if (!entries.has(key)) {
    const created = {users: 0, bytes: textureBytes(reference, size)};
    entries.set(key, created);
    const make = async () =>
      (await shortcut?.(reference)) ?? decodeInTurn(created, reference, size);
    created.loading = load(key, created, make());
  }
  const entry = entries.get(key);
  entry.users += 1;
  const release = () => {
    entry.users -= 1;
    if (entry.users > 0 || !entry.image) return;
    entries.delete(key);
    entries.set(key, entry);
    trim();
  };
  return {loading: entry.loading, release};
}
