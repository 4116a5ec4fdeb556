import {blobOf} from './files.web';

export const copyText = (text) => navigator.clipboard.writeText(text);

// PNG is the one image type that every browser's clipboard takes.
async function asPng(path) {
  const bitmap = await createImageBitmap(await blobOf(path));
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
  return canvas.convertToBlob();
}

/** Takes a promise of a stored picture's path: Safari must be asked during the tap. */
export const copyImage = (pathPromise) =>
  navigator.clipboard.write([
    new ClipboardItem({'image/png': pathPromise.then(asPng)}),
  ]);
