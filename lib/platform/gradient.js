/** Takes `colors` from top to bottom, their `locations` (0 to 1) and `style`. */
export {default as Gradient} from 'react-native-linear-gradient';
