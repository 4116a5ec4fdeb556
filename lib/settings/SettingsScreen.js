import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import Hint from '../ui/Hint';
import {changeSettings} from '../state/settings';
import Choice from '../ui/fields/Choice';
import {PAGE} from '../ui/page-style';
import Screen from '../ui/Screen';
import Section from '../ui/Section';
import LockSection from './LockSection';
import PrivacySection from './PrivacySection';
import RemindersSection from './RemindersSection';
import StorageSection from './StorageSection';

const THEMES = ['system', 'light', 'dark'];

export default function SettingsScreen() {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const theme = useSelector(({settings}) => settings.theme);
  return (
    <Screen>
      <ScrollView contentContainerStyle={PAGE}>
        <Text role="heading" aria-level={1} variant="titleLarge">
          {t('title')}
        </Text>
        <Section title={t('theme.title')}>
          <Choice
            label={t('theme.title')}
            options={THEMES.map((value) => ({
              value,
              label: t(`theme.${value}`),
            }))}
            value={theme}
            onChange={(value) => dispatch(changeSettings({theme: value}))}
          />
          <Hint>{t('theme.hint')}</Hint>
        </Section>
        <LockSection />
        <StorageSection />
        <PrivacySection />
        <RemindersSection />
      </ScrollView>
    </Screen>
  );
}
