import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import Hint from '../ui/Hint';
import {retryFailedReads} from '../db';
import {MAX_TEXT} from '../media';
import {changeSettings} from '../state/settings';
import {useAwaitsCharger, useUnreadFiles} from '../state/use-indexing';
import Button from '../ui/Button';
import {saving} from '../ui/failures';
import SwitchRow from '../ui/fields/SwitchRow';
import Section from '../ui/Section';

const styles = {
  failed: {flexDirection: 'row', alignItems: 'center', gap: 8},
  failedText: {flex: 1},
};

export default function IndexingSection() {
  const {t} = useTranslation('settings', {keyPrefix: 'indexing'});
  const dispatch = useDispatch();
  const onlyCharging = useSelector(({settings}) => settings.indexOnlyCharging);
  const pending = useAwaitsCharger() ? 'awaitsCharger' : 'waiting';
  const unread = useUnreadFiles({paused: !useIsFocused()});
  const status = unread?.waiting ? pending : 'done';
  return (
    <Section title={t('title')}>
      <Text variant="bodyLarge">
        {t(unread ? status : 'counting', {count: unread?.waiting})}
      </Text>
      {unread?.failed > 0 && (
        <View style={styles.failed}>
          <Text variant="bodyMedium" style={styles.failedText}>
            {t('failed', {count: unread.failed})}
          </Text>
          <Button onPress={() => saving(retryFailedReads())}>
            {t('retry')}
          </Button>
        </View>
      )}
      <SwitchRow
        label={t('onlyCharging')}
        value={onlyCharging}
        onChange={(indexOnlyCharging) =>
          dispatch(changeSettings({indexOnlyCharging}))
        }
      />
      <Hint>{t('hint', MAX_TEXT)}</Hint>
    </Section>
  );
}
