import {mdiArrowLeft, mdiCheck, mdiChevronLeft, mdiClose} from '@mdi/js';
import Svg, {Path} from 'react-native-svg';

const styles = {icon: {pointerEvents: 'none', flexShrink: 0}};

// Paper asks for these by name. The bundlers give it this file as its icon font.
const PAPER_ICONS = {
  'arrow-left': mdiArrowLeft,
  check: mdiCheck,
  'chevron-left': mdiChevronLeft,
  close: mdiClose,
};

/** `name` is an icon from @mdi/js. */
export default function Icon({name, color, size = 24}) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}>
      <Path d={PAPER_ICONS[name] ?? name} fill={color} />
    </Svg>
  );
}
