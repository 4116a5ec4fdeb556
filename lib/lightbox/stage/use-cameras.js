import {useEffect, useLayoutEffect, useRef, useState} from 'react';

import {createCamera, GLIDE, jumpTo} from './camera';

/**
 * One camera a page, so that a zoomed picture slides out as it was. `homeOf` gives
 * a reference's pose at fit, which changes with the stage's `size` and `bars`.
 */
export function useCameras({reference, pages}, {homeOf, size, bars}) {
  const [cameras] = useState(() => new Map());
  const homes = new Map(
    pages.map((page) => [page.reference.id, homeOf(page.reference)]),
  );
  homes.forEach(
    (home, id) => cameras.has(id) || cameras.set(id, createCamera(home)),
  );
  useEffect(() => {
    cameras.forEach((_, id) => homes.has(id) || cameras.delete(id));
  });

  const latest = useRef(homes);
  useLayoutEffect(() => {
    latest.current = homes;
  });
  useLayoutEffect(() => {
    jumpTo(cameras.get(reference.id), latest.current.get(reference.id));
  }, [cameras, reference.id]);
  useEffect(() => {
    const sendHome = (home, id) =>
      id === reference.id || jumpTo(cameras.get(id), home);
    const timer = setTimeout(
      () => latest.current.forEach(sendHome),
      GLIDE.duration,
    );
    return () => clearTimeout(timer);
  }, [cameras, reference.id, size, bars]);
  return cameras;
}
