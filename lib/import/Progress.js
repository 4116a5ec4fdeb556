import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {RADIUS} from '../ui/theme';
import {getImportCounts, subscribeToImport} from './import-session';
import {timeLeft} from './time-left';

const styles = {
  progress: {gap: 8},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  count: {fontVariant: ['tabular-nums']},
  track: {height: 6, borderRadius: RADIUS, overflow: 'hidden'},
  bar: {flex: 1},
};

export default function Progress() {
  const progress = useSyncExternalStore(subscribeToImport, getImportCounts);
  const {t} = useTranslation('import');
  const {colors} = useTheme();
  const {done, total} = progress;
  const left = timeLeft(progress);
  const width = `${(100 * done) / Math.max(1, total)}%`;
  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <Text variant="bodyMedium" style={styles.count}>
          {t('progress', {done, total})}
        </Text>
        {left && (
          <Text variant="bodyMedium" style={{color: colors.secondaryText}}>
            {t(`timeLeft.${left.unit}`, {amount: left.amount})}
          </Text>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('importing')}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={[styles.track, {backgroundColor: colors.divider}]}>
        <View style={[styles.bar, {width, backgroundColor: colors.accent}]} />
      </View>
    </View>
  );
}
