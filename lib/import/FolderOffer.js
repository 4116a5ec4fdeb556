import {mdiFolderSearchOutline} from '@mdi/js';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {listLinkUris} from '../db';
import {checkLinks, searchFolderForLinks} from '../intake';
import {isFolderPlace, placeOfLink} from '../platform/link-uri';
import Button from '../ui/Button';
import Spinner from '../ui/Spinner';

const styles = {
  offer: {gap: 4},
  actions: {flexDirection: 'row', alignItems: 'center', marginLeft: -16},
};

const firstAlone = async (ids) =>
  (await listLinkUris(ids)).find((uri) => !isFolderPlace(placeOfLink(uri)));

/**
 * No system tells a file's new name to one who was granted only the file. So
 * its folder is asked for now, while the user still has it in mind.
 */
export default function FolderOffer({ids}) {
  const {t} = useTranslation('import', {keyPrefix: 'follow'});
  const [{uri, step}, setState] = useState({});

  useEffect(() => {
    let wanted = true;
    const look = async () => {
      if (!(await firstAlone(ids))) return;
      // A folder that was granted before may hold them.
      await checkLinks({gather: true});
      const alone = await firstAlone(ids);
      if (wanted && alone) setState({uri: alone, step: 'offer'});
    };
    // Relink makes the same offer when it is needed.
    look().catch(() => {});
    return () => {
      wanted = false;
    };
  }, [ids]);

  const allow = async () => {
    setState({uri, step: 'searching'});
    try {
      const searched = await searchFolderForLinks(uri);
      const alone = await firstAlone(ids);
      const otherwise = searched ? 'elsewhere' : 'offer';
      setState({uri: alone, step: alone ? otherwise : 'done'});
    } catch {
      setState({uri, step: 'failed'});
    }
  };

  if (!step) return null;
  return (
    <View style={styles.offer}>
      <Text role="status" variant="bodyMedium">
        {t(step)}
      </Text>
      {uri && (
        <View style={styles.actions}>
          <Button
            icon={mdiFolderSearchOutline}
            disabled={step === 'searching'}
            onPress={allow}>
            {t('allow')}
          </Button>
          {step === 'searching' && <Spinner />}
        </View>
      )}
    </View>
  );
}
