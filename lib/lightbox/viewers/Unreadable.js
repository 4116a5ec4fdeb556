import {mdiImageOffOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import {NoPicture} from '../slots';

/** Takes a viewer's place when its file cannot be shown. */
export default function Unreadable({hint, onRetry, active = true}) {
  const {t} = useTranslation('lightbox');
  return (
    <EmptyState
      icon={mdiImageOffOutline}
      title={t('unreadable.title')}
      hint={hint ?? t('unreadable.hint')}>
      {active && <NoPicture />}
      {active && onRetry && <Button onPress={onRetry}>{t('ui:retry')}</Button>}
    </EmptyState>
  );
}
