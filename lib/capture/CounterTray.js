import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {getReferences} from '../db';
import {useQuery} from '../state/use-query';
import Thumbnail from '../ui/grid/Thumbnail';
import Spinner from '../ui/Spinner';
import {TARGET} from '../ui/theme';

const styles = {
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    paddingLeft: 12,
  },
  strip: {flex: 1},
  pictures: {gap: 4},
};

export default function CounterTray({ids, waiting, children}) {
  const {t} = useTranslation('capture');
  const {colors} = useTheme();
  const {data: references = []} = useQuery(getReferences, [ids]);
  return (
    <View style={[styles.tray, {backgroundColor: colors.panel}]}>
      <Text aria-live="polite" variant="labelLarge">
        {t('collected', {count: ids.length})}
      </Text>
      {waiting > 0 && <Spinner />}
      <FlatList
        horizontal
        style={styles.strip}
        contentContainerStyle={styles.pictures}
        data={references}
        renderItem={({item}) => (
          <Thumbnail reference={item} width={TARGET} height={TARGET} />
        )}
      />
      {children}
    </View>
  );
}
