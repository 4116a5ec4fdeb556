import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {saving} from '../ui/failures';
import {showToast} from '../ui/overlays/toasts';

/**
 * `settle(write, message)` runs a write that resolves to its undo. `settled` is
 * true from the press on, so a group need not wait for the next search to go.
 */
export function useSettle() {
  const {t} = useTranslation('ui');
  const [settled, setSettled] = useState(false);

  async function settle(write, message) {
    setSettled(true);
    if (!(await saving(write))) {
      setSettled(false);
      return;
    }
    const undo = await write;
    showToast(message, {
      label: t('undo'),
      async onPress() {
        if (await saving(undo())) setSettled(false);
      },
    });
  }

  return {settled, settle};
}
