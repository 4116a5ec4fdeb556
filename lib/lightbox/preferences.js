import {createSlice} from '@reduxjs/toolkit';

/**
 * Kept across restarts. `surround` is the name of a theme colour, 'ground'
 * or 'blackSurround'. `backing`, which shows through transparent pixels, is
 * 'paper' (white), 'midtone' (grey) or 'checker'.
 */
export const lightboxSlice = createSlice({
  name: 'lightbox',
  initialState: {surround: 'ground', backing: 'paper'},
  reducers: {changePreferences: (state, {payload}) => ({...state, ...payload})},
});

export const {changePreferences} = lightboxSlice.actions;
