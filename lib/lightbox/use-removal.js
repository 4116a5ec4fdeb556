import {useTranslation} from 'react-i18next';

import {restoreReferences, trashReferences} from '../db';
import {saving} from '../ui/failures';
import {showToast} from '../ui/overlays/toasts';

/** The writes that take a reference out of the view. Each moves on, with Undo. */
export function useRemoval({reference, drop, show, relist}) {
  const {t} = useTranslation('lightbox');

  const putAway = async ({change, undo, message}) => {
    const ids = [reference.id];
    if (!(await saving(change(ids)))) return;
    drop(reference.id);
    showToast(message, {
      label: t('ui:undo'),
      async onPress() {
        if (!(await saving(undo(ids)))) return;
        await relist();
        show(reference);
      },
    });
  };

  const remove = () =>
    putAway(
      reference.trashedAt
        ? {
            change: restoreReferences,
            undo: trashReferences,
            message: t('restored'),
          }
        : {
            change: trashReferences,
            undo: restoreReferences,
            message: t('trashed'),
          },
    );

  return {putAway, remove};
}
