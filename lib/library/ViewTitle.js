import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Spinner from '../ui/Spinner';
import {useScopeName} from '../ui/use-scope-name';

const styles = {
  title: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 10,
    paddingHorizontal: 12,
    paddingBottom: 8,
  },
  name: {flexShrink: 1},
  spinner: {position: 'absolute', right: 12},
};

export default function ViewTitle({scope, count, slow}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const name = useScopeName(scope);
  return (
    <View style={styles.title}>
      <Text
        role="heading"
        aria-level={1}
        variant="titleMedium"
        numberOfLines={1}
        style={styles.name}>
        {name}
      </Text>
      {count > 0 && (
        <Text
          aria-live="polite"
          variant="bodySmall"
          style={{color: colors.secondaryText}}>
          {t('count', {count})}
        </Text>
      )}
      {slow && <Spinner style={styles.spinner} />}
    </View>
  );
}
