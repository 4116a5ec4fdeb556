import {
  mdiContentDuplicate,
  mdiDotsVertical,
  mdiEyeOffOutline,
  mdiFolderCogOutline,
  mdiFolderLockOutline,
  mdiFolderMoveOutline,
  mdiFolderOutline,
  mdiFolderPlusOutline,
  mdiHeartOutline,
  mdiImageMultipleOutline,
  mdiLockOpenVariantOutline,
  mdiLockOutline,
  mdiPencilOutline,
  mdiTagOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import Menu from '../../ui/overlays/Menu';
import Row from '../../ui/Row';

const KINDS = {
  all: {icon: mdiImageMultipleOutline},
  favourites: {icon: mdiHeartOutline},
  hidden: {icon: mdiEyeOffOutline},
  duplicates: {icon: mdiContentDuplicate},
  trash: {icon: mdiTrashCanOutline},
  folder: {
    icon: mdiFolderOutline,
    edits: ['subfolder', 'rename', 'move', 'lock', 'delete'],
  },
  lockedFolder: {
    icon: mdiFolderLockOutline,
    edits: ['subfolder', 'rename', 'move', 'removeLock', 'delete'],
  },
  smart: {icon: mdiFolderCogOutline, edits: ['rules', 'delete']},
  tag: {icon: mdiTagOutline, edits: ['rename', 'delete']},
};
const EDIT_ICONS = {
  subfolder: mdiFolderPlusOutline,
  rename: mdiPencilOutline,
  rules: mdiPencilOutline,
  move: mdiFolderMoveOutline,
  lock: mdiLockOutline,
  removeLock: mdiLockOpenVariantOutline,
  delete: mdiTrashCanOutline,
};

const styles = {line: {flexDirection: 'row'}, row: {flex: 1}};

function ScopeRow({selected, onChoose, onEdit, ...item}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const {kind, id, name, depth, count} = item;
  const {icon, edits} = KINDS[item.locked ? 'lockedFolder' : kind];
  return (
    <View style={styles.line}>
      <Row
        icon={icon}
        label={name}
        depth={depth}
        aside={count}
        selected={selected}
        style={styles.row}
        onPress={() => onChoose({kind, id})}
      />
      {edits && (
        <Menu
          icon={mdiDotsVertical}
          color={colors.secondaryText}
          label={t('options', {name})}>
          {(close) =>
            edits.map((edit) => (
              <Row
                key={edit}
                icon={EDIT_ICONS[edit]}
                label={t(`edits.${edit}`)}
                danger={edit === 'delete'}
                onPress={() => {
                  close();
                  onEdit({edit, item});
                }}
              />
            ))
          }
        </Menu>
      )}
    </View>
  );
}

// Its props are plain values, so that a fresh read redraws only what changed.
export default memo(ScopeRow);
