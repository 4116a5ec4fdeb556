import {mdiArrowLeft} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import IconButton from '../ui/IconButton';
import {TARGET} from '../ui/theme';
import Touchable from '../ui/Touchable';
import CommandButton from './CommandButton';
import ExportButton from './export/ExportButton';
import RenameDialog from './RenameDialog';

const styles = {
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderBottomWidth: 1,
  },
  title: {flex: 1, flexDirection: 'row'},
  name: {
    flexShrink: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
};

export default function BoardBar({board, stage, onBack}) {
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  const [renaming, setRenaming] = useState(false);
  return (
    <View style={[styles.bar, {borderColor: colors.divider}]}>
      <IconButton icon={mdiArrowLeft} label={t('back')} onPress={onBack} />
      <View role="heading" aria-level={1} style={styles.title}>
        {board && (
          <Touchable
            accessibilityHint={t('rename.title')}
            style={styles.name}
            onPress={() => setRenaming(true)}>
            <Text variant="titleMedium" numberOfLines={1}>
              {board.name}
            </Text>
          </Touchable>
        )}
      </View>
      <CommandButton name="undo" stage={stage} />
      <CommandButton name="redo" stage={stage} />
      <ExportButton board={board} stage={stage} />
      {board && renaming && (
        <RenameDialog board={board} onClose={() => setRenaming(false)} />
      )}
    </View>
  );
}
