import {useTranslation} from 'react-i18next';

import {purgeReferences} from '../intake';
import {saving} from '../ui/failures';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';

export default function PurgeDialog({ids, onDone, onClose}) {
  const {t} = useTranslation('library');
  return (
    <ConfirmDialog
      title={t('trash.confirm', {count: ids.length})}
      message={t('trash.consequence')}
      action={t('selection.actions.purge')}
      onConfirm={async () => (await saving(purgeReferences(ids))) && onDone?.()}
      onClose={onClose}
    />
  );
}
