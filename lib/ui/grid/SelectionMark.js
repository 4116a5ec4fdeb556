import {mdiCheck} from '@mdi/js';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import Icon from '../Icon';
import {RADIUS} from '../theme';

const styles = {
  frame: {
    position: 'absolute',
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  box: {width: 22, height: 22, margin: 3, borderRadius: RADIUS, borderWidth: 2},
};

/** A tick box over a tile's picture, and a frame around it once ticked. */
export default function SelectionMark({selected, width, height}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.frame,
        {width, height},
        selected && {borderColor: colors.accent},
      ]}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: selected ? colors.accent : colors.badge,
            borderColor: colors.onBadge,
          },
        ]}>
        {selected && <Icon name={mdiCheck} size={18} color={colors.panel} />}
      </View>
    </View>
  );
}
