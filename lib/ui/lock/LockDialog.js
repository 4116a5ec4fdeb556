import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {countHiddenByLocking, setBoardLocked, setFolderLocked} from '../../db';
import {useLockState} from '../../state/lock';
import {useQuery} from '../../state/use-query';
import {saving} from '../failures';
import ConfirmDialog from '../overlays/ConfirmDialog';

const SET_LOCKED = {folder: setFolderLocked, board: setBoardLocked};

/**
 * Locks a 'folder' or a 'board', or removes its lock, after saying what follows.
 * `onLeave` is called before it goes to Settings.
 */
export default function LockDialog({
  kind,
  item: {id, name, locked},
  onLeave,
  onClose,
}) {
  const {t} = useTranslation('ui', {keyPrefix: 'lock'});
  const navigation = useNavigation();
  const off = useLockState() === 'off';
  const counts = kind === 'board' && !locked && !off;
  const {data: count, error} = useQuery(countHiddenByLocking, [id], {
    paused: !counts,
  });

  if (off && !locked) {
    return (
      <ConfirmDialog
        title={t('offTitle')}
        message={t('off')}
        action={t('openSettings')}
        danger={false}
        onConfirm={() => {
          onLeave?.();
          navigation.navigate('Settings');
        }}
        onClose={onClose}
      />
    );
  }
  if (counts && count === undefined && !error) return null;
  return (
    <ConfirmDialog
      title={t(locked ? 'removeTitle' : 'title', {name})}
      message={locked ? t('removing') : t(kind, {count})}
      action={t(locked ? 'remove' : 'add')}
      danger={false}
      onConfirm={() => saving(SET_LOCKED[kind](id, !locked))}
      onClose={onClose}
    />
  );
}
