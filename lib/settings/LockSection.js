import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {useSelector} from 'react-redux';

import Hint from '../ui/Hint';
import {checkDeviceLock} from '../platform/device-lock';
import {onResume} from '../platform/resume';
import {lockNow, useLockState} from '../state/lock';
import Button from '../ui/Button';
import SwitchRow from '../ui/fields/SwitchRow';
import {setLockEnabled, unlockWithNewPasskey} from '../ui/lock/authenticate';
import Section from '../ui/Section';

const styles = {button: {alignSelf: 'flex-start'}};

function useDeviceLock() {
  const [status, setStatus] = useState('ready');
  useEffect(() => {
    const check = () =>
      checkDeviceLock().then(setStatus, () => setStatus('unknown'));
    check();
    // The user may have gone to set one up.
    return onResume(check);
  }, []);
  return status;
}

export default function LockSection() {
  const {t} = useTranslation('settings', {keyPrefix: 'lock'});
  const {lockEnabled, lockPasskey} = useSelector(({settings}) => settings);
  const state = useLockState();
  const status = useDeviceLock();
  return (
    <Section title={t('title')}>
      <SwitchRow
        label={t('switch')}
        value={lockEnabled}
        disabled={!lockEnabled && status !== 'ready'}
        onChange={setLockEnabled}
      />
      {status !== 'ready' && <Text variant="bodyMedium">{t(status)}</Text>}
      <Hint>{t('hint')}</Hint>
      {state === 'unlocked' && (
        <Button style={styles.button} onPress={lockNow}>
          {t('now')}
        </Button>
      )}
      {state === 'locked' && lockPasskey && (
        <Button style={styles.button} onPress={unlockWithNewPasskey}>
          {t('newPasskey')}
        </Button>
      )}
    </Section>
  );
}
