import {fitWithin, THUMBNAIL_SIDE} from '../picture-sizes';

// For each EXIF orientation, how the stored unit square lands on the upright one.
const UPRIGHT = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

/** Swaps the sides of a picture that is stored on its side. */
export const orientedSize = ({width, height}, orientation) =>
  orientation > 4 ? {width: height, height: width} : {width, height};

/** An sRGB canvas in main memory. iOS has no OffscreenCanvas before 16.4. */
export function createCanvas({width, height}) {
  const canvas = globalThis.OffscreenCanvas
    ? new OffscreenCanvas(width, height)
    : Object.assign(document.createElement('canvas'), {width, height});
  canvas.getContext('2d', {willReadFrequently: true});
  return canvas;
}

// In Chromium, a Worker's first stroke on a new canvas waits for the page's
// thread, which an import keeps busy. So the last thumbnail's canvas is kept.
const reusable = new WeakSet();
let spare = null;

function blankCanvas(size) {
  const {width, height} = size;
  if (spare?.width === width && spare.height === height) {
    const canvas = spare;
    spare = null;
    const context = canvas.getContext('2d');
    context.resetTransform();
    context.clearRect(0, 0, width, height);
    return canvas;
  }
  return createCanvas(size);
}

/** Frees a canvas, bitmap or frame now, rather than at some collection. */
export function release(image) {
  if (image.close) {
    image.close();
  } else if (reusable.delete(image)) {
    if (spare) spare.width = 0;
    spare = image;
  } else {
    image.width = 0;
  }
}

/** Draws a decoded picture upright at `size`, and keeps the part in `rect`. */
export function paint(decoded, size, rect = {x: 0, y: 0, ...size}) {
  const {image, orientation = 1} = decoded;
  const canvas = blankCanvas(rect);
  const context = canvas.getContext('2d');
  const stored = orientedSize(size, orientation);
  const [a, b, c, d, e, f] = UPRIGHT[orientation];
  const left = e * size.width - rect.x;
  const top = f * size.height - rect.y;
  context.setTransform(a, b, c, d, left, top);
  // The cheap filter skips pixels once it shrinks by more than a half.
  const shrink = (image.displayWidth ?? image.width) / stored.width;
  context.imageSmoothingQuality = shrink > 2.1 ? 'high' : 'low';
  context.drawImage(image, 0, 0, stored.width, stored.height);
  return canvas;
}

/** A source's picture on a canvas whose long side is at most `side`. */
export async function render(source, side) {
  const size = fitWithin(source.pictureSize ?? source, side);
  const decoded = await source.decode(size);
  try {
    const canvas = paint(decoded, size);
    if (side === THUMBNAIL_SIDE) reusable.add(canvas);
    return canvas;
  } finally {
    release(decoded.image);
  }
}

export const pixelsOf = (canvas) =>
  canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);

/** Encodes and frees a canvas. Every web engine can write JPEG and PNG. */
export async function encode(canvas, {lossless, quality}) {
  const type = lossless ? 'image/png' : 'image/jpeg';
  const blob = await (canvas.convertToBlob?.({type, quality}) ??
    new Promise((resolve) => {
      canvas.toBlob(resolve, type, quality);
    }));
  release(canvas);
  return blob;
}
