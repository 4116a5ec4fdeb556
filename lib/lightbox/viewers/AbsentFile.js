import {mdiLinkVariantOff, mdiLockOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import AllowAccessButton from '../../ui/links/AllowAccessButton';
import RelinkSheet from '../../ui/links/RelinkSheet';
import {useMatches} from '../../ui/links/use-link-status';
import {NoPicture} from '../slots';

/** Takes a viewer's place while a linked file is missing, or `awaitsAccess`. */
export default function AbsentFile({reference, active, awaitsAccess}) {
  const {t} = useTranslation('ui', {keyPrefix: 'links'});
  const [relinking, setRelinking] = useState(false);
  const {length: count} = useMatches(reference);
  if (awaitsAccess) {
    return (
      <EmptyState
        icon={mdiLockOutline}
        title={t('awaitingTitle')}
        hint={t('awaiting')}>
        {active && <NoPicture />}
        {active && <AllowAccessButton primary />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={mdiLinkVariantOff}
      title={t('missingTitle')}
      hint={t(count > 0 ? 'matchesHint' : 'missingHint', {count})}>
      {active && <NoPicture />}
      {active && (
        <Button primary onPress={() => setRelinking(true)}>
          {t('relink')}
        </Button>
      )}
      {active && relinking && (
        <RelinkSheet
          reference={reference}
          onClose={() => setRelinking(false)}
        />
      )}
    </EmptyState>
  );
}
