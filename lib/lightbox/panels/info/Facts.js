import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {formatBytes} from '../../../ui/format-bytes';

const styles = {
  facts: {gap: 6},
  fact: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  label: {minWidth: 88},
  value: {flex: 1, minWidth: 160},
};

function factsOf(reference, t) {
  const {kind, width, height, durationMs, codec} = reference;
  return {
    name: reference.fileName,
    dimensions:
      ['image', 'video'].includes(kind) && t('pixels', {width, height}),
    length: durationMs && t('seconds', {seconds: durationMs / 1000}),
    pages: reference.pageCount,
    format: [reference.format, codec].filter(Boolean).join(', ').toUpperCase(),
    size: formatBytes(reference.bytes),
    added: t('date', {date: new Date(reference.addedAt)}),
    storage: t(reference.storage),
    source: reference.sourceUrl,
  };
}

export default function Facts({reference}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'info.facts'});
  const {colors} = useTheme();
  const facts = Object.entries(factsOf(reference, t)).filter(
    ([, value]) => value,
  );
  return (
    <View style={styles.facts}>
      {facts.map(([name, value]) => (
        <View key={name} style={styles.fact}>
          <Text
            variant="bodyMedium"
            style={[styles.label, {color: colors.secondaryText}]}>
            {t(name)}
          </Text>
          <Text selectable variant="bodyMedium" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
