import {createCanvas, encode, release} from '../canvas';
import {decodeWhole} from '../formats/built-in';

const QUALITY = 0.92;
// Below this much to spare, a picture is embedded as it is.
const WORTH_SHRINKING = 1.25;

const isJpeg = (bytes) => bytes[0] === 0xff;

async function shrink(bytes, size) {
  const image = await decodeWhole(bytes);
  try {
    if (image.width < size.width * WORTH_SHRINKING) return bytes;
    const canvas = createCanvas(size);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, size.width, size.height);
    const lossless = !isJpeg(bytes);
    const blob = await encode(canvas, {lossless, quality: QUALITY});
    return new Uint8Array(await blob.arrayBuffer());
  } finally {
    release(image);
  }
}

export async function embedPicture(pdf, bytes) {
  // pdf-lib misreads a JPEG that is a view into a larger buffer.
  const image = await (isJpeg(bytes)
    ? pdf.embedJpg(bytes.slice())
    : pdf.embedPng(bytes));
  // This frees a PNG's decoded pixels.
  await image.embed();
  return image;
}

export const placeImage = (page, image, {x, y, w, h}) =>
  page.drawImage(image, {x, y: -y - h, width: w, height: h});

/** Returns `drawPicture(mark)`. Copies of a stored picture share its bytes. */
export function createPictureWriter(page, job) {
  const embedded = new Map();
  return async ({picture, box, density}) => {
    const width = Math.ceil(box.w * density);
    const height = Math.ceil(box.h * density);
    const key = [picture, width].join();
    if (!embedded.has(key)) {
      const stored = await (await job.openFile(picture)).bytes();
      const bytes = await shrink(stored, {width, height});
      embedded.set(key, await embedPicture(page.doc, bytes));
    }
    placeImage(page, embedded.get(key), box);
  };
}
