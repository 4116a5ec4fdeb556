import {isStorageFull} from '../platform/files';

/** Of a file's write or of the database's, whose text for SQLITE_FULL this is. */
export const isDiskFull = (error) =>
  isStorageFull(error) || /disk is full/.test(error.message);

/** Why a file is skipped: `{code, details}`. */
export function causeOf(error, otherwise) {
  if (error.name === 'MediaError') {
    return {code: error.code, details: error.details};
  }
  return {
    code: isDiskFull(error) ? 'storage-full' : otherwise,
    details: {reason: error.message},
  };
}

/** Whether the fault was the moment's, so that another try may succeed. */
export const mayPass = ({code, details}) =>
  ['storage-full', 'not-saved', 'timeout'].includes(code) ||
  Boolean(details?.crashed);
