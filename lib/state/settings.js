import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    analytics: false,
    crashReports: true,
    indexOnlyCharging: true,
    lockEnabled: false,
    // The last restored library that turned the lock on.
    lockedGeneration: 0,
    lockPasskey: null,
    theme: 'system',
  },
  reducers: {changeSettings: (state, {payload}) => ({...state, ...payload})},
});

export const {changeSettings} = settingsSlice.actions;
