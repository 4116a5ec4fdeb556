import {
  useExclusiveGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import {isZoomed} from './swipes';

/** A tap calls `onTap`. A double tap zooms to that point, or back. */
export function useTaps({enabled, stage, onTap}) {
  const {settled, stops, zoomTo} = stage;
  const doubleTap = useTapGesture({
    enabled,
    runOnJS: true,
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 40,
    onActivate: (point) => zoomTo(isZoomed(settled) ? 1 : stops.closer, point),
  });
  const tap = useTapGesture({
    enabled,
    runOnJS: true,
    maxDistance: 10,
    onActivate: () => onTap(),
  });
  return useExclusiveGestures(doubleTap, tap);
}
