import {mdiLockOpenVariantOutline, mdiLockOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import {lockNow, useLockState} from '../../state/lock';
import Row from '../Row';
import {unlock} from './authenticate';

/**
 * The way to the locked things of a `kind`, 'folder' or 'board', and back. It
 * shows whether or not there are any, so that it gives nothing away.
 */
export default function LockRow({kind, style}) {
  const {t} = useTranslation('ui', {keyPrefix: 'lock'});
  const state = useLockState();
  if (state === 'off') return null;
  const open = state === 'unlocked';
  return (
    <Row
      icon={open ? mdiLockOpenVariantOutline : mdiLockOutline}
      label={t(open ? 'now' : `show.${kind}`)}
      style={style}
      onPress={open ? lockNow : unlock}
    />
  );
}
