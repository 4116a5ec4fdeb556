import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Button from '../../ui/Button';
import {saving} from '../../ui/failures';
import Icon from '../../ui/Icon';
import {showToast} from '../../ui/overlays/toasts';
import {TARGET} from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import {actionsIn} from './selection-actions';
import SelectionDialog from './SelectionDialog';

const styles = {
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderTopWidth: 1,
    paddingBottom: 4,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
  },
  count: {flex: 1},
  actions: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap'},
  action: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    padding: 6,
    gap: 2,
  },
};

/** What can be done with the selected references. Each is one transaction. */
export default function SelectionBar({
  scope,
  selection: {selected, selectAll, stop},
}) {
  const {t} = useTranslation('library', {keyPrefix: 'selection'});
  const {t: shared} = useTranslation('ui');
  const {colors} = useTheme();
  const [dialog, setDialog] = useState(null);
  const disabled = selected.size === 0;
  const ink = disabled ? colors.disabledText : colors.text;

  const run = async ({name, change, undo}) => {
    const ids = [...selected];
    if (!change) {
      setDialog({name, ids});
      return;
    }
    const write = change(ids);
    if (!(await saving(write))) return;
    const changed = await write;
    stop();
    showToast(
      t(`done.${name}`, {count: ids.length}),
      undo && {label: shared('undo'), onPress: () => saving(undo(changed))},
    );
  };
  return (
    <View
      role="toolbar"
      aria-label={t('title')}
      style={[
        styles.bar,
        {backgroundColor: colors.panel, borderColor: colors.divider},
      ]}>
      <View style={styles.summary}>
        <Text aria-live="polite" variant="titleSmall" style={styles.count}>
          {t('count', {count: selected.size})}
        </Text>
        <Button onPress={selectAll}>{t('all')}</Button>
        <Button onPress={stop}>{shared('cancel')}</Button>
      </View>
      <View style={styles.actions}>
        {actionsIn(scope).map((action) => (
          <Touchable
            key={action.name}
            disabled={disabled}
            style={styles.action}
            onPress={() => run(action)}>
            <Icon name={action.icon} color={ink} />
            <Text variant="labelSmall" style={{color: ink}}>
              {t(`actions.${action.name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {dialog && (
        <SelectionDialog
          {...dialog}
          onDone={stop}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}
