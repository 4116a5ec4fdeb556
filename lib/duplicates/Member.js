import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {formatBytes} from '../ui/format-bytes';
import Thumbnail from '../ui/grid/Thumbnail';
import {RADIUS} from '../ui/theme';
import {ownWork} from './keep-pick';
import Pick from './Pick';

const BORDER = 2;
const PADDING = 4;
const styles = {
  card: {borderWidth: BORDER, borderRadius: RADIUS, padding: PADDING},
  pressed: {opacity: 0.7},
  facts: {flexGrow: 1, paddingHorizontal: 8, paddingTop: 6},
};

function factsOf(reference, t) {
  const {width, height, bytes, format, folderName, missing, storage} =
    reference;
  const marks = [
    missing ? 'missing' : storage === 'linked' && storage,
    ownWork(reference),
  ];
  return [
    width && t('dimensions', {width, height}),
    `${formatBytes(bytes)} · ${format.toUpperCase()}`,
    folderName ?? t('ui:folders.none'),
    ...marks.map((mark) => mark && t(`marks.${mark}`)),
  ].filter(Boolean);
}

/** One reference of a group: its picture, what tells it apart, and its pick. */
export default function Member({
  reference,
  width,
  keeper,
  spared,
  onOpen,
  onPick,
  onSpare,
}) {
  const {t} = useTranslation('duplicates');
  const {colors} = useTheme();
  const name = reference.fileName;
  const inner = width - 2 * (BORDER + PADDING);
  const borderColor = keeper || spared ? colors.accent : colors.panel;
  return (
    <View
      testID="duplicate"
      style={[
        styles.card,
        {width, borderColor, backgroundColor: colors.panel},
      ]}>
      <Pressable
        role="button"
        aria-label={t('view', {name})}
        style={({pressed}) => pressed && styles.pressed}
        onPress={onOpen}>
        <Thumbnail
          reference={reference}
          width={inner}
          height={Math.round(inner * 0.75)}
        />
      </Pressable>
      <View style={styles.facts}>
        <Text variant="labelLarge" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="bodySmall" style={{color: colors.secondaryText}}>
          {factsOf(reference, t).join('\n')}
        </Text>
      </View>
      {!keeper && ownWork(reference) && (
        <Pick
          role="checkbox"
          checked={spared}
          label={t('spareFile', {name})}
          onPress={onSpare}>
          {t('spare')}
        </Pick>
      )}
      <Pick
        role="radio"
        checked={keeper}
        label={t('keepFile', {name})}
        onPress={onPick}>
        {t('keep')}
      </Pick>
    </View>
  );
}
