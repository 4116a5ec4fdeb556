import {
  mdiEyeOffOutline,
  mdiEyeOutline,
  mdiKeyboardOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {updateReferences} from '../../../db';
import {HAS_KEYBOARD} from '../../../platform/keys';
import Row from '../../../ui/Row';
import {useLightbox} from '../../context';
import SendRows from './SendRows';

const styles = {rows: {marginHorizontal: -8}};

export default function MorePanel({reference}) {
  const {t} = useTranslation('lightbox');
  const {closePanel, openPanel, putAway, remove} = useLightbox();
  const {hidden, trashedAt} = reference;

  // The panel closes first, so that a double tap does not take the next picture too.
  const toggleHidden = () => {
    closePanel();
    putAway({
      change: (ids) => updateReferences(ids, {hidden: !hidden}),
      undo: (ids) => updateReferences(ids, {hidden}),
      message: t(hidden ? 'more.unhidden' : 'more.hidden'),
    });
  };
  const trash = () => {
    closePanel();
    remove();
  };

  return (
    <View style={styles.rows}>
      {!reference.missing && <SendRows reference={reference} />}
      {!trashedAt && (
        <>
          <Row
            icon={hidden ? mdiEyeOutline : mdiEyeOffOutline}
            label={t(hidden ? 'more.unhide' : 'more.hide')}
            detail={hidden ? undefined : t('more.hideDetail')}
            onPress={toggleHidden}
          />
          <Row
            danger
            icon={mdiTrashCanOutline}
            label={t('more.delete')}
            detail={t('more.deleteDetail')}
            onPress={trash}
          />
        </>
      )}
      {HAS_KEYBOARD && (
        <Row
          icon={mdiKeyboardOutline}
          label={t('shortcuts.title')}
          onPress={() => openPanel('shortcuts')}
        />
      )}
    </View>
  );
}
