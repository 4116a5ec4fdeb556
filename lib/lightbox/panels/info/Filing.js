import {
  mdiChevronDown,
  mdiFolderOutline,
  mdiHeart,
  mdiHeartOutline,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getScopeName, updateReferences} from '../../../db';
import {useQuery} from '../../../state/use-query';
import Chip from '../../../ui/Chip';
import {saving} from '../../../ui/failures';
import FolderPicker from '../../../ui/filing/FolderPicker';
import {useLightbox} from '../../context';

const styles = {chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6}};

/** Where the reference is kept: its folder, and Favourites. */
export default function Filing({reference: {id, folderId, favourite}}) {
  const {t} = useTranslation('lightbox');
  const {run} = useLightbox();
  const [picking, setPicking] = useState(false);
  const {data} = useQuery(getScopeName, [{kind: 'folder', id: folderId}]);
  const name = data ?? t('ui:folders.none');
  return (
    <View style={styles.chips}>
      <Chip
        icon={mdiFolderOutline}
        trailingIcon={mdiChevronDown}
        aria-label={t('info.changeFolder', {name})}
        onPress={() => setPicking(true)}>
        {name}
      </Chip>
      <Chip
        role="checkbox"
        aria-checked={favourite}
        icon={favourite ? mdiHeart : mdiHeartOutline}
        selected={favourite}
        onPress={() => run('favourite')}>
        {t('info.favourite')}
      </Chip>
      {picking && (
        <FolderPicker
          folderId={folderId}
          onPick={(picked) =>
            saving(updateReferences([id], {folderId: picked}))
          }
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
