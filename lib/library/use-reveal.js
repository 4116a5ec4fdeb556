import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {revealReference} from '../state/library-view';

/** Loads pages until the list holds the reference that the lightbox closed on. */
export function useReveal({references, complete, loadMore}, focused) {
  const dispatch = useDispatch();
  const revealId = useSelector(({reveal}) => (focused ? reveal : null));
  const onRevealed = useCallback(
    () => dispatch(revealReference(null)),
    [dispatch],
  );
  useEffect(() => {
    if (!revealId || references.some(({id}) => id === revealId)) return;
    if (complete) onRevealed();
    else loadMore();
  }, [revealId, references, complete, loadMore, onRevealed]);
  return {revealId, onRevealed};
}
