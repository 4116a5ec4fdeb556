import {mdiPaletteOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import {filterByColour} from '../../../state/library-view';
import {useReferenceList} from '../../../state/use-reference-list';
import Button from '../../../ui/Button';
import EmptyState from '../../../ui/EmptyState';
import TileGrid from '../../../ui/grid/TileGrid';
import {useScopeName} from '../../../ui/use-scope-name';
import {useLightbox} from '../../context';

const styles = {
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    paddingBottom: 4,
  },
  within: {flexGrow: 1, flexBasis: 140},
};

/** The references of the lightbox's scope that hold a colour of the palette. */
export default function ColourPanel({colour}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'colour'});
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {view, show} = useLightbox();
  const scope = useScopeName(view.scope);
  const {references, loaded, loadMore} = useReferenceList({
    scope: view.scope,
    colour,
  });

  const showInLibrary = () => {
    dispatch(filterByColour(colour));
    navigation.popTo('Tabs', {screen: 'Library'});
  };
  return (
    <>
      <View style={styles.header}>
        <Text
          variant="bodyMedium"
          style={[styles.within, {color: colors.secondaryText}]}>
          {t('within', {colour, scope})}
        </Text>
        <Button onPress={showInLibrary}>{t('showInLibrary')}</Button>
      </View>
      {loaded && references.length === 0 ? (
        <EmptyState
          icon={mdiPaletteOutline}
          title={t('none')}
          hint={t('noneHint')}
        />
      ) : (
        <TileGrid
          references={references}
          rowHeight={100}
          onPress={(found) => show(found)}
          onEndReached={loadMore}
        />
      )}
    </>
  );
}
