import {createSelector, createSlice, original} from '@reduxjs/toolkit';

import {backToFront, remember} from './history';
import {applyStep, EMPTY_TABLE, itemIn} from './item-table';

const CLOSED = {
  id: null,
  table: EMPTY_TABLE,
  // Counts the changes to the table. `step` made the last, unless it was read anew.
  revision: 0,
  step: null,
  selection: [],
  past: [],
  future: [],
};

/** Reads the plain state, since a draft would wrap each of thousands of items. */
const merging =
  (changesTo) =>
  (draft, {payload}) => {
    const board = original(draft);
    const next = {...board, ...changesTo(board, payload)};
    if (next.table === board.table) return next;
    return {
      ...next,
      revision: board.revision + 1,
      selection: next.selection.filter((id) => itemIn(next.table, id)),
    };
  };

const taking = (historyAfter) =>
  merging((board, step) => ({
    table: applyStep(board.table, step),
    step,
    ...historyAfter(board, step),
  }));

/** The board on screen, with its undo history. Change it through edits.js. */
export const openBoardSlice = createSlice({
  name: 'openBoard',
  initialState: CLOSED,
  reducers: {
    // The history lasts while the board is open, such as over a visit to the lightbox.
    loaded: merging((board, {id, items}) => ({
      ...(board.id !== id && CLOSED),
      id,
      table: applyStep(EMPTY_TABLE, {before: [], after: items}),
      step: null,
    })),
    closed: merging(() => CLOSED),
    selected: merging((_, selection) => ({selection})),
    stepped: taking(({past}, step) => ({
      past: remember(past, step),
      future: [],
    })),
    undone: taking(({past, future}) => ({
      past: past.slice(0, -1),
      future: [...future, past.at(-1)],
    })),
    redone: taking(({past, future}, step) => ({
      past: [...past, step],
      future: future.slice(0, -1),
    })),
    rolledBack: merging((board, saved) =>
      board.id === saved.id ? {...saved, step: null} : {},
    ),
  },
});

export const selectBoard = ({openBoard}) => openBoard;

/** Back to front. The same array until the table or the selection changes. */
export const selectedItems = createSelector(
  [({table}) => table, ({selection}) => selection],
  (table, selection) =>
    selection.map((id) => itemIn(table, id)).sort(backToFront),
);
