import {useCallback, useState} from 'react';

import {FADE_HEIGHT} from '../chrome/Scrim';
import {NO_BARS} from './frame';

// Until the bars are laid out: one row of controls each.
const ONE_ROW = {top: 56 + FADE_HEIGHT, bottom: 60 + FADE_HEIGHT};

/** The dp that the bars and their scrims cover, and `measure(edge, height)`. */
export function useBars(shown) {
  const [bars, setBars] = useState(ONE_ROW);
  const measure = useCallback((edge, height) => {
    // A hidden bar measures as nothing.
    if (height === 0) return;
    const covered = height + FADE_HEIGHT;
    setBars((old) => (old[edge] === covered ? old : {...old, [edge]: covered}));
  }, []);
  return [shown ? bars : NO_BARS, measure];
}
