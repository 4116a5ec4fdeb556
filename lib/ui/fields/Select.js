import {mdiCheck, mdiChevronDown} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import Button from '../Button';
import Chip from '../Chip';
import Icon from '../Icon';
import Sheet from '../overlays/Sheet';
import Row from '../Row';

const styles = {rows: {marginHorizontal: -8}};

/** Picks one of any number of `options`, each `{value, label, depth}`, in a dialog. */
export default function Select({label, options, value, onChange}) {
  const {t} = useTranslation('ui');
  const {colors} = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const close = () => setOpen(false);
  return (
    <>
      <Chip
        trailingIcon={mdiChevronDown}
        aria-label={chosen ? t('chosen', {label, value: chosen.label}) : label}
        onPress={() => setOpen(true)}>
        {chosen?.label ?? label}
      </Chip>
      {open && (
        <Sheet
          dialog
          title={label}
          actions={<Button onPress={close}>{t('cancel')}</Button>}
          onClose={close}>
          <View style={styles.rows}>
            {options.map((option) => (
              <Row
                key={String(option.value)}
                label={option.label}
                depth={option.depth}
                selected={option === chosen}
                trailing={
                  option === chosen && (
                    <Icon name={mdiCheck} size={20} color={colors.accent} />
                  )
                }
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
