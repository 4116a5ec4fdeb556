import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

import {releaseUrl, urlOf} from '../../platform/files';

// Android's Data.fromURI never settles when the file has just gone.
const READ_TIMEOUT_MS = 20000;

// Android's Data.fromURI takes no data URL.
const readData = async (url) =>
  url.startsWith('data:')
    ? Skia.Data.fromBase64(url.slice(url.indexOf(',') + 1))
    : Skia.Data.fromURI(url);

const asStill = (data) => Skia.Image.MakeImageFromEncoded(data);

export const asAnimation = (data) =>
  Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);

export async function decodeUrl(url, decode = asStill) {
  let timer;
  const data = await new Promise((resolve, reject) => {
    timer = setTimeout(reject, READ_TIMEOUT_MS, new Error('Read timed out'));
    readData(url).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
  const image = decode(data);
  data.dispose();
  if (!image) throw new Error('Skia could not decode a picture');
  return image;
}

/** A part of an image, as an image of plain pixels that needs no further decoding. */
export function copyPixels(image, {x, y, width, height}) {
  const format = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  };
  const pixels = image.readPixels(x, y, format);
  if (!pixels) throw new Error('Skia could not decode a picture');
  const data = Skia.Data.fromBytes(pixels);
  const copy = Skia.Image.MakeImage(format, data, 4 * width);
  data.dispose();
  return copy;
}

export async function decodeFile(path, decode) {
  const url = await urlOf(path);
  return decodeUrl(url, decode).finally(() => releaseUrl(url));
}
