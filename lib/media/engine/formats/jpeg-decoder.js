import {decodeWithMagick} from '../magick/source';
import {decodeWhole} from './built-in';

// libjpeg-turbo can leave detail out as it decodes, and is fastest at these.
const DIVISORS = [8, 4, 2];

// An eighth of a 12 MP photo is 500 pixels wide, which will do for 512.
const ENOUGH_DETAIL = 0.97;

async function decodeScaled(data, {width, height}) {
  const decoder = new globalThis.ImageDecoder({
    data,
    type: 'image/jpeg',
    desiredWidth: width,
    desiredHeight: height,
    // Saves a copy, unless the JPEG is only a part of its file.
    transfer: data.length === data.buffer.byteLength ? [data.buffer] : [],
  });
  try {
    const {image} = await decoder.decode();
    // A canvas copies a frame before it draws it, and a bitmap it does not.
    return await createImageBitmap(image).finally(() => image.close());
  } finally {
    decoder.close();
  }
}

/** Decodes no more of a JPEG than a picture at `scale` needs. */
export async function decodeJpeg(bytes, header, scale, job) {
  const divisor = DIVISORS.find((by) => 1 / by >= scale * ENOUGH_DETAIL) ?? 1;
  const size = {
    width: Math.ceil(header.width / divisor),
    height: Math.ceil(header.height / divisor),
  };
  // Chromium shows a CMYK file with a profile in the wrong colours.
  if (header.cmyk && header.hasProfile) {
    const defines = {'jpeg:size': `${size.width}x${size.height}`};
    const request = {bytes, coder: 'JPEG', defines};
    return (await decodeWithMagick(request, size, job)).image;
  }
  return divisor > 1 && globalThis.ImageDecoder
    ? decodeScaled(bytes, size)
    : decodeWhole(bytes);
}
