import {useEffect, useRef} from 'react';

import {onWheel} from '../../platform/wheel';
import {jumpTo, poseOf} from './camera';
import {clamp, withinEdges, zoomAbout} from './geometry';

const REST_MS = 100;

/** The wheel, and a trackpad's pinch, zoom about the pointer. */
export function useWheel(viewRef, stage, enabled) {
  const latest = useRef(stage);
  useEffect(() => {
    latest.current = stage;
  });
  useEffect(() => {
    if (!enabled) return undefined;
    let timer;
    const stop = onWheel(viewRef.current, ({factor, ...point}) => {
      const {frame, camera, stops, settle} = latest.current;
      const from = poseOf(camera);
      const zoom = clamp(from.zoom * factor, Math.min(1, from.zoom), stops.max);
      jumpTo(camera, withinEdges(frame, zoomAbout(frame, from, point, zoom)));
      clearTimeout(timer);
      timer = setTimeout(() => settle(poseOf(camera)), REST_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [viewRef, enabled]);
}
