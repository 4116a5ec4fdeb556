import {
  mdiDotsVertical,
  mdiLockOpenVariantOutline,
  mdiLockOutline,
  mdiPencilOutline,
  mdiTrashCanOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Thumbnail from '../../ui/grid/Thumbnail';
import Icon from '../../ui/Icon';
import Menu from '../../ui/overlays/Menu';
import Row from '../../ui/Row';
import {RADIUS, SHADOW, TARGET} from '../../ui/theme';
import Touchable from '../../ui/Touchable';

const GAP = 6;
const COVER_ASPECT = 4 / 3;
const styles = {
  card: {borderRadius: RADIUS, ...SHADOW},
  cover: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: GAP,
  },
  caption: {padding: 10, paddingTop: 4, paddingRight: TARGET},
  menu: {position: 'absolute', right: 0, bottom: 4},
};

function Cover({references, width}) {
  const {colors} = useTheme();
  const height = width / COVER_ASPECT;
  const share = (length, parts) =>
    Math.floor((length - GAP * (parts + 1)) / parts);
  return (
    <View style={[styles.cover, {width, height}]}>
      {references.length === 0 && (
        <Icon name={mdiViewDashboardOutline} size={40} color={colors.outline} />
      )}
      {references.map((reference) => (
        <Thumbnail
          key={reference.id}
          reference={reference}
          width={share(width, references.length > 1 ? 2 : 1)}
          height={share(height, references.length > 2 ? 2 : 1)}
        />
      ))}
    </View>
  );
}

export default function BoardCard({
  board,
  width,
  onOpen,
  onRename,
  onLock,
  onDelete,
}) {
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  const {name} = board;
  const counted = t('items', {count: board.itemCount});
  const items = board.locked ? t('lockedItems', {items: counted}) : counted;
  const choosing = (close, action) => () => {
    close();
    action(board);
  };
  return (
    <View style={[styles.card, {width, backgroundColor: colors.panel}]}>
      <Touchable
        aria-label={t('card', {name, items})}
        onPress={() => onOpen(board.id)}>
        <Cover references={board.cover} width={width} />
        <View style={styles.caption}>
          <Text variant="titleSmall" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="bodySmall" style={{color: colors.secondaryText}}>
            {items}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <Menu icon={mdiDotsVertical} label={t('options', {name})}>
          {(close) => (
            <>
              <Row
                icon={mdiPencilOutline}
                label={t('rename.action')}
                onPress={choosing(close, onRename)}
              />
              <Row
                icon={board.locked ? mdiLockOpenVariantOutline : mdiLockOutline}
                label={t(board.locked ? 'ui:lock.remove' : 'ui:lock.add')}
                onPress={choosing(close, onLock)}
              />
              <Row
                danger
                icon={mdiTrashCanOutline}
                label={t('delete.action')}
                onPress={choosing(close, onDelete)}
              />
            </>
          )}
        </Menu>
      </View>
    </View>
  );
}
