import {useCallback, useEffect, useRef, useState} from 'react';

import {useLayer} from '../../ui/overlays/layers';
import {readIds} from '../read-ids';

const NONE = new Set();

/** The ids from one reference to another, in either direction. */
function rangeOf(references, fromId, toId) {
  const ids = references.map(({id}) => id);
  const ends = [ids.indexOf(fromId), ids.indexOf(toId)];
  return ends.includes(-1)
    ? [toId]
    : ids.slice(Math.min(...ends), Math.max(...ends) + 1);
}

/** Multi-select over a view. `selected` is a Set of ids, or null when it is off. */
export function useSelection(view, references, focused) {
  const [state, setState] = useState(null);
  // A selection belongs to the view it was made in: nothing unseen is acted on.
  const selected = state?.view === view ? state.ids : null;
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {view, references};
  });

  const choose = useCallback((id, {range}) => {
    const now = latest.current;
    setState((old) => {
      const {ids = NONE, anchor} = old?.view === now.view ? old : {};
      const next = new Set(ids);
      if (range)
        rangeOf(now.references, anchor, id).forEach((each) => next.add(each));
      else if (!next.delete(id)) next.add(id);
      return {view: now.view, ids: next, anchor: id};
    });
  }, []);

  const start = () => setState({view, ids: NONE});
  const stop = () => setState(null);
  const selectAll = async () => {
    const ids = await readIds(view);
    if (ids) setState({view, ids: new Set(ids)});
  };
  useLayer(stop, {
    active: focused && Boolean(selected),
    modal: false,
    keys: {'mod+a': selectAll},
  });
  return {selected, choose, start, stop, selectAll};
}
