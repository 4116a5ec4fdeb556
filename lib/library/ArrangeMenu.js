import {mdiRadioboxBlank, mdiRadioboxMarked, mdiSort} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SORT_NAMES} from '../db';
import {changeLibraryView} from '../state/library-view';
import Choice from '../ui/fields/Choice';
import Heading from '../ui/Heading';
import Menu from '../ui/overlays/Menu';
import Row from '../ui/Row';
import {ROW_HEIGHTS} from './tile-sizes';

const styles = {
  heading: {paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4},
  sizes: {padding: 8, paddingTop: 4},
};

export default function ArrangeMenu() {
  const {t} = useTranslation('library');
  const dispatch = useDispatch();
  const {sort, tileSize} = useSelector(({libraryView}) => libraryView);
  const sizes = Object.keys(ROW_HEIGHTS).map((value) => ({
    value,
    label: t(`tileSize.${value}`),
  }));
  return (
    <Menu icon={mdiSort} label={t('arrange')}>
      {(close) => (
        <>
          <Heading style={styles.heading}>{t('sort.title')}</Heading>
          {SORT_NAMES.map((name) => (
            <Row
              key={name}
              icon={name === sort ? mdiRadioboxMarked : mdiRadioboxBlank}
              label={t(`sort.${name}`)}
              selected={name === sort}
              onPress={() => {
                dispatch(changeLibraryView({sort: name}));
                close();
              }}
            />
          ))}
          <Heading style={styles.heading}>{t('tileSize.title')}</Heading>
          <View style={styles.sizes}>
            <Choice
              label={t('tileSize.title')}
              options={sizes}
              value={tileSize}
              onChange={(value) =>
                dispatch(changeLibraryView({tileSize: value}))
              }
            />
          </View>
        </>
      )}
    </Menu>
  );
}
