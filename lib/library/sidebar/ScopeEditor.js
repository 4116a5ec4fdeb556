import {useTranslation} from 'react-i18next';

import * as db from '../../db';
import {saving} from '../../ui/failures';
import FolderPicker from '../../ui/filing/FolderPicker';
import LockDialog from '../../ui/lock/LockDialog';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import PromptDialog from '../../ui/overlays/PromptDialog';
import SmartFolderEditor from '../smart/SmartFolderEditor';

const WRITES = {
  folder: {
    create: db.createFolder,
    rename: db.renameFolder,
    remove: db.deleteFolder,
  },
  tag: {create: db.createTag, rename: db.renameTag, remove: db.deleteTag},
  smart: {remove: db.deleteSmartFolder},
};

/** The dialog for one `edit` of a folder, smart folder or tag. */
export default function ScopeEditor({
  edit,
  item,
  onMade,
  onDeleted,
  onLeave,
  onClose,
}) {
  const {t} = useTranslation('library');
  const {kind, id, name} = item;
  const {create, rename, remove} = WRITES[kind];
  switch (edit) {
    case 'rules':
      return (
        <SmartFolderEditor
          saved={item}
          onSaved={(savedId) => onMade({kind, id: savedId})}
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <FolderPicker
          folderId={item.parentId}
          onPick={(parentId) => saving(db.moveFolder(id, parentId))}
          onClose={onClose}
        />
      );
    case 'lock':
    case 'removeLock':
      return (
        <LockDialog
          kind={kind}
          item={item}
          onClose={onClose}
          onLeave={onLeave}
        />
      );
    case 'rename':
      return (
        <PromptDialog
          title={t('renameTitle', {name})}
          action={t('edits.rename')}
          initial={name}
          onSubmit={(typed) => rename(id, typed)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('deleteTitle', {name})}
          message={t(
            item.locked ? 'folder.deletingLocked' : `${kind}.deleting`,
          )}
          action={t('edits.delete')}
          onConfirm={async () => (await saving(remove(id))) && onDeleted(id)}
          onClose={onClose}
        />
      );
    default:
      return (
        <PromptDialog
          title={id ? t('folder.newIn', {name}) : t(`${kind}.new`)}
          action={t('ui:create')}
          onSubmit={async (typed) =>
            onMade({kind, id: await create(typed, id)})
          }
          onClose={onClose}
        />
      );
  }
}
