import {LibraryError} from '../../db';
import {isStorageFull} from '../../platform/files';

/** The key and the values of the message for a failed 'export' or 'restore'. */
export function causeOf(error, job) {
  const {code, details, message} = error;
  if (
    code === 'storage-full' ||
    isStorageFull(error) ||
    /disk is full/.test(message)
  )
    return [`${job}.storage-full`];
  if (code === 'bad-archive')
    return job === 'export'
      ? ['export.bad-copy']
      : [`restore.${details.cause}`, details];
  if (error instanceof LibraryError) return [`${job}.${code}`];
  return ['other', {cause: details?.reason ?? message}];
}
