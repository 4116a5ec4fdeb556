import {isStorageFull} from '../platform/files';

/** Why a file is skipped: `{code, details}`. */
export function causeOf(error, otherwise) {
  if (error.name === 'MediaError') {
    return {code: error.code, details: error.details};
  }
  // The second is SQLite's text for SQLITE_FULL.
  const full = isStorageFull(error) || /disk is full/.test(error.message);
  return {
    code: full ? 'storage-full' : otherwise,
    details: {reason: error.message},
  };
}

/** Whether the fault was the moment's, so that another try may succeed. */
export const mayPass = ({code, details}) =>
  ['storage-full', 'not-saved', 'timeout'].includes(code) ||
  Boolean(details?.crashed);
