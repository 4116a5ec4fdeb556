import {mdiPlus, mdiViewDashboardOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {addReferencesToBoard, createBoard, listBoards} from '../../db';
import {aspectOf} from '../../picture';
import {useQuery} from '../../state/use-query';
import {saving} from '../failures';
import PromptDialog from '../overlays/PromptDialog';
import {showToast} from '../overlays/toasts';
import Row from '../Row';

const styles = {rows: {marginHorizontal: -8}, hint: {padding: 12}};

/** A list of the boards that puts the references in `ids` on the one chosen. */
export default function BoardPicker({ids, onAdded}) {
  const {t} = useTranslation('ui');
  const {colors} = useTheme();
  const {data: boards} = useQuery(listBoards, [], {topics: ['boards']});
  const [naming, setNaming] = useState(false);

  const addTo = async (id, name) => {
    if (!(await saving(addReferencesToBoard(id, ids, aspectOf)))) return;
    showToast(t('boards.added', {name}));
    onAdded?.();
  };
  return (
    <View style={styles.rows}>
      <Row
        icon={mdiPlus}
        label={t('boards.new')}
        onPress={() => setNaming(true)}
      />
      {boards?.map(({id, name, itemCount}) => (
        <Row
          key={id}
          icon={mdiViewDashboardOutline}
          label={name}
          aside={t('boards.items', {count: itemCount})}
          onPress={() => addTo(id, name)}
        />
      ))}
      {boards?.length === 0 && (
        <Text
          variant="bodyMedium"
          style={[styles.hint, {color: colors.secondaryText}]}>
          {t('boards.none')}
        </Text>
      )}
      {naming && (
        <PromptDialog
          title={t('boards.new')}
          action={t('create')}
          initial={t('boards.untitled')}
          onSubmit={async (name) => addTo(await createBoard(name), name.trim())}
          onClose={() => setNaming(false)}
        />
      )}
    </View>
  );
}
