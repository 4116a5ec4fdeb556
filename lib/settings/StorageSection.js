import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Hint from '../ui/Hint';
import Section from '../ui/Section';
import ExportButton from './backup/ExportButton';
import RestoreButton from './backup/RestoreButton';
import CacheRow from './CacheRow';
import IndexingSection from './IndexingSection';

const styles = {
  // The buttons' own padding then lines their words up with the text.
  buttons: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -16},
};

export default function StorageSection() {
  const {t} = useTranslation('settings');
  return (
    <>
      <Section title={t('cache.title')}>
        <CacheRow />
      </Section>
      <IndexingSection />
      <Section title={t('data.title')}>
        <Hint>{t('data.hint')}</Hint>
        <View style={styles.buttons}>
          <ExportButton />
          <RestoreButton />
        </View>
      </Section>
    </>
  );
}
