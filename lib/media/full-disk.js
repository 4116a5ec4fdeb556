import {isStorageFull} from '../platform/files';
import {MediaError} from './media-error';

/** For the `catch` of a write: tells a full disk from an unreadable file. */
export function reportFullDisk(error) {
  throw isStorageFull(error) ? new MediaError('storage-full') : error;
}
