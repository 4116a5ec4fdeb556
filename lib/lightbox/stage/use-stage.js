import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {displaySize, fitInside, FITTED} from '../../picture';
import {createCamera, GLIDE, glideTo, jumpTo, poseOf} from './camera';
import {clamp, refitted, withinEdges, zoomAbout, zoomStops} from './geometry';

const ZOOM_STEP = 1.6;

/** One camera a page, so that a zoomed picture slides out as it was. */
function useCameras({reference, pages}) {
  const [cameras] = useState(() => new Map());
  const ids = pages.map((page) => page.reference.id);
  ids.forEach((id) => cameras.has(id) || cameras.set(id, createCamera()));
  useEffect(() => {
    cameras.forEach((_, id) => ids.includes(id) || cameras.delete(id));
  });
  useLayoutEffect(() => {
    jumpTo(cameras.get(reference.id), FITTED);
    const timer = setTimeout(
      () =>
        cameras.forEach(
          (camera, id) => id === reference.id || jumpTo(camera, FITTED),
        ),
      GLIDE.duration,
    );
    return () => clearTimeout(timer);
  }, [cameras, reference.id]);
  return cameras;
}

/** The stage's size, and the camera on the current picture with its commands. */
export function useStage(sequence) {
  const {id} = sequence.reference;
  const screen = useWindowDimensions();
  const [size, setSize] = useState({
    width: screen.width,
    height: screen.height,
  });
  const [contentSize, setContentSize] = useState(null);
  const cameras = useCameras(sequence);
  const camera = cameras.get(id);
  const content = contentSize ?? displaySize(sequence.reference);
  const frame = {stage: size, fit: fitInside(content, size)};
  const stops = zoomStops(frame, content, screen.scale);

  // Where the camera last came to rest, or is gliding to.
  const [rest, setRest] = useState({id, pose: FITTED});
  if (rest.id !== id) setRest({id, pose: FITTED});
  const settled = rest.id === id ? rest.pose : FITTED;
  const settle = useCallback(
    (pose) => setRest((old) => (old.id === id ? {id, pose} : old)),
    [id],
  );

  const before = useRef({id, frame});
  useLayoutEffect(() => {
    const last = before.current;
    before.current = {id, frame};
    if (last.id !== id || JSON.stringify(last.frame) === JSON.stringify(frame))
      return;
    const pose = refitted(last.frame, frame, poseOf(camera));
    jumpTo(camera, pose);
    settle(pose);
  });

  const middle = {x: size.width / 2, y: size.height / 2};
  const zoomTo = (zoom, point = middle) => {
    const allowed = clamp(zoom, Math.min(1, stops.pixels), stops.max);
    const pose = withinEdges(
      frame,
      zoomAbout(frame, poseOf(camera), point, allowed),
    );
    glideTo(camera, pose);
    settle(pose);
  };

  return {
    frame,
    stops,
    cameras,
    camera,
    settled,
    settle,
    zoomTo,
    setContentSize,
    onLayout: ({nativeEvent: {layout}}) =>
      // A covered screen measures as nothing in the browser.
      layout.height > 0 &&
      setSize({width: layout.width, height: layout.height}),
    commands: {
      zoomIn: () => zoomTo(settled.zoom * ZOOM_STEP),
      zoomOut: () =>
        settled.zoom > 1 && zoomTo(Math.max(1, settled.zoom / ZOOM_STEP)),
      zoomToFit: () => zoomTo(1),
      zoomToPixels: () => zoomTo(stops.pixels),
    },
  };
}
