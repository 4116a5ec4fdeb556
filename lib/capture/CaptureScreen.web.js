import {mdiWeb} from '@mdi/js';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isImporting, subscribeToImporting} from '../intake';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import {useLayer} from '../ui/overlays/layers';

const styles = {screen: {flex: 1}};

/** A page cannot embed other sites, so this says what to do in its place. */
export default function CaptureScreen({navigation}) {
  const {t} = useTranslation('capture');
  const close = () => navigation.isFocused() && navigation.goBack();
  useLayer(close);
  // A drop or a paste starts an import, whose sheet is in the Library.
  useEffect(() => subscribeToImporting(() => isImporting() && close()));
  return (
    <View role="main" style={styles.screen}>
      <EmptyState icon={mdiWeb} title={t('title')} hint={t('inBrowser')}>
        <Button onPress={close}>{t('ui:close')}</Button>
      </EmptyState>
    </View>
  );
}
