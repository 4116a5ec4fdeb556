import {LibraryError} from '../../db';
import {isDiskFull} from '../../intake/causes';

/** The key and the values of the message for a failed 'export' or 'restore'. */
export function causeOf(error, job) {
  const {code, details, message} = error;
  if (code === 'storage-full' || isDiskFull(error))
    return [`${job}.storage-full`];
  if (code === 'bad-archive')
    return job === 'export'
      ? ['export.bad-copy']
      : [`restore.${details.cause}`, details];
  if (error instanceof LibraryError) return [`${job}.${code}`];
  return ['other', {cause: details?.reason ?? message}];
}
