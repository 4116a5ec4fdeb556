import './translations';

import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {MediaHost} from '../media';
import {onUncaughtError} from '../platform/uncaught';
import {reportError} from '../state/reporting';
import AppTheme from './AppTheme';
import LibraryGate from './LibraryGate';
import LockGate from './LockGate';
import {createStore} from './store';

const styles = {root: {flex: 1}};

export default function App() {
  const [store, setStore] = useState(null);
  useEffect(() => {
    createStore().then(setStore);
  }, []);
  // Only once the saved switch is known.
  useEffect(() => (store ? onUncaughtError(reportError) : undefined), [store]);
  if (!store) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Provider store={store}>
          <AppTheme>
            <MediaHost />
            <LibraryGate>
              <LockGate />
            </LibraryGate>
          </AppTheme>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
