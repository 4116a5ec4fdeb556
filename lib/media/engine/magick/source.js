import {checkPixels} from '../../limits';
import {unreadable} from '../../media-error';
import {orientedSize} from '../canvas';
import {callMagick} from './worker';

// Far beyond any camera's compression.
const MAX_SENSOR_PIXELS_A_BYTE = 64;

const longSide = ({width, height}) => Math.max(width, height);

async function toDecoded({rgba, width, height, orientation}, colorSpace) {
  const pixels = new ImageData(rgba, width, height, {colorSpace});
  return {image: await createImageBitmap(pixels), orientation};
}

/** `{image, orientation}`, no smaller than `size`. See read.js for `request`. */
export async function decodeWithMagick(request, size, job) {
  const side = longSide(size);
  const pixels = await callMagick('decode', {...request, side}, job);
  return toDecoded(pixels, request.colorSpace);
}

async function measure(request, job) {
  const layout = await callMagick('measure', request, job);
  checkPixels(layout, job.maxMegapixels);
  if (!(layout.width > 0 && layout.height > 0)) {
    throw unreadable('The picture has no size');
  }
  return orientedSize(layout, layout.orientation);
}

/** A source for `{bytes, coder}`, where the coder is ImageMagick's name for it. */
export async function openWithMagick(request, job) {
  return {
    ...(await measure(request, job)),
    slow: true,
    decode: (size) => decodeWithMagick(request, size, job),
  };
}

/** A source for a RAW file's sensor data, whose size is known once developed. */
export async function develop(bytes, job) {
  const request = {bytes, coder: 'DNG'};
  const {width, height} = await measure(request, job);
  // Some of LibRaw's readers make up noise where the data has run out.
  if (width * height > bytes.length * MAX_SENSOR_PIXELS_A_BYTE) {
    throw unreadable('The sensor data is missing');
  }
  const pixels = await callMagick('decode', request, job);
  return {
    ...orientedSize(pixels, pixels.orientation),
    opaque: true,
    slow: true,
    decode: () => toDecoded(pixels),
  };
}
