import {mdiRestore, mdiTrayArrowDown} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {editedSize} from '../picture';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';
import {useLayer} from '../ui/overlays/layers';
import Screen from '../ui/Screen';
import Spinner from '../ui/Spinner';
import Tools from './Tools';
import {useDraft} from './use-draft';
import Workspace from './Workspace';

const styles = {
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 4,
    paddingRight: 12,
  },
  titles: {flex: 1, alignItems: 'center'},
  row: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  side: {flexGrow: 0, width: 340},
  below: {flexGrow: 0, maxHeight: '55%'},
  tools: {paddingHorizontal: 16, paddingTop: 8, gap: 4},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
};

export default function Editor({reference, onClose}) {
  const {t} = useTranslation('editor');
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const beside = screen.width > screen.height;
  const draft = useDraft(reference, onClose);
  const {recipe, setRecipe, busy} = draft;
  const [asking, setAsking] = useState(false);
  const cancel = () => {
    if (busy === 'save') return;
    if (draft.changed) setAsking(true);
    else onClose();
  };
  useLayer(cancel, {keys: {'mod+s': draft.save}});

  return (
    <Screen style={{backgroundColor: colors.panel}}>
      <View style={styles.bar}>
        <Button onPress={cancel}>{t('ui:cancel')}</Button>
        <View style={styles.titles}>
          <Text variant="titleSmall" numberOfLines={1}>
            {reference.fileName}
          </Text>
          <Text variant="bodySmall" style={{color: colors.secondaryText}}>
            {t('size', editedSize(reference, recipe))}
          </Text>
        </View>
        {busy && <Spinner />}
        <Button primary disabled={Boolean(busy)} onPress={draft.save}>
          {t('save')}
        </Button>
      </View>
      <View style={beside ? styles.row : styles.column}>
        <Workspace reference={reference} recipe={recipe} onChange={setRecipe} />
        <ScrollView
          style={beside ? styles.side : styles.below}
          contentContainerStyle={[styles.tools, {paddingBottom: bottom + 8}]}>
          <Tools recipe={recipe} onChange={setRecipe} />
          <View style={styles.actions}>
            <Button
              icon={mdiRestore}
              disabled={!draft.edited}
              onPress={draft.reset}>
              {t('reset')}
            </Button>
            <Button
              icon={mdiTrayArrowDown}
              disabled={Boolean(busy)}
              onPress={draft.exportCopy}>
              {t('export')}
            </Button>
          </View>
        </ScrollView>
      </View>
      {asking && (
        <ConfirmDialog
          {...t('discard', {returnObjects: true})}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
