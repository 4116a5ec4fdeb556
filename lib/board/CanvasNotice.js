import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {RADIUS, SHADOW} from '../ui/theme';

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    padding: 12,
    pointerEvents: 'none',
  },
  middle: {justifyContent: 'center'},
  hint: {textAlign: 'center'},
  card: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    ...SHADOW,
  },
});

/** Says how to fill an empty board, or why some of its pictures are missing. */
export default function CanvasNotice({items, references}) {
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  if (items.length === 0) {
    return (
      <View style={[styles.frame, styles.middle]}>
        <Text
          variant="bodyMedium"
          style={[styles.hint, {color: colors.secondaryText}]}>
          {t('canvas.empty')}
        </Text>
      </View>
    );
  }
  const count = [...(references?.values() ?? [])].filter(
    (found) => !found,
  ).length;
  if (count === 0) return null;
  return (
    <View style={styles.frame}>
      <Text
        variant="bodySmall"
        style={[styles.card, {backgroundColor: colors.panel}]}>
        {t('canvas.missing', {count})}
      </Text>
    </View>
  );
}
