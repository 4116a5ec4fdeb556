import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    analytics: false,
    crashReports: true,
    indexOnlyCharging: true,
    lockEnabled: false,
    lockPasskey: null,
    theme: 'system',
  },
  reducers: {changeSettings: (state, {payload}) => ({...state, ...payload})},
});

export const {changeSettings} = settingsSlice.actions;
