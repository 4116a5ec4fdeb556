import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {TRASH_DAYS} from '../db';
import Button from '../ui/Button';
import PurgeDialog from './PurgeDialog';
import {readIds} from './read-ids';

const styles = {
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingBottom: 8,
  },
  text: {flex: 1},
};

export default function TrashNotice({scope}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const [ids, setIds] = useState(null);
  return (
    <View style={styles.notice}>
      <Text
        variant="bodySmall"
        style={[styles.text, {color: colors.secondaryText}]}>
        {t('trash.notice', {days: TRASH_DAYS})}
      </Text>
      <Button danger onPress={async () => setIds(await readIds({scope}))}>
        {t('trash.empty')}
      </Button>
      {ids && <PurgeDialog ids={ids} onClose={() => setIds(null)} />}
    </View>
  );
}
