import {mdiPowerPlugOutline, mdiTextSearch} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {useAwaitsCharger, useUnreadFiles} from '../state/use-indexing';
import Icon from './Icon';

// Counting further would hold up the search that this is shown with.
const MOST_COUNTED = 1000;
const styles = {
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  text: {flexShrink: 1},
};

/** Says that search results may be incomplete, while files wait to be read. */
export default function IndexNotice({style}) {
  const {t} = useTranslation('ui', {keyPrefix: 'indexing'});
  const color = useTheme().colors.secondaryText;
  const awaitsCharger = useAwaitsCharger();
  const {waiting, failed} = useUnreadFiles({limit: MOST_COUNTED}) ?? {};
  if (!waiting) return null;
  const files = t(waiting + failed < MOST_COUNTED ? 'files' : 'manyFiles', {
    count: waiting,
  });
  const icon = awaitsCharger ? mdiPowerPlugOutline : mdiTextSearch;
  return (
    <View testID="index-notice" style={[styles.notice, style]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="bodySmall" style={[styles.text, {color}]}>
        {t(awaitsCharger ? 'awaitsCharger' : 'waiting', {files})}
      </Text>
    </View>
  );
}
