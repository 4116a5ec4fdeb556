// ImageMagick, for what the web engine cannot decode, or not in true colours.
// This bundle is a Worker's script: see magick/worker.js.
import {initializeImageMagick} from '@imagemagick/magick-wasm';

import {toMediaError} from '../../media-error';
import {decode, measure} from '../magick/read';

const METHODS = {start: initializeImageMagick, decode, measure};

globalThis.onmessage = async ({data: {method, args}}) => {
  try {
    const value = await METHODS[method](args);
    globalThis.postMessage({value}, value?.rgba ? [value.rgba.buffer] : []);
  } catch (error) {
    const {code, details} = toMediaError(error);
    globalThis.postMessage({code, details});
  }
};
