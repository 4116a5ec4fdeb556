import {createSlice} from '@reduxjs/toolkit';

import {FIRST_SETUP} from './presets';

export const practiceSlice = createSlice({
  name: 'practice',
  initialState: FIRST_SETUP,
  reducers: {changeSetup: (state, {payload}) => ({...state, ...payload})},
});

export const {changeSetup} = practiceSlice.actions;
