import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {changeSettings} from '../state/settings';
import SwitchRow from '../ui/fields/SwitchRow';
import Section from '../ui/Section';

export default function PrivacySection() {
  const {t} = useTranslation('settings', {keyPrefix: 'privacy'});
  const dispatch = useDispatch();
  const settings = useSelector((state) => state.settings);
  return (
    <Section title={t('title')}>
      {['analytics', 'crashReports'].map((name) => (
        <SwitchRow
          key={name}
          label={t(name)}
          value={settings[name]}
          onChange={(value) => dispatch(changeSettings({[name]: value}))}
        />
      ))}
      <Text variant="bodyMedium">{t('hint')}</Text>
    </Section>
  );
}
