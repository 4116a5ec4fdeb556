import {mdiAlertCircleOutline, mdiArrowLeft, mdiCheckAll} from '@mdi/js';
import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {useQuery} from '../state/use-query';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import {useLayer} from '../ui/overlays/layers';
import Screen from '../ui/Screen';
import Spinner from '../ui/Spinner';
import {findGroups} from './find-groups';
import GroupList from './GroupList';

const styles = {
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    padding: 4,
  },
  searching: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
};

/** The route `Duplicates`. */
export default function DuplicatesScreen({navigation}) {
  const {t} = useTranslation('duplicates');
  const {colors} = useTheme();
  // Under the lightbox, where a note is saved at every key, nothing is read.
  const paused = !useIsFocused();
  const {data: groups, error} = useQuery(findGroups, [], {
    topics: ['library', 'duplicates'],
    paused,
  });
  const goBack = () => navigation.goBack();
  useLayer(goBack);

  const open = useCallback(
    (id, ids) =>
      navigation.navigate('Lightbox', {
        id,
        view: {scope: {kind: 'listed', id: ids}},
      }),
    [navigation],
  );

  const quiet = {color: colors.secondaryText};
  function content() {
    if (error)
      return (
        <EmptyState
          icon={mdiAlertCircleOutline}
          title={t('failed')}
          hint={t('failedHint')}
        />
      );
    if (!groups) {
      return (
        <View style={styles.searching}>
          <Spinner />
          <Text style={quiet}>{t('searching')}</Text>
        </View>
      );
    }
    if (groups.length === 0) {
      return (
        <EmptyState
          icon={mdiCheckAll}
          title={t('empty.title')}
          hint={t('empty.hint')}>
          <Button onPress={goBack}>{t('empty.action')}</Button>
        </EmptyState>
      );
    }
    return <GroupList groups={groups} paused={paused} onOpen={open} />;
  }

  return (
    <Screen style={{backgroundColor: colors.ground}}>
      <View style={styles.bar}>
        <IconButton icon={mdiArrowLeft} label={t('back')} onPress={goBack} />
        <Text role="heading" aria-level={1} variant="titleMedium">
          {t('title')}
        </Text>
        {groups?.length > 0 && (
          <Text testID="duplicate-count" variant="bodySmall" style={quiet}>
            {t('groups', {count: groups.length})}
          </Text>
        )}
      </View>
      {content()}
    </Screen>
  );
}
