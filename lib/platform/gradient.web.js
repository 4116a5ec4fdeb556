import {View} from 'react-native';

/** Takes `colors` from top to bottom, their `locations` (0 to 1) and `style`. */
export function Gradient({colors, locations, style}) {
  const stops = colors.map((color, at) => `${color} ${locations[at] * 100}%`);
  return (
    <View style={[style, {backgroundImage: `linear-gradient(${stops})`}]} />
  );
}
