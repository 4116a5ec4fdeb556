import {openLibrary, setLockState} from '../db';
import {purgeExpiredTrash, settleRestore, sweepStrayFiles} from '../intake';
import {prepareStorage} from '../platform/files';
import {currentSettings, saveSettings} from '../state/current-settings';
import {lockNow} from '../state/lock';

// Asked at every start, since a kill may have lost the saved setting.
function lockIfRestoredLocked({number, locked}) {
  if (locked && currentSettings().lockedGeneration !== number)
    saveSettings({lockEnabled: true, lockedGeneration: number});
}

export async function startLibrary() {
  await prepareStorage();
  await openLibrary();
  lockIfRestoredLocked(await settleRestore());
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
