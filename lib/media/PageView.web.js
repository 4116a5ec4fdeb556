import {useLayoutEffect, useRef} from 'react';

import {linkFrame} from './frame-link.web';

const styles = {frame: {width: '100%', height: '100%', border: 0}};

/** One of lib/media/pages, joined to a `createPageLink`. */
export default function PageView({name, link, title, ground}) {
  const frame = useRef(null);
  useLayoutEffect(() => linkFrame(frame.current, link), [link]);
  return (
    <iframe
      ref={frame}
      src={`/media/${name}`}
      title={title}
      // The app's keys are not heard while the focus is in a frame.
      tabIndex={-1}
      style={{...styles.frame, backgroundColor: ground}}
    />
  );
}
