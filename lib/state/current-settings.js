// The settings, for code that runs outside React.
import {changeSettings, settingsSlice} from './settings';

let store = null;

export function shareSettingsOf(appStore) {
  store = appStore;
}

export const currentSettings = () =>
  store?.getState().settings ?? settingsSlice.getInitialState();

export const saveSettings = (changes) =>
  store.dispatch(changeSettings(changes));
