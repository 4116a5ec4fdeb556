import {openLibrary} from '../db';
import {sweepStrayFiles} from '../intake';
import {prepareStorage} from '../platform/files';

export async function startLibrary() {
  await prepareStorage();
  await openLibrary();
  // Not awaited: the first screen need not wait for it.
  sweepStrayFiles();
}
