import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Text} from 'react-native-paper';

import {localDateOf} from '../../basics/digits';
import {listPracticeDays, listPracticeSessions} from '../../db';
import {onResume} from '../../platform/resume';
import {useQuery} from '../../state/use-query';
import Heading from '../../ui/Heading';
import Hint from '../../ui/Hint';
import {PAGE} from '../../ui/page-style';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import {streakOf, weekOf} from './calendar';
import Goals from './Goals';
import HistoryRow from './HistoryRow';
import Routines from './Routines';

const styles = {
  list: {...PAGE, gap: 0},
  header: {gap: PAGE.gap, paddingBottom: 8},
};

export default function ProgressScreen() {
  const {t} = useTranslation('practice');
  const options = {topics: ['practice'], paused: !useIsFocused()};
  const {data: days = []} = useQuery(listPracticeDays, [], options);
  const {data: sessions = []} = useQuery(listPracticeSessions, [], options);
  // The app may have slept through midnight.
  const [, setResumedAt] = useState(null);
  useEffect(() => onResume(() => setResumedAt(Date.now())), []);
  const today = localDateOf(new Date());

  const header = (
    <View style={styles.header}>
      <Text role="heading" aria-level={1} variant="titleLarge">
        {t('progress')}
      </Text>
      <Section title={t('streak.title')}>
        <Text testID="streak" variant="headlineSmall">
          {t('streak.days', {count: streakOf(days, today)})}
        </Text>
        <Hint>{t('streak.hint')}</Hint>
      </Section>
      <Section title={t('goals.title')}>
        <Goals week={weekOf(days, today)} />
      </Section>
      <Section title={t('routines.title')}>
        <Routines />
      </Section>
      <Heading>{t('history.title')}</Heading>
    </View>
  );
  return (
    <Screen>
      <FlatList
        data={sessions}
        renderItem={({item}) => <HistoryRow session={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<Hint>{t('history.none')}</Hint>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
