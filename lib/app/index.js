import './translations';

import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {MediaHost} from '../media';
import AppTheme from './AppTheme';
import CrashBoundary from './CrashBoundary';
import LibraryGate from './LibraryGate';
import Routes from './Routes';
import {createStore} from './store';

const styles = {root: {flex: 1}};

export default function App() {
  const [store, setStore] = useState(null);
  useEffect(() => {
    createStore().then(setStore);
  }, []);
  if (!store) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Provider store={store}>
          <AppTheme>
            <LibraryGate>
              <MediaHost />
              <CrashBoundary>
                <Routes />
              </CrashBoundary>
            </LibraryGate>
          </AppTheme>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
