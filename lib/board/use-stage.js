import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useStore} from 'react-redux';

import {getBoard} from '../db';
import {closeBoard, loadBoard} from './edits';
import {createStage} from './stage';

/** Opens a board, and reads it again on each return: the lightbox can add to it. */
export function useStage(boardId) {
  const store = useStore();
  const stage = useMemo(() => createStage(store, boardId), [store, boardId]);
  const [outcome, setOutcome] = useState({loaded: false});

  useFocusEffect(
    useCallback(() => {
      const read = async () => {
        await store.dispatch(loadBoard(boardId));
        const board = await getBoard(boardId);
        if (board) stage.restore(board.viewport);
      };
      read().then(
        () => setOutcome({loaded: true}),
        (error) => setOutcome({error}),
      );
      return () => {
        stage.settle();
        stage.update({playing: null, typing: null});
      };
    }, [store, stage, boardId]),
  );
  useEffect(
    () => () => {
      if (stage.board().id === boardId) store.dispatch(closeBoard());
    },
    [store, stage, boardId],
  );
  return {stage, ...outcome};
}
