// The engine in the phone's hidden WebView.
import {createBridgeStorage} from '../engine/bridge-storage';
import {connectToApp} from '../engine/connect-to-app';
import {createEngine} from '../engine/create-engine';
import {MAX_MEGAPIXELS} from '../limits';

connectToApp((ask) =>
  createEngine({
    storage: createBridgeStorage(ask),
    maxMegapixels: MAX_MEGAPIXELS.phone,
  }),
);
