import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import Hint from '../ui/Hint';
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
      <Hint>{t('hint')}</Hint>
    </Section>
  );
}
