import {mdiClose, mdiMagnify} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import IconButton from '../IconButton';
import TextField from './TextField';

export default function SearchField({value, onChangeText, ...props}) {
  const {t} = useTranslation('ui');
  const clear = (
    <IconButton
      icon={mdiClose}
      label={t('clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={t('search')}
      icon={mdiMagnify}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value !== '' && clear}
      {...props}
    />
  );
}
