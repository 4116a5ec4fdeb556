import i18next from 'i18next';

import {LibraryError, MAX_NAME_LENGTH} from '../db';
import {causeOf, isDiskFull} from '../intake/causes';
import {showToast} from './overlays/toasts';

/** Says why a change was not saved. */
export function explainFailure(error) {
  if (error instanceof LibraryError) {
    return i18next.t(`ui:failure.${error.code}`, {limit: MAX_NAME_LENGTH});
  }
  const full = isDiskFull(error);
  return i18next.t(full ? 'ui:failure.storage-full' : 'ui:failure.not-saved');
}

const EXPORT_CAUSES = ['storage-full', 'unreadable', 'timeout', 'too-large'];

/** Says why a file was not exported, shared or copied. */
export function explainExportFailure(error) {
  if (error.name === 'NotAllowedError')
    return i18next.t('ui:failure.not-copied');
  const {code} = causeOf(error);
  return i18next.t(
    `ui:notExported.${EXPORT_CAUSES.includes(code) ? code : 'other'}`,
  );
}

/** Waits for a write. Resolves to true, or shows a toast and resolves to false. */
export const saving = (write) =>
  write.then(
    () => true,
    (error) => {
      showToast(explainFailure(error));
      return false;
    },
  );
