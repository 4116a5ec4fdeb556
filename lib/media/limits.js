import {MediaError} from './media-error';

export const MAX_BYTES = {image: 500e6, model3d: 500e6, pdf: 500e6, video: 8e9};

export const MAX_MEGAPIXELS = {browser: 250, phone: 110};

export function checkBytes(kind, bytes) {
  const max = MAX_BYTES[kind];
  if (bytes > max) {
    throw new MediaError('too-large', {limit: 'bytes', max, bytes});
  }
}

export function checkPixels({width, height}, max) {
  if (width * height > max * 1e6) {
    const details = {limit: 'megapixels', max, width, height};
    throw new MediaError('too-large', details);
  }
}
