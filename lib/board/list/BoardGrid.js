import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {deleteBoard} from '../../db';
import {FAB_CLEARANCE} from '../../ui/Fab';
import {saving} from '../../ui/failures';
import LockDialog from '../../ui/lock/LockDialog';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import RenameDialog from '../RenameDialog';
import BoardCard from './BoardCard';

const GAP = 16;
const CARD_WIDTH = 240;
const styles = {
  content: {paddingTop: 4, paddingBottom: FAB_CLEARANCE, gap: GAP},
  row: {gap: GAP, paddingHorizontal: GAP},
};

export default function BoardGrid({boards, onOpen}) {
  const {t} = useTranslation('board');
  const [width, setWidth] = useState(0);
  const [renaming, setRenaming] = useState(null);
  const [locking, setLocking] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const columns = Math.max(2, Math.floor(width / CARD_WIDTH));
  return (
    <>
      <FlatList
        key={columns}
        data={width ? boards : []}
        numColumns={columns}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
        // The content's width, since a browser's scroll bar takes some of the list's.
        onContentSizeChange={(measured) => measured && setWidth(measured)}
        renderItem={({item}) => (
          <BoardCard
            board={item}
            width={Math.floor((width - GAP) / columns) - GAP}
            onOpen={onOpen}
            onRename={setRenaming}
            onLock={setLocking}
            onDelete={setDeleting}
          />
        )}
      />
      {renaming && (
        <RenameDialog board={renaming} onClose={() => setRenaming(null)} />
      )}
      {locking && (
        <LockDialog
          kind="board"
          item={locking}
          onClose={() => setLocking(null)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title={t('delete.title', {name: deleting.name})}
          message={t(deleting.locked ? 'delete.unlocks' : 'delete.message')}
          action={t('delete.action')}
          onConfirm={() => saving(deleteBoard(deleting.id))}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}
