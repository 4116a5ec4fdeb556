import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import Hint from '../ui/Hint';
import {clearPictureCache, pictureCacheSize} from '../picture';
import Button from '../ui/Button';
import {formatBytes} from '../ui/format-bytes';
import {showToast} from '../ui/overlays/toasts';

const styles = {
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  size: {flex: 1},
};

export default function CacheRow() {
  const {t} = useTranslation('settings', {keyPrefix: 'cache'});
  const [{state, bytes}, setSize] = useState({state: 'measuring'});
  const leaving = useRef();
  const latest = useRef();

  const measure = useCallback(async (after) => {
    const turn = {};
    latest.current = turn;
    setSize({state: after ? 'clearing' : 'measuring'});
    await after;
    const size = await pictureCacheSize().then(
      (total) => ({state: 'size', bytes: total}),
      () => ({state: 'unknown'}),
    );
    if (latest.current === turn) setSize(size);
  }, []);

  useFocusEffect(
    useCallback(() => {
      let leave;
      leaving.current = new Promise((resolve) => {
        leave = resolve;
      });
      measure();
      return leave;
    }, [measure]),
  );

  const clear = () =>
    measure(
      clearPictureCache(leaving.current).catch(() => showToast(t('failed'))),
    );

  return (
    <>
      <View style={styles.row}>
        <Text variant="bodyLarge" aria-live="polite" style={styles.size}>
          {t(state, {size: formatBytes(bytes ?? 0)})}
        </Text>
        <Button disabled={state === 'clearing'} onPress={clear}>
          {t('clear')}
        </Button>
      </View>
      <Hint>{t('hint')}</Hint>
    </>
  );
}
