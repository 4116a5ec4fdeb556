// ImageMagick, for what the web engine cannot decode, or not in true colours.
import {
  ColorProfile,
  ImageMagick,
  initializeImageMagick,
  MagickReadSettings,
} from '@imagemagick/magick-wasm';

import {readAsset} from '../assets';
import {SRGB_PROFILE} from '../srgb-profile';

let started;

function toSrgbPixels(image) {
  const {width, height} = image;
  image.transformColorSpace(new ColorProfile(SRGB_PROFILE));
  const rgba = image.getPixels((pixels) =>
    pixels.toByteArray(0, 0, width, height, 'RGBA'),
  );
  return new ImageData(new Uint8ClampedArray(rgba), width, height);
}

/** A JPEG as stored, through its own profile, and no smaller than `size`. */
export async function decodeJpeg(bytes, {width, height}) {
  started ??= readAsset('magick.wasm').then(initializeImageMagick);
  await started;
  const settings = new MagickReadSettings({format: 'JPEG'});
  settings.setDefine('jpeg:size', `${width}x${height}`);
  return createImageBitmap(ImageMagick.read(bytes, settings, toSrgbPixels));
}
