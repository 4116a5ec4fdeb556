import {
  mdiFileMultipleOutline,
  mdiFolderOutline,
  mdiImageMultipleOutline,
  mdiWeb,
} from '@mdi/js';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {pickFilesToLink, pickFolderToLink, warmUpImport} from '../intake';
import {acceptsDrops} from '../platform/incoming';
import {pickFolder} from '../platform/link-pickers';
import {pickFiles, pickFromGallery} from '../platform/pickers';
import Button from '../ui/Button';
import Sheet from '../ui/overlays/Sheet';
import Row from '../ui/Row';
import Spinner from '../ui/Spinner';
import CopyOrLink from './CopyOrLink';
import {onImportStart, startImport} from './import-session';
import {withReadableNames} from './readable-names';
import ShareRow from './ShareRow';

// `copy` and `link` open a picker, and resolve to its sources.
const SOURCES = [
  {name: 'gallery', icon: mdiImageMultipleOutline, copy: pickFromGallery},
  {
    name: 'files',
    icon: mdiFileMultipleOutline,
    copy: pickFiles,
    link: pickFilesToLink,
  },
  {
    name: 'folder',
    icon: mdiFolderOutline,
    copy: pickFolder,
    link: pickFolderToLink,
  },
];

const styles = {
  // The rows' own padding then lines their icons up with the title.
  rows: {marginHorizontal: -12},
};

/** The route `Import`. It stays open when a picker is cancelled or fails. */
export default function ImportMenu({navigation, route}) {
  const {t} = useTranslation('import');
  const {colors} = useTheme();
  const [status, setStatus] = useState('idle');
  const [linking, setLinking] = useState(false);
  const close = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
  // Files may also be dropped or pasted while the menu is open.
  useEffect(() => onImportStart(close), [close]);
  useEffect(warmUpImport, []);

  async function importFrom(pick) {
    setStatus('picking');
    try {
      const sources = withReadableNames((await pick()) ?? [], t('gallery'));
      setStatus('idle');
      if (sources.length > 0) startImport(sources, route.params?.folderId);
    } catch {
      setStatus('failed');
    }
  }

  // A phone's picker copies its files after it has closed, which takes a while.
  const actions = (
    <>
      {status === 'picking' && <Spinner />}
      <Button onPress={close}>{t('ui:cancel')}</Button>
    </>
  );
  return (
    <Sheet title={t('title')} actions={actions} onClose={close}>
      <CopyOrLink linking={linking} onChange={setLinking} />
      <View style={styles.rows}>
        {SOURCES.map(({name, icon, copy, link}) => (
          <Row
            key={name}
            icon={icon}
            label={t(name)}
            detail={t(linking && link ? 'links' : 'copies')}
            onPress={() => importFrom((linking && link) || copy)}
          />
        ))}
        <ShareRow />
        <Row
          icon={mdiWeb}
          label={t('capture')}
          detail={t('copies')}
          onPress={() => navigation.replace('Capture', route.params)}
        />
      </View>
      {status === 'failed' && (
        <Text role="alert" variant="bodyMedium" style={{color: colors.danger}}>
          {t('pickFailed')}
        </Text>
      )}
      {acceptsDrops && (
        <Text variant="bodySmall" style={{color: colors.secondaryText}}>
          {t('dropHint')}
        </Text>
      )}
    </Sheet>
  );
}
