import {mdiAlertCircleOutline, mdiMenu, mdiPlus} from '@mdi/js';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {countReferences} from '../db';
import {selectOpenFolderId} from '../state/library-view';
import {useQuery} from '../state/use-query';
import {useReferenceList} from '../state/use-reference-list';
import EmptyState from '../ui/EmptyState';
import Fab, {FAB_CLEARANCE} from '../ui/Fab';
import IconButton from '../ui/IconButton';
import AccessNotice from '../ui/links/AccessNotice';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import TileGrid from '../ui/TileGrid';
import {useWide} from '../ui/use-wide';
import ArrangeMenu from './ArrangeMenu';
import EmptyLibrary from './EmptyLibrary';
import ScopePicker from './ScopePicker';
import {ROW_HEIGHTS} from './tile-sizes';
import {useReveal} from './use-reveal';
import ViewTitle from './ViewTitle';

const DOCKED_SIDEBAR_FROM = 900;
const styles = {
  screen: {flexDirection: 'row'},
  main: {flex: 1},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  barBesideSidebar: {paddingLeft: 12},
  search: {flex: 1},
};

export default function LibraryScreen({navigation}) {
  const {t} = useTranslation('library');
  const focused = useIsFocused();
  const wide = useWide();
  const docked = useWindowDimensions().width >= DOCKED_SIDEBAR_FROM;
  const {scope, sort, tileSize} = useSelector(({libraryView}) => libraryView);
  const folderId = useSelector(selectOpenFolderId);
  const [text, setText] = useState('');
  const [drawerOpen, setDrawerOpen] = useState(false);

  const view = useMemo(() => ({scope, text, sort}), [scope, text, sort]);
  const list = useReferenceList(view, {paused: !focused});
  // Asked after the list, so that tiles never wait for a count.
  const {data: count} = useQuery(countReferences, [{scope, text}], {
    paused: !focused,
  });
  const reveal = useReveal(list, focused);

  // In a ref, so that typing does not draw every tile again.
  const currentView = useRef(view);
  useEffect(() => {
    currentView.current = view;
  }, [view]);
  const open = useCallback(
    ({id}) => {
      Keyboard.dismiss();
      navigation.navigate('Lightbox', {id, view: currentView.current});
    },
    [navigation],
  );
  const closeDrawer = useCallback(() => setDrawerOpen(false), []);
  const startImport = () => navigation.navigate('Import', {folderId});
  const hasTiles = list.references.length > 0;

  return (
    <Screen style={styles.screen}>
      <ScopePicker
        docked={docked}
        open={drawerOpen}
        paused={!focused}
        onClose={closeDrawer}
      />
      <View role="main" style={styles.main}>
        <View style={[styles.bar, docked && styles.barBesideSidebar]}>
          {!docked && (
            <IconButton
              icon={mdiMenu}
              label={t('browse')}
              onPress={() => setDrawerOpen(true)}
            />
          )}
          <SearchField
            style={styles.search}
            value={text}
            onChangeText={setText}
          />
          <ArrangeMenu />
        </View>
        <AccessNotice />
        <ViewTitle scope={scope} count={count} slow={list.slow} />
        {list.error && (
          <EmptyState
            icon={mdiAlertCircleOutline}
            title={t('readFailed')}
            hint={list.error.message}
          />
        )}
        {list.loaded && !hasTiles && (
          <EmptyLibrary view={list.shownView} onImport={startImport} />
        )}
        {hasTiles && (
          <>
            <TileGrid
              references={list.references}
              rowHeight={ROW_HEIGHTS[tileSize][wide ? 'wide' : 'narrow']}
              clearance={FAB_CLEARANCE}
              resetKey={list.shownKey}
              onPress={open}
              onEndReached={list.loadMore}
              {...reveal}
            />
            <Fab icon={mdiPlus} onPress={startImport}>
              {t('import')}
            </Fab>
          </>
        )}
      </View>
    </Screen>
  );
}
