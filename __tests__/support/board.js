import {configureStore} from '@reduxjs/toolkit';

import {loadBoard} from '../../lib/board/edits';
import {openBoardSlice} from '../../lib/board/open-board';
import {penSlice} from '../../lib/board/pen';
import {createStage} from '../../lib/board/stage';
import {getBoard} from '../../lib/db';

export const SIZE = {width: 800, height: 600};

export const createBoardStore = () =>
  configureStore({
    reducer: {openBoard: openBoardSlice.reducer, pen: penSlice.reducer},
    middleware: (defaults) =>
      defaults({serializableCheck: false, immutableCheck: false}),
  });

/** Opens a board as its screen does, on a canvas of SIZE. */
export async function openStage(boardId) {
  const stage = createStage(createBoardStore(), boardId);
  await stage.dispatch(loadBoard(boardId));
  stage.restore((await getBoard(boardId)).viewport);
  stage.update({size: SIZE});
  stage.settle();
  return stage;
}
