import {openLibrary} from '../db';
import {purgeExpiredTrash, sweepStrayFiles} from '../intake';
import {prepareStorage} from '../platform/files';

export async function startLibrary() {
  await prepareStorage();
  await openLibrary();
  // Not awaited: the first screen need not wait for it.
  // A purge that fails is tried again at the next start.
  sweepStrayFiles()
    .then(purgeExpiredTrash)
    .catch(() => {});
}
