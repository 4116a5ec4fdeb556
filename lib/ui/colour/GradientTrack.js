import {useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {RADIUS} from '../theme';

/** A slider's track that runs evenly through `colours`. */
export default function GradientTrack({colours}) {
  const id = useId().replace(/\W/g, '');
  const stops = colours.map((colour, index) => ({
    colour,
    offset: index / (colours.length - 1),
  }));
  return (
    <Svg aria-hidden width="100%" height={12}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          {stops.map(({colour, offset}) => (
            <Stop key={offset} offset={offset} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={RADIUS} fill={`url(#${id})`} />
    </Svg>
  );
}
