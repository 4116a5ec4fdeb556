import {openLibrary, setLockState} from '../db';
import {purgeExpiredTrash, sweepStrayFiles} from '../intake';
import {prepareStorage} from '../platform/files';
import {currentSettings} from '../state/current-settings';
import {lockNow} from '../state/lock';

export async function startLibrary() {
  await prepareStorage();
  await openLibrary();
  if (currentSettings().lockEnabled) {
    lockNow();
    // Already, since the purge below must know what is behind the lock.
    await setLockState('locked');
  }
  // Not awaited: the first screen need not wait for it.
  // A purge that fails is tried again at the next start.
  sweepStrayFiles()
    .then(purgeExpiredTrash)
    .catch(() => {});
}
