// The engine in one of the browser's Workers.
import {createChannel} from '../channel';
import {createEngine} from '../engine/create-engine';
import {opfsStorage} from '../engine/opfs-storage';
import {MAX_MEGAPIXELS} from '../limits';

const channel = createChannel(
  (message) => globalThis.postMessage(message),
  createEngine({storage: opfsStorage, maxMegapixels: MAX_MEGAPIXELS.browser}),
);

globalThis.onmessage = ({data}) => channel.receive(data);
