import {createChannel} from '../channel';

/**
 * A page's end of `createPageLink`, in a WebView or in a frame.
 * `createHandlers` is given the call that reaches the app.
 */
export function connectToApp(createHandlers) {
  const {ReactNativeWebView: webView, parent, origin} = window;
  function send(message) {
    const text = JSON.stringify(message);
    if (webView) webView.postMessage(text);
    else parent.postMessage(text, origin);
  }

  const handlers = {};
  const channel = createChannel(send, handlers);
  Object.assign(handlers, createHandlers(channel.call));

  // Android fires messages at the document and iOS at the window. A capturing
  // listener on the window hears either, once.
  window.addEventListener(
    'message',
    ({data, source}) =>
      (webView || source === parent) && channel.receive(JSON.parse(data)),
    {capture: true},
  );
  send({type: 'ready'});
}
