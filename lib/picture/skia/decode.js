import {Skia} from '@shopify/react-native-skia';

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

export async function decodeFile(path, decode) {
  const url = await urlOf(path);
  return decodeUrl(url, decode).finally(() => releaseUrl(url));
}
