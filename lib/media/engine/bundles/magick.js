// ImageMagick, for what the web engine cannot decode, or not in true colours.
// This bundle is a Worker's script: see magick/worker.js.
import {initializeImageMagick} from '@imagemagick/magick-wasm';

import {decode, measure} from '../magick/read';

const METHODS = {start: initializeImageMagick, decode, measure};

globalThis.onmessage = async ({data: {method, args}}) => {
  try {
    const value = await METHODS[method](args);
    globalThis.postMessage({value}, value?.rgba ? [value.rgba.buffer] : []);
  } catch (error) {
    globalThis.postMessage({reason: String(error)});
  }
};
