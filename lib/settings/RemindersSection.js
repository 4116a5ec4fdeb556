import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {
  openReminderSettings,
  REMINDS_ONLY_WHILE_OPEN,
} from '../platform/reminders';
import Hint from '../ui/Hint';
import Button from '../ui/Button';
import Section from '../ui/Section';
import {
  requestReminders,
  useReminderPermission,
} from '../ui/use-reminder-permission';

const styles = {button: {alignSelf: 'flex-start'}};

export default function RemindersSection() {
  const {t} = useTranslation('settings', {keyPrefix: 'reminders'});
  const allowed = useReminderPermission();
  const [refused, setRefused] = useState(false);
  const allow = async () => {
    if (await requestReminders()) return;
    setRefused(true);
    openReminderSettings?.();
  };
  return (
    <Section title={t('title')}>
      <Text variant="bodyMedium">{t(allowed ? 'on' : 'off')}</Text>
      {REMINDS_ONLY_WHILE_OPEN && <Hint>{t('whileOpen')}</Hint>}
      {!allowed && refused && (
        <Text role="alert" variant="bodyMedium">
          {t('refused')}
        </Text>
      )}
      {!allowed && (
        <Button primary style={styles.button} onPress={allow}>
          {t('allow')}
        </Button>
      )}
    </Section>
  );
}
