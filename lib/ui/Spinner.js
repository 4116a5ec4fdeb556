import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'react-native-paper';

export default function Spinner(props) {
  const {t} = useTranslation('ui');
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.accent}
      {...props}
    />
  );
}
