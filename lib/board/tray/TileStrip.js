import {FlatList} from 'react-native';

import {aspectOf} from '../../picture';
import TrayTile from './TrayTile';

export const STRIP_PICTURE_HEIGHT = 76;
const MIN_WIDTH = 64;
const MAX_WIDTH = 140;
const styles = {content: {gap: 8, paddingHorizontal: 12}};

const widthOf = (reference) =>
  Math.round(
    Math.min(
      MAX_WIDTH,
      Math.max(MIN_WIDTH, STRIP_PICTURE_HEIGHT * aspectOf(reference)),
    ),
  );

/** One row of tiles, which scrolls sideways. */
export default function TileStrip({
  references,
  resetKey,
  selected,
  onPress,
  onEndReached,
}) {
  return (
    <FlatList
      key={resetKey}
      horizontal
      data={references}
      extraData={selected}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      onEndReached={onEndReached}
      renderItem={({item}) => (
        <TrayTile
          reference={item}
          width={widthOf(item)}
          height={STRIP_PICTURE_HEIGHT}
          selected={selected?.has(item.id)}
          onPress={onPress}
        />
      )}
    />
  );
}
