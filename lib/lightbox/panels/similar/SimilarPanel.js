import {mdiImageSearchOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {listSimilar} from '../../../db';
import {useQuery} from '../../../state/use-query';
import Button from '../../../ui/Button';
import EmptyState from '../../../ui/EmptyState';
import TileGrid from '../../../ui/grid/TileGrid';
import Spinner from '../../../ui/Spinner';
import {useScopeName} from '../../../ui/use-scope-name';
import {useLightbox} from '../../context';

const styles = {
  header: {paddingHorizontal: 16, paddingBottom: 12, alignItems: 'flex-start'},
  again: {marginLeft: -16},
  spinner: {flex: 1},
};

export default function SimilarPanel({reference}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'similar'});
  const {colors} = useTheme();
  const {view, show} = useLightbox();
  const scopeName = useScopeName(view.scope);
  // The results stay while the user looks through them, and follow any paging.
  const [visit, setVisit] = useState(null);
  const visiting = visit?.resultId === reference.id;
  const origin = visiting ? visit.origin : reference;
  const {id, perceptualHash, fileName} = origin;
  const {
    data: results,
    error,
    slow,
  } = useQuery(listSimilar, [{id, perceptualHash}, view]);

  const text = view.text?.trim();
  const scope = text ? t('searched', {scope: scopeName, text}) : scopeName;
  const open = (result) => {
    setVisit({origin, resultId: result.id});
    show(result);
  };
  let body = (
    <TileGrid
      references={results}
      rowHeight={100}
      resetKey={id}
      onPress={open}
    />
  );
  if (error)
    body = <EmptyState icon={mdiImageSearchOutline} title={error.message} />;
  else if (!results || slow) body = <Spinner style={styles.spinner} />;
  else if (results.length === 0)
    body = (
      <EmptyState
        icon={mdiImageSearchOutline}
        title={t('none')}
        hint={t('noneHint')}
      />
    );

  return (
    <>
      <View style={styles.header}>
        <Text
          variant="bodyMedium"
          numberOfLines={3}
          style={{color: colors.secondaryText}}>
          {t('within', {fileName, scope})}
        </Text>
        {visiting && (
          <Button style={styles.again} onPress={() => setVisit(null)}>
            {t('again')}
          </Button>
        )}
      </View>
      {body}
    </>
  );
}
