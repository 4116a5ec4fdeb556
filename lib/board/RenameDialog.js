import {useTranslation} from 'react-i18next';

import {renameBoard} from '../db';
import PromptDialog from '../ui/overlays/PromptDialog';

export default function RenameDialog({board, onClose}) {
  const {t} = useTranslation('board');
  return (
    <PromptDialog
      title={t('rename.title')}
      action={t('rename.action')}
      initial={board.name}
      onSubmit={(name) => renameBoard(board.id, name)}
      onClose={onClose}
    />
  );
}
