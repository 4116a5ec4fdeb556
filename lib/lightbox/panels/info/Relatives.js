import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {getReference, listSavedFrom} from '../../../db';
import {aspectOf} from '../../../picture';
import {useQuery} from '../../../state/use-query';
import Thumbnail from '../../../ui/grid/Thumbnail';
import Section from '../../../ui/Section';
import Touchable from '../../../ui/Touchable';
import {useLightbox} from '../../context';

const HEIGHT = 64;
const styles = {strip: {margin: -3}, picture: {padding: 3}};

async function readRelatives(id, parentId) {
  const parent = parentId && (await getReference(parentId));
  return {
    savedFrom: parent?.shelf === 'library' ? [parent] : [],
    savedFromThis: await listSavedFrom(id),
  };
}

/** What a frame or page was saved from, and what was saved from this. */
export default function Relatives({reference: {id, parentId}}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'info'});
  const {show} = useLightbox();
  const {data, fresh} = useQuery(readRelatives, [id, parentId]);
  const renderItem = ({item}) => (
    <Touchable
      aria-label={t('show', {fileName: item.fileName})}
      style={styles.picture}
      onPress={() => show(item)}>
      <Thumbnail
        reference={item}
        width={HEIGHT * Math.min(2, Math.max(0.7, aspectOf(item)))}
        height={HEIGHT}
      />
    </Touchable>
  );
  return Object.entries(fresh ? data : {}).map(
    ([relation, references]) =>
      references.length > 0 && (
        <Section key={relation} title={t(relation)}>
          <FlatList
            horizontal
            style={styles.strip}
            data={references}
            renderItem={renderItem}
          />
        </Section>
      ),
  );
}
