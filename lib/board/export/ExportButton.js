import {mdiExportVariant} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import IconButton from '../../ui/IconButton';
import ExportSheet from './ExportSheet';

export default function ExportButton({board, stage}) {
  const {t} = useTranslation('board');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={mdiExportVariant}
        label={t('export.action')}
        disabled={!board}
        onPress={() => setOpen(true)}
      />
      {board && open && (
        <ExportSheet
          title={board.name}
          stage={stage}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
