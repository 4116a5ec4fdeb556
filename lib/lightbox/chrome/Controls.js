import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useWide} from '../../ui/use-wide';
import BottomBar from './BottomBar';
import TopBar from './TopBar';

const MIN_HEIGHT_FOR_BOTH_BARS = 180;
const styles = StyleSheet.create({
  controls: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

/** Everything that floats over the picture. */
export default function Controls({shown, sequence, stage, panels, openPanel}) {
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const overSheet = Boolean(openPanel) && !wide;
  const sides = {
    paddingLeft: insets.left,
    paddingRight: openPanel && wide ? 0 : insets.right,
  };
  const at = (edge) => panels.filter(({place}) => place === edge);
  if (!shown) return null;
  return (
    <View style={styles.controls}>
      <TopBar
        sequence={sequence}
        panels={at('top')}
        openPanel={openPanel}
        insets={[sides, {paddingTop: insets.top}]}
      />
      {stage.frame.stage.height >= MIN_HEIGHT_FOR_BOTH_BARS && (
        <BottomBar
          sequence={sequence}
          panels={at('bottom')}
          openPanel={openPanel}
          compact={overSheet}
          insets={[sides, !overSheet && {paddingBottom: insets.bottom}]}
        />
      )}
    </View>
  );
}
