import {mdiAlertCircleOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

/** Takes the place of the whole app when it cannot go on. */
export default function Problem({title, hint, onRetry, children}) {
  const {t} = useTranslation('ui');
  return (
    <EmptyState icon={mdiAlertCircleOutline} title={title} hint={hint}>
      <Button primary onPress={onRetry}>
        {t('retry')}
      </Button>
      {children}
    </EmptyState>
  );
}
