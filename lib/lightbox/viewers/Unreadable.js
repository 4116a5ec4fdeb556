import {mdiImageOffOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';

/** Takes a viewer's place when its file cannot be shown. */
export default function Unreadable({hint, onRetry}) {
  const {t} = useTranslation('lightbox');
  return (
    <EmptyState
      icon={mdiImageOffOutline}
      title={t('unreadable.title')}
      hint={hint ?? t('unreadable.hint')}>
      {onRetry && <Button onPress={onRetry}>{t('ui:retry')}</Button>}
    </EmptyState>
  );
}
