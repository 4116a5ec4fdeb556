import {
  mdiCubeOutline,
  mdiFileDocumentOutline,
  mdiHeart,
  mdiPlay,
} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import Icon from '../Icon';
import MissingBadge from '../links/MissingBadge';
import {RADIUS} from '../theme';
import SelectionMark from './SelectionMark';
import Thumbnail from './Thumbnail';

const LINE_HEIGHT = 15;
const CAPTION_GAP = 4;
const KIND_ICONS = {
  video: mdiPlay,
  pdf: mdiFileDocumentOutline,
  model3d: mdiCubeOutline,
};

const styles = {
  tile: {borderRadius: RADIUS},
  pressed: {opacity: 0.7},
  missing: {opacity: 0.4},
  name: {fontSize: 12, lineHeight: LINE_HEIGHT, marginTop: CAPTION_GAP},
  facts: {fontSize: 11, lineHeight: LINE_HEIGHT},
  marks: {
    position: 'absolute',
    top: 4,
    right: 4,
    flexDirection: 'row',
    gap: 4,
    padding: 3,
    borderRadius: RADIUS,
  },
};

export const captionHeight = (fontScale) =>
  CAPTION_GAP + Math.ceil(2 * LINE_HEIGHT * fontScale);

/** `selected` is undefined unless the grid is in multi-select. */
function Tile({
  reference,
  width,
  height,
  selected,
  onPress,
  onLongPress,
  onKey,
  tabIndex,
  ref,
}) {
  const {t} = useTranslation('ui');
  const {colors, fonts} = useTheme();
  const {fontFamily} = fonts.bodySmall;
  const {fileName, favourite, kind, format, missing} = reference;
  const storage = t(`storage.${missing ? 'missing' : reference.storage}`);
  const facts = t('tile.facts', {storage, format: format.toUpperCase()});
  const marks = [KIND_ICONS[kind], favourite && mdiHeart].filter(Boolean);
  const thumbnail = (
    <Thumbnail reference={reference} width={width} height={height} />
  );
  const tile = (
    <Pressable
      ref={ref}
      testID="tile"
      role="button"
      aria-label={t('tile.label', {fileName, facts})}
      aria-pressed={selected}
      accessibilityState={{selected}}
      onPress={(event) => onPress(reference, event?.nativeEvent)}
      tabIndex={tabIndex}
      onKeyDown={onKey && ((event) => onKey(reference, event))}
      onLongPress={onLongPress && (() => onLongPress(reference))}
      style={({pressed}) => [styles.tile, {width}, pressed && styles.pressed]}>
      {missing ? <View style={styles.missing}>{thumbnail}</View> : thumbnail}
      <Text
        numberOfLines={1}
        style={[styles.name, {fontFamily, color: colors.text}]}>
        {fileName}
      </Text>
      <Text
        numberOfLines={1}
        style={[styles.facts, {fontFamily, color: colors.secondaryText}]}>
        {facts}
      </Text>
      {marks.length > 0 && (
        <View style={[styles.marks, {backgroundColor: colors.badge}]}>
          {marks.map((mark) => (
            <Icon key={mark} name={mark} size={14} color={colors.onBadge} />
          ))}
        </View>
      )}
      {selected !== undefined && (
        <SelectionMark selected={selected} width={width} height={height} />
      )}
    </Pressable>
  );
  if (!missing) return tile;
  // Beside the tile, since one button can't hold another. In multi-select the
  // tick box has its corner.
  return (
    <View>
      {tile}
      {/* Tiles are reused, and an open Relink must not pass to the next file. */}
      {selected === undefined && (
        <MissingBadge key={reference.id} reference={reference} />
      )}
    </View>
  );
}

export default memo(Tile);
