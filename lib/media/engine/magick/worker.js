import {createSideWorker} from '../side-worker';

/** Calls a function of read.js, in ImageMagick's own Worker. */
export const callMagick = createSideWorker('magick', () => ['magick.wasm']);
