import {mdiArrowLeft, mdiClose, mdiImagePlusOutline, mdiWeb} from '@mdi/js';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';

import Chip from '../ui/Chip';
import EmptyState from '../ui/EmptyState';
import TextField from '../ui/fields/TextField';
import IconButton from '../ui/IconButton';
import {useLayer} from '../ui/overlays/layers';
import {showToast} from '../ui/overlays/toasts';
import {addressOf} from './addresses';
import CounterTray from './CounterTray';
import {useCollection} from './use-collection';
import WebPage from './WebPage';

const styles = {
  screen: {flex: 1},
  bar: {flexDirection: 'row', gap: 4, padding: 8, paddingLeft: 4},
  address: {flex: 1},
};

/** The route `Capture`. What is collected lands in the `folderId` param. */
export default function CaptureScreen({navigation, route}) {
  const {t} = useTranslation('capture');
  const {colors} = useTheme();
  const webRef = useRef(null);
  const [visit, setVisit] = useState(null);
  const [page, setPage] = useState({url: ''});
  const [typed, setTyped] = useState(null);
  const [refused, setRefused] = useState(false);
  const [collecting, setCollecting] = useState(false);
  const {ids, waiting, collect} = useCollection(route.params?.folderId);
  const close = () => navigation.goBack();
  const goBack = () => webRef.current.goBack();
  useLayer(page.canGoBack ? goBack : close);

  const go = () => {
    const uri = addressOf(typed ?? page.url);
    setRefused(!uri);
    if (!uri) return;
    // A new key, since the same address again would not load.
    setVisit({uri, key: (visit?.key ?? 0) + 1});
    setPage({url: uri});
    setTyped(null);
  };
  // Not loaded again unasked, since the page itself may be what ended it.
  const dropPage = () => {
    setVisit(null);
    setPage({url: page.url});
    showToast(t('notLoaded'));
  };
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.ground}]}>
      <View style={styles.bar}>
        <IconButton icon={mdiClose} label={t('ui:close')} onPress={close} />
        <IconButton
          icon={mdiArrowLeft}
          label={t('back')}
          disabled={!page.canGoBack}
          onPress={goBack}
        />
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('address')}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.address}
          value={typed ?? page.url}
          error={refused && t('notAnAddress')}
          onChangeText={setTyped}
          onSubmitEditing={go}
        />
      </View>
      {visit ? (
        <WebPage
          key={visit.key}
          webRef={webRef}
          uri={visit.uri}
          collecting={collecting}
          onImage={collect}
          onNavigate={setPage}
          onGone={dropPage}
        />
      ) : (
        <EmptyState icon={mdiWeb} title={t('title')} hint={t('hint')} />
      )}
      <CounterTray ids={ids} waiting={waiting}>
        <Chip
          role="switch"
          aria-checked={collecting}
          icon={mdiImagePlusOutline}
          selected={collecting}
          onPress={() => setCollecting(!collecting)}>
          {t('collect')}
        </Chip>
      </CounterTray>
    </SafeAreaView>
  );
}
