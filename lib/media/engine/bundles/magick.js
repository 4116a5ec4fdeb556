// ImageMagick, for what the web engine cannot decode, or not in true colours.
// This bundle is a Worker's script: see side-worker.js.
import {initializeImageMagick} from '@imagemagick/magick-wasm';

import {decode, measure} from '../magick/read';
import {serve} from '../side-worker';

serve({start: ([wasm]) => initializeImageMagick(wasm), decode, measure});
