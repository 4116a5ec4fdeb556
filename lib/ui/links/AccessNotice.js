import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {RADIUS} from '../theme';
import AllowAccessButton from './AllowAccessButton';
import {useAnyAwaitsAccess} from './use-link-status';

const styles = {
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 12,
    marginBottom: 8,
    paddingLeft: 12,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  text: {flex: 1},
};

/** Shows while the browser wants leave to read linked files again. */
export default function AccessNotice() {
  const {t} = useTranslation('ui', {keyPrefix: 'links'});
  const {colors} = useTheme();
  if (!useAnyAwaitsAccess()) return null;
  return (
    <View style={[styles.notice, {backgroundColor: colors.raised}]}>
      <Text role="status" variant="bodyMedium" style={styles.text}>
        {t('awaiting')}
      </Text>
      <AllowAccessButton />
    </View>
  );
}
