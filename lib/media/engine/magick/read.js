// Runs in ImageMagick's Worker. Pictures come back as stored, in sRGB.
import {
  ColorProfile,
  ColorSpace,
  FilterType,
  MagickImage,
  MagickReadSettings,
} from '@imagemagick/magick-wasm';

import {MediaError} from '../../media-error';
import {SRGB_PROFILE} from '../srgb-profile';

// Pixels leave WebAssembly's memory in bands, so it holds no second picture.
const BAND_ROWS = 256;

// A canvas scales faster, so this is only to save a huge picture's memory.
const WORTH_SCALING = 1 / 3;

// The coder is always named, so that no file can choose one for itself.
function withImage(how, {bytes, coder, defines = {}}, use) {
  const settings = new MagickReadSettings({
    format: coder,
    frameIndex: 0,
    frameCount: 1,
  });
  Object.entries(defines).forEach((define) => settings.setDefine(...define));
  const image = MagickImage.create();
  try {
    image[how](bytes, settings);
    return use(image);
  } finally {
    image.dispose();
  }
}

const layoutOf = ({width, height, orientation}) => ({
  width,
  height,
  orientation: orientation || 1,
});

function convertToSrgb(image) {
  // Its JPEG XL reader drops the black ink, and with it all text and line work.
  const inked = image.getColorProfile()?.colorSpace === ColorSpace.CMYK;
  if (inked && image.colorSpace !== ColorSpace.CMYK) {
    throw new MediaError('unsupported', {reason: 'The black ink is missing'});
  }
  if (image.colorSpace === ColorSpace.Rec601YCbCr) {
    image.colorSpace = ColorSpace.sRGB;
  }
  image.transformColorSpace(new ColorProfile(SRGB_PROFILE));
  // For CMYK, Lab and grey without a profile.
  image.colorSpace = ColorSpace.sRGB;
}

/** Reads the same samples again, with the channels that `format` names. */
function relabel(image, format) {
  const {width, height} = image;
  const profile = image.getColorProfile();
  const samples = image.getPixels((all) => all.getArea(0, 0, width, height));
  const settings = new MagickReadSettings({format, width, height, depth: 8});
  image.read(samples.slice(), settings);
  if (profile) {
    image.setProfile(profile);
  }
}

function rgbaOf(image) {
  const {width, height} = image;
  const rgba = new Uint8ClampedArray(width * height * 4);
  image.getPixels((pixels) => {
    for (let y = 0; y < height; y += BAND_ROWS) {
      const rows = Math.min(BAND_ROWS, height - y);
      rgba.set(pixels.toByteArray(0, y, width, rows, 'RGBA'), y * width * 4);
    }
  });
  return rgba;
}

export const measure = (request) => withImage('ping', request, layoutOf);

/**
 * `side` is the least length wanted for the long side. `lastChannel` says what
 * a channel is that the file leaves unnamed: 'alpha' or 'black'.
 */
export const decode = ({side = Infinity, lastChannel, ...request}) =>
  withImage('read', request, (image) => {
    const {orientation} = layoutOf(image);
    if (lastChannel && !image.hasAlpha && image.metaChannelCount === 1) {
      if (lastChannel === 'alpha') {
        convertToSrgb(image);
      }
      relabel(image, lastChannel === 'alpha' ? 'RGBA' : 'CMYK');
    }
    if (side < Math.max(image.width, image.height) * WORTH_SCALING) {
      image.resize(side, side, FilterType.Box);
    }
    convertToSrgb(image);
    return {...layoutOf(image), orientation, rgba: rgbaOf(image)};
  });
