import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {MONOSPACE, RADIUS} from '../../../ui/theme';
import {SHORTCUTS} from '../../shortcuts';

const styles = {
  list: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1},
  key: {
    minWidth: 28,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS,
    fontFamily: MONOSPACE,
    textAlign: 'center',
  },
};

export default function ShortcutsPanel() {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  return (
    // Focusable, so that the keyboard can scroll it.
    <View role="list" tabIndex={0} style={styles.list}>
      {SHORTCUTS.map(({command, shown}) => (
        <View key={command} role="listitem" style={styles.row}>
          <Text variant="bodyMedium" style={styles.label}>
            {t(`commands.${command}`)}
          </Text>
          <Text
            variant="bodyMedium"
            style={[styles.key, {backgroundColor: colors.raised}]}>
            {shown}
          </Text>
        </View>
      ))}
    </View>
  );
}
