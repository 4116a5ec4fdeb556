import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {SHAPES} from '../tools/shape';
import {useStageValue} from '../use-stage-value';
import Card from './Card';

const styles = StyleSheet.create({
  middle: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
  // Below the spinner that shows while the canvas loads.
  hint: {textAlign: 'center', marginTop: 72},
  card: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});

function hintFor(tool) {
  if (SHAPES.includes(tool)) return 'hints.shape';
  return ['connector', 'marquee'].includes(tool) ? `hints.${tool}` : null;
}

/** Says how to use the tool, how to fill an empty board, or why pictures are missing. */
export default function CanvasNotice({stage}) {
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  const tool = useStageValue(stage, () => stage.tool);
  const empty = useStageValue(stage, () => stage.items().length === 0);
  const references = useStageValue(stage, () => stage.references);
  const count = useMemo(
    () => [...references.values()].filter((found) => !found).length,
    [references],
  );
  if (empty && tool === 'select') {
    return (
      <View style={styles.middle}>
        <Text
          variant="bodyMedium"
          style={[styles.hint, {color: colors.secondaryText}]}>
          {t('canvas.empty')}
        </Text>
      </View>
    );
  }
  const hint = hintFor(tool);
  if (!hint && count === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="bodySmall" style={styles.text}>
        {hint ? t(hint) : t('canvas.missing', {count})}
      </Text>
    </Card>
  );
}
