import {openLibrary} from '../db';
import {prepareStorage} from '../platform/files';

export async function startLibrary() {
  await prepareStorage();
  await openLibrary();
}
