// Skia images of cached pictures, shared by their users. This file imports Skia,
// so only code behind `loadSkia` may import it.
//
// A `size` is 'thumbnail', 'preview', a tile `{level, column, row}`, or a number:
// the thumbnail scaled down to that long side, for drawing many at once.
import {FilterMode, MipmapMode, Skia} from '@shopify/react-native-skia';

import {forgetOnLock} from '../state/lock';
import {picturePath} from './cache';
import {rectOf} from './pieces';
import {copyPixels, decodeUrl} from './skia/decode';
import {sizeOfImage} from './skia/surface';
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
  const whole = {x: 0, y: 0, width: image.width(), height: image.height()};
  const scale = Math.min(1, side / Math.max(whole.width, whole.height));
  const width = Math.ceil(whole.width * scale);
  const height = Math.ceil(whole.height * scale);
  const surface = Skia.Surface.Make(width, height);
  surface
    .getCanvas()
    .drawImageRectOptions(
      image,
      whole,
      {x: 0, y: 0, width, height},
      FilterMode.Linear,
      MipmapMode.Nearest,
    );
  const small = surface.makeImageSnapshot();
  surface.dispose();
  image.dispose();
  return small;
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

async function load(key, entry, reference, size) {
  await new Promise((resolve) => {
    waiting.push(resolve);
    startLoads();
  });
  try {
    if (entry.users === 0) return null;
    entry.image =
      typeof size === 'number'
        ? shrink(await decode(reference, 'thumbnail'), size)
        : unpack(await decode(reference, size));
    heldBytes += entry.bytes;
    trim();
    return entry.image;
  } finally {
    // One that failed, or that nobody waited for, is tried again by its next user.
    if (!entry.image) forget(key);
    loads -= 1;
    startLoads();
  }
}

/** Hands over an image that was come by in a quicker way. Nobody holds it yet. */
export function offerImage(reference, size, image) {
  const key = imageKey(reference, size);
  if (entries.has(key)) {
    image.dispose();
    return;
  }
  const bytes = textureBytes(reference, size);
  entries.set(key, {users: 0, bytes, image, loading: Promise.resolve(image)});
  heldBytes += bytes;
  trim();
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
 */
export function acquireImage(reference, size) {
  const key = imageKey(reference, size);
  if (!entries.has(key)) {
    const created = {users: 0, bytes: textureBytes(reference, size)};
    entries.set(key, created);
    created.loading = load(key, created, reference, size);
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
