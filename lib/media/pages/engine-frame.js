// The engine in the browser's hidden frame, for the jobs that need a DOM.
import {connectToApp} from '../engine/connect-to-app';
import {createEngine} from '../engine/create-engine';
import {opfsStorage} from '../engine/opfs-storage';
import {MAX_MEGAPIXELS} from '../limits';

connectToApp(() =>
  createEngine({storage: opfsStorage, maxMegapixels: MAX_MEGAPIXELS.browser}),
);
