import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ALL, LibraryError} from '../../db';
import {openBackup} from '../../intake';
import {dropUrls} from '../../picture';
import {checkDeviceLock} from '../../platform/device-lock';
import {pickFiles} from '../../platform/pickers';
import {currentSettings} from '../../state/current-settings';
import {changeLibraryView, filterByColour} from '../../state/library-view';
import {ReopenLibrary} from '../../state/reopen-library';
import Button from '../../ui/Button';
import {authenticate, authenticateForLock} from '../../ui/lock/authenticate';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import {showToast} from '../../ui/overlays/toasts';
import TaskSheet from './TaskSheet';
import {useTask} from './use-task';

const turnsLockOn = ({locked}) => locked && !currentSettings().lockEnabled;

// As in Settings, the user proves that they will get back in.
async function prepareLock() {
  if ((await checkDeviceLock()) !== 'ready') throw new LibraryError('no-lock');
  if (!(await authenticateForLock())) throw new LibraryError('not-verified');
}

/** With `damaged`, the library did not open, and all its files are kept. */
export default function RestoreButton({damaged = false}) {
  const {t} = useTranslation('settings', {keyPrefix: 'backup.restore'});
  const dispatch = useDispatch();
  const reopen = useContext(ReopenLibrary);
  const task = useTask();
  const opened = useRef(null);
  const backup = task.state?.backup;

  // On a phone, an opened zip is a copy.
  useEffect(
    () => () => {
      if (opened.current === backup) backup?.discard();
    },
    [backup],
  );

  async function choose({signal}) {
    const [source] = await pickFiles({multiple: false});
    if (!source) return null;
    opened.current = await openBackup(source, {signal});
    if (signal.aborted) await opened.current.discard();
    return {backup: opened.current};
  }

  async function restore(options) {
    opened.current = null;
    try {
      // Only now, since a browser opens its file chooser only straight after a tap.
      if (!(await authenticate())) return null;
      if (turnsLockOn(backup)) await prepareLock();
      await backup.restore({...options, keepPrevious: damaged});
    } finally {
      await backup.discard();
    }
    dispatch(changeLibraryView({scope: ALL}));
    dispatch(filterByColour(null));
    const reopening = reopen();
    // Pictures that the new library lacks are about to be removed.
    dropUrls(reopening);
    if (await reopening) showToast(t('done'));
    return null;
  }

  const question = () =>
    [
      t('holds', {count: backup.references, date: new Date(backup.exportedAt)}),
      t(damaged ? 'keeps' : 'replaces'),
      ...(turnsLockOn(backup) ? [t('locks')] : []),
    ].join(' ');

  return (
    <>
      <Button onPress={() => task.run('reading', choose)}>{t('title')}</Button>
      {backup ? (
        <ConfirmDialog
          title={t('question')}
          message={question()}
          action={t('confirm')}
          onConfirm={() => task.run('unpacking', restore)}
          onClose={task.close}
        />
      ) : (
        task.state && <TaskSheet job="restore" task={task} />
      )}
    </>
  );
}
