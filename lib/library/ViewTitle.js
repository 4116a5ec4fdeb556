import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Spinner from '../ui/Spinner';
import {useScopeName} from '../ui/use-scope-name';

const styles = {
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 4,
    paddingBottom: 8,
  },
  title: {flex: 1},
};

/** The scope's name and count, then `children`. */
export default function ViewTitle({scope, count, slow, children}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const name = useScopeName(scope);
  return (
    <View style={styles.bar}>
      <View style={styles.title}>
        <Text
          role="heading"
          aria-level={1}
          variant="titleMedium"
          numberOfLines={1}>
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
      </View>
      {slow && <Spinner />}
      {children}
    </View>
  );
}
