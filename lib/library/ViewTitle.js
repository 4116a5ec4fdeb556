import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {countReferences} from '../db';
import {useQuery} from '../state/use-query';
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

/**
 * The scope's name and the view's count, then `children`. `counting` waits for
 * the view's tiles, so that they never queue behind a count.
 */
export default function ViewTitle({view, counting, slow, children}) {
  const {scope, text, colour} = view;
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const name = useScopeName(scope);
  const {data: count} = useQuery(countReferences, [{scope, text, colour}], {
    topics: text ? ['library', 'text'] : ['library'],
    paused: !counting,
  });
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
