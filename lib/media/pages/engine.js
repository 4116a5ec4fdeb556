// The engine in the phone's hidden WebView.
import {createChannel} from '../channel';
import {createBridgeStorage} from '../engine/bridge-storage';
import {createEngine} from '../engine/create-engine';
import {MAX_MEGAPIXELS} from '../limits';

const send = (message) =>
  window.ReactNativeWebView.postMessage(JSON.stringify(message));

const handlers = {};
const channel = createChannel(send, handlers);
Object.assign(
  handlers,
  createEngine({
    storage: createBridgeStorage(channel.call),
    maxMegapixels: MAX_MEGAPIXELS.phone,
  }),
);

// Android fires messages at the document and iOS at the window. A capturing
// listener on the window hears either, once.
window.addEventListener(
  'message',
  ({data}) => channel.receive(JSON.parse(data)),
  {capture: true},
);

send({type: 'ready'});
