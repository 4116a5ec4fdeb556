import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {MIN_COUNTED_SEC} from '../../db';
import {formatDuration} from '../format-duration';

const styles = {row: {paddingVertical: 8, borderTopWidth: 1}};

/** It names no source and no reference, so it gives away nothing that is locked. */
export default function HistoryRow({
  session: {type, startedAt, totalSec, poses, completed},
}) {
  const {t} = useTranslation('practice');
  const {colors} = useTheme();
  const facts = [
    t('history.date', {date: new Date(startedAt)}),
    t('history.poses', {count: poses}),
    !completed && t('history.endedEarly'),
    totalSec < MIN_COUNTED_SEC && t('history.notCounted'),
  ];
  return (
    <View
      testID="history-row"
      style={[styles.row, {borderColor: colors.divider}]}>
      <Text variant="bodyLarge">
        {[t(`types.${type}`), formatDuration(t, totalSec)].join(' · ')}
      </Text>
      <Text variant="bodySmall" style={{color: colors.secondaryText}}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
