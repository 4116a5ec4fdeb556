import {memo, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView} from 'react-native';
import {useTheme} from 'react-native-paper';

import {useQuery} from '../../state/use-query';
import Thumbnail from '../../ui/grid/Thumbnail';
import {RADIUS} from '../../ui/theme';
import {createRowReader} from '../row-reader';

const CELL = 52;
const PICTURE = 44;
// Cells come and go this many at a time, so that most steps read nothing.
const BATCH = 8;

const styles = {
  strip: {flex: 1, height: CELL},
  cell: {
    position: 'absolute',
    width: CELL,
    height: CELL,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: 'transparent',
  },
  pressed: {opacity: 0.7},
};

const Cell = memo(({reference, left, current, onPress}) => {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('showPicture', {fileName: reference.fileName})}
      aria-current={current || undefined}
      accessibilityState={{selected: current}}
      // One stop for Tab. The arrow keys reach the rest.
      tabIndex={current ? 0 : -1}
      onPress={() => onPress(reference)}
      style={({pressed}) => [
        styles.cell,
        {left},
        current && {borderColor: colors.accent},
        pressed && styles.pressed,
      ]}>
      <Thumbnail reference={reference} width={PICTURE} height={PICTURE} />
    </Pressable>
  );
});

/**
 * The view's thumbnails, with the current one in the middle. Only the cells near
 * the screen exist, and a jump of any length is drawn at once, unlike FlatList's.
 */
function Filmstrip({ids, index, onPress}) {
  const {t} = useTranslation('lightbox');
  const scroller = useRef(null);
  const [width, setWidth] = useState(0);
  const [batch, setBatch] = useState(Math.round(index / BATCH));
  const reach = Math.ceil(width / CELL / 2) + BATCH;
  const first = Math.max(0, batch * BATCH - reach);
  const near = ids.slice(first, batch * BATCH + reach);
  const [readRows] = useState(createRowReader);
  const {data: rows} = useQuery(readRows, [near]);

  const margin = Math.max(0, (width - CELL) / 2);
  const length = ids.length * CELL + 2 * margin;
  const centre = () =>
    scroller.current.scrollTo({x: index * CELL, animated: false});
  useLayoutEffect(() => {
    scroller.current.scrollTo({x: index * CELL, animated: false});
    setBatch(Math.round(index / BATCH));
  }, [index]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={t('filmstrip')}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      style={styles.strip}
      contentContainerStyle={{width: length}}
      onContentSizeChange={centre}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onScroll={({nativeEvent}) =>
        setBatch(Math.round(nativeEvent.contentOffset.x / CELL / BATCH))
      }>
      {near.map(
        (id, at) =>
          rows?.get(id) && (
            <Cell
              key={id}
              reference={rows.get(id)}
              left={margin + (first + at) * CELL}
              current={first + at === index}
              onPress={onPress}
            />
          ),
      )}
    </ScrollView>
  );
}

export default memo(Filmstrip);
