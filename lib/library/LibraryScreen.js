import {
  mdiAlertCircleOutline,
  mdiCheckboxMultipleMarkedOutline,
  mdiMenu,
  mdiPlus,
} from '@mdi/js';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {HAS_KEYBOARD} from '../platform/keys';
import {selectOpenFolderId} from '../state/library-view';
import {useReferenceList} from '../state/use-reference-list';
import EmptyState from '../ui/EmptyState';
import Fab, {FAB_CLEARANCE} from '../ui/Fab';
import SearchField from '../ui/fields/SearchField';
import TileGrid from '../ui/grid/TileGrid';
import IconButton from '../ui/IconButton';
import IndexNotice from '../ui/IndexNotice';
import AccessNotice from '../ui/links/AccessNotice';
import Screen from '../ui/Screen';
import {useWide} from '../ui/use-wide';
import ArrangeMenu from './ArrangeMenu';
import ColourChip from './ColourChip';
import EmptyLibrary from './EmptyLibrary';
import SelectionBar from './selection/SelectionBar';
import {useSelection} from './selection/use-selection';
import ScopePicker from './sidebar/ScopePicker';
import {ROW_HEIGHTS} from './tile-sizes';
import TrashNotice from './TrashNotice';
import {useReveal} from './use-reveal';
import {useTilePresses} from './use-tile-presses';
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
  const colour = useSelector(({colourFilter}) => colourFilter);
  const folderId = useSelector(selectOpenFolderId);
  const [text, setText] = useState('');
  const [drawerOpen, setDrawerOpen] = useState(false);

  const view = useMemo(
    () => ({scope, text, colour, sort}),
    [scope, text, colour, sort],
  );
  const list = useReferenceList(view, {paused: !focused});
  const reveal = useReveal(list, focused);

  const selection = useSelection(view, list.references, focused);
  const presses = useTilePresses(view, selection);

  const closeDrawer = useCallback(() => setDrawerOpen(false), []);
  const startImport = () => navigation.navigate('Import', {folderId});
  const hasTiles = list.references.length > 0;

  return (
    <Screen style={styles.screen}>
      <ScopePicker
        docked={docked}
        open={drawerOpen}
        // Its reads wait for the first page of tiles.
        paused={!focused || !(list.loaded || list.error)}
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
        <ViewTitle
          view={view}
          counting={focused && list.current}
          slow={list.slow}>
          {(hasTiles || colour) && <ColourChip view={view} />}
          {hasTiles && (
            <IconButton
              icon={mdiCheckboxMultipleMarkedOutline}
              label={t('selection.start')}
              active={Boolean(selection.selected)}
              onPress={selection.selected ? selection.stop : selection.start}
            />
          )}
        </ViewTitle>
        {scope.kind === 'trash' && hasTiles && <TrashNotice scope={scope} />}
        {text !== '' && <IndexNotice />}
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
              arrowKeys={HAS_KEYBOARD}
              clearance={FAB_CLEARANCE}
              resetKey={list.shownKey}
              selected={selection.selected}
              {...presses}
              onEndReached={list.loadMore}
              {...reveal}
            />
            {selection.selected ? (
              <SelectionBar scope={scope} selection={selection} />
            ) : (
              <Fab icon={mdiPlus} onPress={startImport}>
                {t('import')}
              </Fab>
            )}
          </>
        )}
      </View>
    </Screen>
  );
}
