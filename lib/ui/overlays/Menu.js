import {useRef, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from '../IconButton';
import {RADIUS} from '../theme';
import Overlay from './Overlay';

const WIDTH = 250;
const MARGIN = 8;
const styles = {
  menu: {width: WIDTH, borderRadius: RADIUS},
  items: {padding: 4},
};

/** An icon button that opens `children(close)`, usually rows, next to itself. */
export default function Menu({label, children, ...button}) {
  const {colors} = useTheme();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const anchorRef = useRef(null);
  const [anchor, setAnchor] = useState(null);
  const open = () =>
    anchorRef.current.measureInWindow((x, y, width, height) =>
      setAnchor({right: x + width, top: y, bottom: y + height}),
    );
  const close = () => setAnchor(null);
  const placement = () => [
    {
      paddingTop: insets.top + MARGIN,
      paddingBottom: insets.bottom + MARGIN,
      paddingLeft: Math.max(
        insets.left + MARGIN,
        Math.min(anchor.right, screen.width - MARGIN) - WIDTH,
      ),
    },
    anchor.top < screen.height / 2
      ? {paddingTop: anchor.bottom}
      : {paddingBottom: screen.height - anchor.top, justifyContent: 'flex-end'},
  ];
  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton
        label={label}
        aria-expanded={Boolean(anchor)}
        onPress={open}
        {...button}
      />
      {anchor && (
        <Overlay
          label={label}
          dim={false}
          onClose={close}
          frameStyle={placement()}
          style={[styles.menu, {backgroundColor: colors.raised}]}>
          <ScrollView contentContainerStyle={styles.items}>
            {children(close)}
          </ScrollView>
        </Overlay>
      )}
    </View>
  );
}
