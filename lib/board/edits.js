// Every change shows at once and is then written, in order.
import {listBoardItems, saveBoardItems} from '../db';
import {saving} from '../ui/failures';
import {invert, writesOf} from './history';
import {openBoardSlice, selectBoard} from './open-board';

const {loaded, redone, rolledBack, stepped, undone} = openBoardSlice.actions;
export const {closed: closeBoard, selected: select} = openBoardSlice.actions;

let writes = Promise.resolve();
let failures = 0;

const perform = (action) => (dispatch, getState) => {
  const previous = selectBoard(getState());
  const failuresSoFar = failures;
  dispatch(action);
  writes = writes.then(async () => {
    // This step was built on one that failed, and went back with it.
    if (failures !== failuresSoFar) return;
    if (await saving(saveBoardItems(previous.id, writesOf(action.payload))))
      return;
    failures += 1;
    dispatch(rolledBack(previous));
  });
  return writes;
};

/**
 * One undo step, in which the items `before` become the items `after`. Edits in a
 * row of the same items, with the same `key`, are undone as one.
 */
export const edit = (before, after, key) =>
  perform(stepped({before, after, key}));

export const undo = () => (dispatch, getState) => {
  const step = selectBoard(getState()).past.at(-1);
  return step && dispatch(perform(undone(invert(step))));
};

export const redo = () => (dispatch, getState) => {
  const step = selectBoard(getState()).future.at(-1);
  return step && dispatch(perform(redone(step)));
};

export const loadBoard = (id) => async (dispatch) => {
  let seen;
  let items;
  // A change made during the read would otherwise vanish from the screen.
  while (seen !== writes) {
    seen = writes;
    await seen;
    items = await listBoardItems(id);
  }
  // Frozen, so that Immer does not walk the points of every stroke.
  dispatch(loaded({id, items: items.map(Object.freeze)}));
};
