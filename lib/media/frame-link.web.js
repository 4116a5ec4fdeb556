/** Joins a `createPageLink` to the page in a frame. Returns the call that parts them. */
export function linkFrame(frame, link) {
  const reply = (text) => frame.contentWindow?.postMessage(text, window.origin);
  const listener = ({source, data}) => {
    if (source && source === frame.contentWindow) link.receive(data, reply);
  };
  window.addEventListener('message', listener);
  return () => window.removeEventListener('message', listener);
}
