import {createSlice} from '@reduxjs/toolkit';

const FIRST = ['#247ba0', '#70c1b3', '#b2dbbf', '#f3ffbd', '#ff1654'];

export const recentColoursSlice = createSlice({
  name: 'recentColours',
  initialState: {colours: FIRST},
  reducers: {
    rememberColour: ({colours}, {payload}) => ({
      colours: [...new Set([payload, ...colours])].slice(0, FIRST.length),
    }),
  },
});

export const {rememberColour} = recentColoursSlice.actions;
