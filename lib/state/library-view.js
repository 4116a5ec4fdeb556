import {createSlice} from '@reduxjs/toolkit';

import {ALL} from '../db';

/** How the Library is arranged. Kept across restarts. */
export const libraryViewSlice = createSlice({
  name: 'libraryView',
  initialState: {scope: ALL, sort: 'newest', tileSize: 'medium'},
  reducers: {changeLibraryView: (state, {payload}) => ({...state, ...payload})},
});

export const {changeLibraryView} = libraryViewSlice.actions;

/** Where imports land: the folder that is open, if one is. */
export const selectOpenFolderId = ({libraryView: {scope}}) =>
  scope.kind === 'folder' ? scope.id : null;

/** The id of a reference whose tile the Library should bring into view. */
export const revealSlice = createSlice({
  name: 'reveal',
  initialState: null,
  reducers: {revealReference: (_, {payload}) => payload},
});

export const {revealReference} = revealSlice.actions;

/** The colour that the Library is searched by, or null. */
export const colourFilterSlice = createSlice({
  name: 'colourFilter',
  initialState: null,
  reducers: {filterByColour: (_, {payload}) => payload},
});

export const {filterByColour} = colourFilterSlice.actions;
