import i18next from 'i18next';

import {listReferenceIds} from '../db';
import {showToast} from '../ui/overlays/toasts';

/** Resolves to every id in a view, or shows a toast and resolves to null. */
export const readIds = (view) =>
  listReferenceIds(view).catch(() => {
    showToast(i18next.t('library:readFailed'));
    return null;
  });
