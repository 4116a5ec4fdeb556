import {mdiCubeOffOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button from '../../../ui/Button';
import EmptyState from '../../../ui/EmptyState';
import {NoPicture} from '../../slots';
import Unreadable from '../Unreadable';

export default function ModelFailure({error: {code, details}, onRetry}) {
  const {t} = useTranslation('lightbox');
  if (code !== 'no-webgl') {
    const hint = details?.crashed ? t('model3d.stopped') : undefined;
    return <Unreadable hint={hint} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={mdiCubeOffOutline}
      title={t('model3d.noWebgl.title')}
      hint={t('model3d.noWebgl.hint')}>
      <NoPicture />
      <Button onPress={onRetry}>{t('ui:retry')}</Button>
    </EmptyState>
  );
}
