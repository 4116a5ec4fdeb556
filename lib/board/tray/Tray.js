import {
  mdiCheckboxMultipleMarkedOutline,
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useReferenceList} from '../../state/use-reference-list';
import Button from '../../ui/Button';
import SearchField from '../../ui/fields/SearchField';
import {captionHeight} from '../../ui/grid/Tile';
import TileGrid from '../../ui/grid/TileGrid';
import IconButton from '../../ui/IconButton';
import {useWide} from '../../ui/use-wide';
import TileStrip, {STRIP_PICTURE_HEIGHT} from './TileStrip';
import TrayTile from './TrayTile';
import {TakeContext, usePicking} from './use-picking';

const GAP = 8;
const styles = {
  under: {borderTopWidth: 1},
  beside: {borderRightWidth: 1},
  open: {width: 280},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    paddingVertical: 6,
  },
  title: {paddingHorizontal: 8},
  hidden: {display: 'none'},
  fill: {flex: 1},
  search: {marginHorizontal: 12, marginBottom: 12},
  message: {padding: 12, textAlign: 'center'},
};

function References({text, picking}) {
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  const wide = useWide();
  const list = useReferenceList({text});
  if (list.error || (list.loaded && list.references.length === 0)) {
    const empty = list.shownView?.text ? 'tray.noMatch' : 'tray.empty';
    return (
      <Text
        variant="bodyMedium"
        style={[styles.message, {color: colors.secondaryText}]}>
        {list.error
          ? t('tray.readFailed', {cause: list.error.message})
          : t(empty)}
      </Text>
    );
  }
  const tiles = {
    references: list.references,
    resetKey: list.shownKey,
    selected: picking.picked,
    onPress: picking.press,
    onEndReached: list.loadMore,
  };
  return wide ? (
    <TileGrid {...tiles} rowHeight={96} TileComponent={TrayTile} />
  ) : (
    <TileStrip {...tiles} />
  );
}

/** The library's references, to search and to place. */
export default function Tray({hidden, onPlace}) {
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const wide = useWide();
  const [open, setOpen] = useState(true);
  const [text, setText] = useState('');
  const picking = usePicking(onPlace);
  const {picked} = picking;
  const [hide, show] = wide
    ? [mdiChevronLeft, mdiChevronRight]
    : [mdiChevronDown, mdiChevronUp];
  const stripHeight = STRIP_PICTURE_HEIGHT + captionHeight(fontScale) + GAP;
  const search = (style) => (
    <SearchField style={style} value={text} onChangeText={setText} />
  );

  return (
    <View
      role="region"
      aria-label={t('tray.title')}
      style={[
        wide ? [styles.beside, open && styles.open] : styles.under,
        {borderColor: colors.divider, paddingBottom: bottom},
        hidden && styles.hidden,
      ]}>
      <View style={styles.header}>
        {open && picked && (
          <View style={wide && styles.fill}>
            <Button
              primary
              disabled={picked.size === 0}
              onPress={picking.place}>
              {t('tray.place', {count: picked.size})}
            </Button>
          </View>
        )}
        {(open ? !picked : !wide) && (
          <Text
            role="heading"
            aria-level={2}
            variant="titleSmall"
            style={[styles.title, (wide || !open) && styles.fill]}>
            {t('tray.title')}
          </Text>
        )}
        {open && !wide && search(styles.fill)}
        {open && (
          <IconButton
            icon={mdiCheckboxMultipleMarkedOutline}
            label={t('tray.several')}
            active={Boolean(picked)}
            onPress={picked ? picking.stop : picking.start}
          />
        )}
        <IconButton
          icon={open ? hide : show}
          label={t(open ? 'tray.hide' : 'tray.show')}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && wide && search(styles.search)}
      {open && (
        <View style={wide ? styles.fill : {height: stripHeight}}>
          <TakeContext value={picking.take}>
            <References text={text} picking={picking} />
          </TakeContext>
        </View>
      )}
    </View>
  );
}
