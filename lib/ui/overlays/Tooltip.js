import {useEffect, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Portal, Text, useTheme} from 'react-native-paper';

import {RADIUS, SHADOW} from '../theme';

const GAP = 6;
const styles = {
  tooltip: {
    position: 'absolute',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS,
    pointerEvents: 'none',
    ...SHADOW,
  },
};

/** A label beside the view in `anchorRef`. Paper's own is light in the dark theme. */
export default function Tooltip({anchorRef, children}) {
  const {colors} = useTheme();
  const screen = useWindowDimensions();
  const [anchor, setAnchor] = useState(null);
  useEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) =>
      setAnchor({x, y, width, height}),
    );
  }, [anchorRef]);
  if (!anchor) return null;

  const {x, y, width, height} = anchor;
  const place = [
    x < screen.width / 2 ? {left: x} : {right: screen.width - x - width},
    y < screen.height / 2
      ? {top: y + height + GAP}
      : {bottom: screen.height - y + GAP},
  ];
  return (
    <Portal>
      <View
        role="tooltip"
        style={[
          styles.tooltip,
          place,
          {backgroundColor: colors.inverseSurface},
        ]}>
        <Text variant="labelMedium" style={{color: colors.inverseOnSurface}}>
          {children}
        </Text>
      </View>
    </Portal>
  );
}
