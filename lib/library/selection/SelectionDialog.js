import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {addTag, updateReferences} from '../../db';
import Button from '../../ui/Button';
import {saving} from '../../ui/failures';
import BoardPicker from '../../ui/filing/BoardPicker';
import FolderPicker from '../../ui/filing/FolderPicker';
import TagField from '../../ui/filing/TagField';
import Sheet from '../../ui/overlays/Sheet';
import {showToast} from '../../ui/overlays/toasts';
import PurgeDialog from '../PurgeDialog';

function TagDialog({ids, onDone, onClose}) {
  const {t} = useTranslation('library');
  const draft = useRef('');
  const finish = async () => {
    if (!draft.current || (await saving(addTag(ids, draft.current)))) onDone();
  };
  return (
    <Sheet
      title={t('selection.tagTitle', {count: ids.length})}
      actions={
        <Button primary onPress={finish}>
          {t('ui:done')}
        </Button>
      }
      onClose={onClose}>
      <TagField
        ids={ids}
        onDraft={(name) => {
          draft.current = name;
        }}
      />
    </Sheet>
  );
}

function MoveDialog({ids, onDone, onClose}) {
  const {t} = useTranslation('library');
  const move = async (folderId) => {
    if (!(await saving(updateReferences(ids, {folderId})))) return;
    showToast(t('selection.done.move', {count: ids.length}));
    onDone();
  };
  return <FolderPicker onPick={move} onClose={onClose} />;
}

function BoardDialog({ids, onDone, onClose}) {
  const {t} = useTranslation('library');
  return (
    <Sheet
      title={t('selection.actions.board')}
      actions={<Button onPress={onClose}>{t('ui:cancel')}</Button>}
      onClose={onClose}>
      <BoardPicker ids={ids} onAdded={onDone} />
    </Sheet>
  );
}

const DIALOGS = {
  tag: TagDialog,
  move: MoveDialog,
  board: BoardDialog,
  purge: PurgeDialog,
};

export default function SelectionDialog({name, ...props}) {
  const Dialog = DIALOGS[name];
  return <Dialog {...props} />;
}
