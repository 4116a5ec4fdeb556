import {createSlice} from '@reduxjs/toolkit';

import {FIRST_PEN_COLOUR} from '../ui/theme';

export const PEN_WIDTHS = {min: 1, max: 32};

export const penSlice = createSlice({
  name: 'pen',
  initialState: {colour: FIRST_PEN_COLOUR, width: 4},
  reducers: {changePen: (pen, {payload}) => ({...pen, ...payload})},
});

export const {changePen} = penSlice.actions;
export const selectPen = ({pen}) => pen;

/** A new line's colour and width. It looks as wide as the slider says, whatever the zoom. */
export function inkOf(stage) {
  const {colour, width} = stage.pen();
  return {strokeColor: colour, strokeWidth: width / stage.camera.zoom};
}
