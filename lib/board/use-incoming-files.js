import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {addReferencesToBoard, getReferences} from '../db';
import {aspectOf} from '../picture';
import {claimIncomingFiles} from '../state/incoming-claim';
import {saving} from '../ui/failures';
import {showToast} from '../ui/overlays/toasts';

/** Hands what is dropped or pasted to `place(references, pointInWindow)`, once imported. */
export function useIncomingFiles(stage, place) {
  const {t} = useTranslation('board');
  useFocusEffect(
    useCallback(() => {
      const boardId = stage.board().id;
      async function receive(imported, point) {
        const {added, skipped} = await imported;
        if (skipped.length > 0)
          showToast(
            t('skipped', {count: skipped.length, name: skipped[0].name}),
          );
        const references = await getReferences(added);
        if (references.length === 0) return;
        // The board may have been closed during a long import.
        if (stage.board().id === boardId) place(references, point);
        else await addReferencesToBoard(boardId, added, aspectOf);
      }
      return claimIncomingFiles((...args) => saving(receive(...args)));
    }, [stage, place, t]),
  );
}
