import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {displaySize} from '../../picture';
import {glideTo, jumpTo, poseOf} from './camera';
import {fittedIn, frameOf, sameLook} from './frame';
import {clamp, refitted, withinEdges, zoomAbout, zoomStops} from './geometry';
import {isZoomed} from './swipes';
import {useBars} from './use-bars';
import {useCameras} from './use-cameras';

const ZOOM_STEP = 1.6;
const NO_ZOOM = {pixels: 1, closer: 1, max: 1};

/**
 * The stage's size, and the camera on the current picture with its commands. A
 * `blank` stage shows a message and no picture.
 */
export function useStage(sequence, {controlsShown, blank}) {
  const {id} = sequence.reference;
  const screen = useWindowDimensions();
  const [size, setSize] = useState({
    width: screen.width,
    height: screen.height,
  });
  const [contentSize, setContentSize] = useState(null);
  const [bars, measureBar] = useBars(controlsShown);
  const frameFor = (reference) => frameOf(displaySize(reference), size, bars);
  const homeOf = (reference) => fittedIn(frameFor(reference));
  const cameras = useCameras(sequence, {homeOf, size, bars});
  const camera = cameras.get(id);
  const content = contentSize ?? displaySize(sequence.reference);
  const frame = frameOf(content, size, bars);
  const stops = blank ? NO_ZOOM : zoomStops(frame, content, screen.scale);

  // Where the camera last came to rest, or is gliding to.
  const arrived = {id, pose: homeOf(sequence.reference)};
  const [rest, setRest] = useState(arrived);
  if (rest.id !== id) setRest(arrived);
  const settled = (rest.id === id ? rest : arrived).pose;
  const settle = useCallback(
    (pose) => setRest((old) => (old.id === id ? {id, pose} : old)),
    [id],
  );

  const before = useRef({id, frame, bars, controlsShown});
  useLayoutEffect(() => {
    const last = before.current;
    before.current = {id, frame, bars, controlsShown};
    if (last.id !== id || JSON.stringify(last.frame) === JSON.stringify(frame))
      return;
    const kept = sameLook(last.frame, frame, poseOf(camera));
    // Showing or hiding the controls leaves a zoomed picture as it is.
    const pose =
      last.controlsShown !== controlsShown && isZoomed(settled)
        ? withinEdges(frame, {...kept, zoom: Math.max(1, kept.zoom)})
        : refitted(last.frame, frame, {...poseOf(camera), zoom: settled.zoom});
    const glides = last.bars !== bars && last.frame.stage === size;
    jumpTo(camera, glides ? kept : pose);
    if (glides) glideTo(camera, pose);
    settle(pose);
  });

  // The bars can hold the picture's middle off the stage's.
  const middle = {x: size.width / 2, y: size.height / 2 + fittedIn(frame).y};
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
    frameFor,
    measureBar,
    blank,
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
