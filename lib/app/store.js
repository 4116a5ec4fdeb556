import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import {openBoardSlice, penSlice} from '../board';
import {lightboxSlice} from '../lightbox';
import {practiceSlice} from '../practice';
import {shareSettingsOf} from '../state/current-settings';
import {
  colourFilterSlice,
  libraryViewSlice,
  revealSlice,
} from '../state/library-view';
import {recentColoursSlice} from '../state/recent-colours';
import {settingsSlice} from '../state/settings';

const PERSISTED = [
  practiceSlice,
  penSlice,
  recentColoursSlice,
  settingsSlice,
  libraryViewSlice,
  lightboxSlice,
];
const TRANSIENT = [colourFilterSlice, openBoardSlice, revealSlice];

/** Resolves to the store once the saved settings are in it. */
export function createStore() {
  const reducer = persistReducer(
    {
      key: 'app',
      storage: AsyncStorage,
      whitelist: PERSISTED.map(({name}) => name),
      // A setting that is newer than the saved state keeps its default.
      stateReconciler: autoMergeLevel2,
      // A slow read must not count as no settings.
      timeout: 0,
    },
    combineSlices(...PERSISTED, ...TRANSIENT),
  );
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({serializableCheck: false, immutableCheck: false}),
  });
  shareSettingsOf(store);
  return new Promise((resolve) => {
    persistStore(store, null, () => resolve(store));
  });
}
