import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Heading from '../../../ui/Heading';
import TagField from '../../../ui/TagField';

const styles = {section: {gap: 8}};

export default function InfoPanel({reference}) {
  const {t} = useTranslation('lightbox');
  return (
    <View style={styles.section}>
      <Heading>{t('info.tags')}</Heading>
      <TagField key={reference.id} ids={[reference.id]} />
    </View>
  );
}
