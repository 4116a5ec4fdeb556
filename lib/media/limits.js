import {MediaError} from './media-error';

export const MAX_BYTES = {image: 500e6, model3d: 500e6, pdf: 500e6, video: 8e9};

export const MAX_MEGAPIXELS = {browser: 250, phone: 110};

// How much of one file is read for search. Each word counts once.
export const MAX_TEXT = {pages: 1000, scannedPages: 20, characters: 150_000};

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
