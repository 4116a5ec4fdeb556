import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {countDrawable} from '../../db';
import {useQuery} from '../../state/use-query';
import Button from '../../ui/Button';
import {formatDuration} from '../format-duration';
import {isValidPlan, lengthOf} from './presets';

const styles = {
  start: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
  button: {minWidth: 96},
};

/** Start, beside what the session will be or why there can be none. */
export default function StartButton({setup, children}) {
  const {t} = useTranslation('practice');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {data: count, fresh} = useQuery(countDrawable, [setup.sourceScope], {
    paused: !useIsFocused(),
  });
  const problem =
    (count === 0 && t('noReferences')) ||
    (!isValidPlan(setup.plan) && t('checkTimings'));
  const length =
    setup.plan.length > 0
      ? formatDuration(t, lengthOf(setup.plan))
      : t('noTimer');
  return (
    <View style={styles.start}>
      <Text
        aria-live="polite"
        variant="bodyMedium"
        style={[styles.text, problem && {color: colors.danger}]}>
        {problem || (count > 0 && t('ready', {count, length}))}
      </Text>
      {children}
      <Button
        primary
        disabled={!fresh || Boolean(problem)}
        style={styles.button}
        onPress={() => navigation.navigate('Session', {setup})}>
        {t('start')}
      </Button>
    </View>
  );
}
