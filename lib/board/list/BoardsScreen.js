import {mdiAlertCircleOutline, mdiPlus, mdiViewDashboardOutline} from '@mdi/js';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {createBoard, listBoards} from '../../db';
import {useQuery} from '../../state/use-query';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import Fab from '../../ui/Fab';
import {saving} from '../../ui/failures';
import LockRow from '../../ui/lock/LockRow';
import Screen from '../../ui/Screen';
import Spinner from '../../ui/Spinner';
import Painting from '../LazyPainting';
import BoardGrid from './BoardGrid';

const styles = {
  main: {flex: 1},
  lock: {marginHorizontal: 4, marginBottom: 8},
  header: {flexDirection: 'row', gap: 12, padding: 16, paddingBottom: 12},
};

export default function BoardsScreen({navigation}) {
  const {t} = useTranslation('board');
  const {
    data: boards,
    error,
    slow,
  } = useQuery(listBoards, [], {
    topics: ['boards', 'library'],
    paused: !useIsFocused(),
  });
  useEffect(() => {
    // A head start for the canvas, which reports a failure itself.
    Painting.preload().catch(() => {});
  }, []);
  const open = (id) => navigation.navigate('Board', {id});
  // A double tap makes one board.
  const creating = useRef(false);
  const create = async () => {
    if (creating.current) return;
    creating.current = true;
    await saving(createBoard(t('untitled')).then(open));
    creating.current = false;
  };

  return (
    <Screen>
      <View role="main" style={styles.main}>
        <View style={styles.header}>
          <Text role="heading" aria-level={1} variant="titleLarge">
            {t('title')}
          </Text>
          {slow && <Spinner />}
        </View>
        <LockRow kind="board" style={styles.lock} />
        {error && (
          <EmptyState
            icon={mdiAlertCircleOutline}
            title={t('readFailed')}
            hint={error.message}
          />
        )}
        {boards?.length === 0 && (
          <EmptyState
            icon={mdiViewDashboardOutline}
            title={t('empty.title')}
            hint={t('empty.hint')}>
            <Button primary icon={mdiPlus} onPress={create}>
              {t('new')}
            </Button>
          </EmptyState>
        )}
        {boards?.length > 0 && (
          <>
            <BoardGrid boards={boards} onOpen={open} />
            <Fab icon={mdiPlus} onPress={create}>
              {t('new')}
            </Fab>
          </>
        )}
      </View>
    </Screen>
  );
}
