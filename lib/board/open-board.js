import {createSlice, original} from '@reduxjs/toolkit';

import {applyStep, MAX_STEPS} from './history';

const CLOSED = {id: null, items: [], selection: [], past: [], future: []};

/** Reads the plain state, since a draft would wrap each of thousands of items. */
const merging =
  (changesTo) =>
  (draft, {payload}) => {
    const board = original(draft);
    const next = {...board, ...changesTo(board, payload)};
    const present = new Set(next.items.map(({id}) => id));
    return {...next, selection: next.selection.filter((id) => present.has(id))};
  };

/** The board on screen, with its undo history. Change it through edits.js. */
export const openBoardSlice = createSlice({
  name: 'openBoard',
  initialState: CLOSED,
  reducers: {
    // The history lasts while the board is open, such as over a visit to the lightbox.
    loaded: merging((board, {id, items}) =>
      board.id === id ? {items} : {...CLOSED, id, items},
    ),
    closed: () => CLOSED,
    selected: merging((_, selection) => ({selection})),
    stepped: merging(({items, past}, step) => ({
      items: applyStep(items, step),
      past: [...past, step].slice(-MAX_STEPS),
      future: [],
    })),
    undone: merging(({items, past, future}, step) => ({
      items: applyStep(items, step),
      past: past.slice(0, -1),
      future: [...future, past.at(-1)],
    })),
    redone: merging(({items, past, future}, step) => ({
      items: applyStep(items, step),
      past: [...past, step],
      future: future.slice(0, -1),
    })),
    rolledBack: merging((board, saved) => (board.id === saved.id ? saved : {})),
  },
});

export const selectBoard = ({openBoard}) => openBoard;

export function selectedItems({items, selection}) {
  const chosen = new Set(selection);
  return items.filter(({id}) => chosen.has(id));
}
