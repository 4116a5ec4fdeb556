import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import {aspectOf} from '../../picture';
import {moveFocusTo} from '../../platform/focus';
import {justifiedRows} from './justified-rows';
import Tile, {captionHeight} from './Tile';
import {useArrowKeys} from './use-arrow-keys';
import {useSettled} from './use-settled';

const GAP = 8;
const MARGIN = 12;
const styles = {
  grid: {flex: 1},
  row: {flexDirection: 'row', gap: GAP, paddingHorizontal: MARGIN},
};

function layOut(references, width, rowHeight, fontScale) {
  const rows = justifiedRows(references.map(aspectOf), {
    width: width - 2 * MARGIN,
    rowHeight,
    gap: GAP,
  });
  let offset = 0;
  return rows.map((row, index) => {
    const length = row.height + captionHeight(fontScale) + GAP;
    offset += length;
    const items = references.slice(row.start, row.start + row.widths.length);
    return {...row, items, index, length, offset: offset - length};
  });
}

/**
 * A virtualised grid of uncropped tiles. It goes back to the top when `resetKey`
 * changes. The tile of `revealId` is brought into view and focused, and then
 * `onRevealed` is called. `TileComponent` can wrap the tile, to drag it. With
 * `arrowKeys`, Tab stops at one tile and the arrows reach the rest.
 */
function TileGrid({
  references,
  rowHeight = 120,
  clearance = 0,
  resetKey,
  revealId: askedId,
  arrowKeys,
  TileComponent = Tile,
  selected,
  onPress,
  onLongPress,
  onEndReached,
  onRevealed,
}) {
  const {fontScale} = useWindowDimensions();
  const list = useRef(null);
  const scrolled = useRef(0);
  const [box, setBox] = useState({width: 0, height: 0});
  const rows = useMemo(
    () =>
      box.width ? layOut(references, box.width, rowHeight, fontScale) : [],
    [references, box.width, rowHeight, fontScale],
  );

  const keys = useArrowKeys(rows);
  const revealId = keys.targetId ?? askedId;
  const [lastFocused, setLastFocused] = useState(null);
  const stopId = references.some(({id}) => id === lastFocused)
    ? lastFocused
    : references[0]?.id;

  // Another view is one screenful until typing rests or a scroll begins, so
  // that rows which nobody sees never hold up the next key.
  const {settled, settle} = useSettled(resetKey);
  const drawn = settled ? rows : rows.filter(({offset}) => offset < box.height);

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [resetKey]);

  useEffect(() => {
    const row =
      revealId && rows.find(({items}) => items.some(({id}) => id === revealId));
    if (!row || !settled) return;
    const top = row.offset - scrolled.current;
    if (top < 0 || top + row.length > box.height) {
      list.current.scrollToIndex({
        index: row.index,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [revealId, rows, settled, box.height]);

  const focusRevealed = (view) => {
    if (!view) return undefined;
    // After the closing screen has handed the focus back to where it came from.
    const timer = setTimeout(
      () => {
        moveFocusTo(view);
        setLastFocused(revealId);
        if (keys.targetId) keys.arrived();
        else onRevealed();
      },
      keys.targetId ? 0 : 50,
    );
    return () => clearTimeout(timer);
  };

  const renderRow = ({item: {items, widths, height, length}}) => (
    <View style={[styles.row, {height: length}]}>
      {items.map((reference, column) => (
        <TileComponent
          // eslint-disable-next-line react/no-array-index-key -- a place keeps its views when the references shift
          key={column}
          ref={reference.id === revealId ? focusRevealed : undefined}
          reference={reference}
          width={widths[column]}
          height={height}
          selected={selected?.has(reference.id)}
          tabIndex={arrowKeys && reference.id !== stopId ? -1 : 0}
          onKey={arrowKeys ? keys.onKey : undefined}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      ))}
    </View>
  );

  return (
    <FlatList
      testID="tile-grid"
      ref={list}
      style={styles.grid}
      contentContainerStyle={{paddingBottom: clearance}}
      data={drawn}
      renderItem={renderRow}
      keyExtractor={({index}) => String(index)}
      getItemLayout={(data, index) => data[index]}
      initialNumToRender={
        Math.ceil(box.height / (rowHeight + captionHeight(fontScale))) || 1
      }
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={settled ? onEndReached : undefined}
      onEndReachedThreshold={3}
      onScroll={({nativeEvent}) => {
        if (nativeEvent.contentOffset.y > scrolled.current) settle();
        scrolled.current = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={(width) =>
        width && setBox((old) => (old.width === width ? old : {...old, width}))
      }
      onLayout={({nativeEvent: {layout}}) =>
        // A covered screen measures as nothing in the browser.
        layout.height && setBox((old) => ({...old, height: layout.height}))
      }
    />
  );
}

export default memo(TileGrid);
