import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'react-redux';

import {isImporting, subscribeToImporting} from '../intake';
import {useAwaitsCharger} from '../state/use-indexing';
import {createIdleClock} from './idle-clock';
import {runIndexer} from './indexer';

const styles = {host: {flex: 1}};

/** Indexes whenever it may, and watches its children for signs of use. */
export default function IndexHost({paused, children}) {
  const {t} = useTranslation('indexing', {keyPrefix: 'notification'});
  const store = useStore();
  const idle = useMemo(createIdleClock, []);
  const importing = useSyncExternalStore(subscribeToImporting, isImporting);
  const held = useAwaitsCharger() || importing || paused;

  // Typing on a phone's keyboard touches no view, but it changes the store.
  useEffect(() => store.subscribe(idle.reset), [store, idle]);

  useEffect(() => {
    if (held) return undefined;
    const running = new AbortController();
    const notification = {title: t('title'), description: t('description')};
    runIndexer({idle, notification, signal: running.signal});
    return () => running.abort();
  }, [held, idle, t]);

  return (
    <View
      style={styles.host}
      onTouchStart={idle.reset}
      onTouchMove={idle.reset}
      onPointerDown={idle.reset}
      onWheel={idle.reset}>
      {children}
    </View>
  );
}
