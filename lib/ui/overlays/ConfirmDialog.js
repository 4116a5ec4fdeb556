import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import Button from '../Button';
import Sheet from './Sheet';

/** Asks first, as a `danger` unless told otherwise. `action` names the button. */
export default function ConfirmDialog({
  title,
  message,
  action,
  danger = true,
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation('ui');
  const confirm = () => {
    onClose();
    onConfirm();
  };
  const actions = (
    <>
      <Button onPress={onClose}>{t('cancel')}</Button>
      <Button danger={danger} primary={!danger} onPress={confirm}>
        {action}
      </Button>
    </>
  );
  return (
    <Sheet dialog title={title} actions={actions} onClose={onClose}>
      <Text variant="bodyMedium">{message}</Text>
    </Sheet>
  );
}
