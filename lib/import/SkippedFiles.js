import {mdiAlertCircleOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Button from '../ui/Button';
import Heading from '../ui/Heading';
import Icon from '../ui/Icon';
import {explainSkip} from './explain-skip';

const PAGE = 100;
const styles = {
  list: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
  more: {alignSelf: 'flex-start'},
};

/** Lists the `first` skipped files with their causes, and the rest on request. */
export default function SkippedFiles({skipped, first}) {
  const {t} = useTranslation('import');
  const {colors} = useTheme();
  const [extra, setExtra] = useState(0);
  const shown = skipped.slice(0, first + extra);
  return (
    <View style={styles.list}>
      <Heading>{t('skipped', {amount: skipped.length})}</Heading>
      {shown.map((file, index) => (
        // eslint-disable-next-line react/no-array-index-key -- names repeat, and rows hold no state
        <View key={index} testID="skipped-file" style={styles.row}>
          <Icon name={mdiAlertCircleOutline} size={20} color={colors.danger} />
          <View style={styles.texts}>
            <Text variant="bodyMedium" numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="bodySmall" style={{color: colors.secondaryText}}>
              {explainSkip(t, file)}
            </Text>
          </View>
        </View>
      ))}
      {shown.length < skipped.length && (
        <Button style={styles.more} onPress={() => setExtra(extra + PAGE)}>
          {t('showMore')}
        </Button>
      )}
    </View>
  );
}
