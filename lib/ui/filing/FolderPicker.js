import {
  mdiFolderOffOutline,
  mdiFolderOutline,
  mdiFolderPlusOutline,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createFolder, listFolders} from '../../db';
import {useQuery} from '../../state/use-query';
import Button from '../Button';
import PromptDialog from '../overlays/PromptDialog';
import Sheet from '../overlays/Sheet';
import Row from '../Row';

const styles = {rows: {marginHorizontal: -8}, create: {marginRight: 'auto'}};

/** Picks a folder, a new one or none. `onPick` gets its id, or null. */
export default function FolderPicker({folderId, onPick, onClose}) {
  const {t} = useTranslation('ui');
  const {data: folders = []} = useQuery(listFolders, []);
  const [naming, setNaming] = useState(false);
  const pick = (id) => {
    onPick(id);
    onClose();
  };

  if (naming) {
    return (
      <PromptDialog
        title={t('folders.new')}
        action={t('create')}
        onSubmit={async (name) => pick(await createFolder(name))}
        onClose={() => setNaming(false)}
      />
    );
  }
  const actions = (
    <>
      <Button
        icon={mdiFolderPlusOutline}
        style={styles.create}
        onPress={() => setNaming(true)}>
        {t('folders.new')}
      </Button>
      <Button onPress={onClose}>{t('cancel')}</Button>
    </>
  );
  return (
    <Sheet title={t('folders.move')} actions={actions} onClose={onClose}>
      <View style={styles.rows}>
        <Row
          icon={mdiFolderOffOutline}
          label={t('folders.none')}
          selected={folderId === null}
          onPress={() => pick(null)}
        />
        {folders.map(({id, name, depth}) => (
          <Row
            key={id}
            icon={mdiFolderOutline}
            label={name}
            depth={depth}
            selected={id === folderId}
            onPress={() => pick(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
