import {linkFrame} from './frame-link.web';
import {createPageLink} from './webview/page-link';

/** The engine in a hidden frame, which starts with its first job. */
export function createFrameLane(url) {
  const link = createPageLink(() => ({}));
  let stop = null;

  function start() {
    const frame = document.createElement('iframe');
    Object.assign(frame, {src: url, hidden: true});
    const unlink = linkFrame(frame, link);
    document.body.append(frame);
    return () => {
      unlink();
      frame.remove();
    };
  }

  link.subscribe(() => {
    stop?.();
    stop = null;
  });

  return {
    restart: link.restart,
    call(...request) {
      stop ??= start();
      return link.call(...request);
    },
  };
}
