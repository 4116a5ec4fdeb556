import {useCallback, useEffect, useState} from 'react';

import {listReferenceIds, onChange} from '../db';
import {useQuery} from '../state/use-query';
import {createRowReader} from './row-reader';
import * as sequence from './sequence';

// Rows are read well ahead of the pictures, so that a held key never waits.
const ROWS_AROUND = 8;
// In the order in which their pictures are asked for.
const PAGES = [0, 1, -1, 2];
// Previews are made this far ahead: a second of quick paging.
const UPCOMING = [1, 2, 3, 4, 5];
// The list can be 100,000 ids, and a note is saved at every key.
const RELIST_MS = 400;

/** The references of a view around the one on show, and the ways to move. */
export function useSequence(firstId, view) {
  const [state, setState] = useState(() => sequence.startAt(firstId));
  const {ids, index} = state;
  const [readRows] = useState(createRowReader);
  const {data: rows, error} = useQuery(readRows, [
    ids.slice(Math.max(0, index - ROWS_AROUND), index + ROWS_AROUND + 1),
  ]);

  const relist = useCallback(
    () =>
      listReferenceIds(view).then(
        (listed) => setState((old) => sequence.refreshed(old, listed)),
        // The list in hand stays, and the next change tries again.
        () => {},
      ),
    [view],
  );
  // Only once the first picture is up, which must not wait for a long list.
  const opened = Boolean(rows);
  useEffect(() => {
    if (!opened) return undefined;
    let timer = setTimeout(relist);
    const stop = onChange(['library'], () => {
      clearTimeout(timer);
      timer = setTimeout(relist, RELIST_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [opened, relist]);

  // Stands in while the row of a far jump is being read.
  const [last, setLast] = useState(null);
  const current = rows?.get(ids[index]);
  if (current && current !== last) setLast(current);
  const reference = current ?? last;

  const [travel, setTravel] = useState(1);
  const step = (direction) => {
    setTravel(direction);
    setState((old) => sequence.step(old, direction));
  };

  const show = useCallback((wanted) => {
    setLast(wanted);
    setState((old) => sequence.show(old, wanted.id));
  }, []);

  return {
    ...state,
    reference,
    ended: ids.length === 0 || current === null || Boolean(error && !rows),
    pages: PAGES.map((offset) => ({
      offset,
      reference: offset === 0 ? reference : rows?.get(ids[index + offset]),
    })).filter(
      (page) =>
        page.reference &&
        (page.offset === 0 || page.reference.id !== reference?.id),
    ),
    upcoming: UPCOMING.map((by) => rows?.get(ids[index + by * travel])).filter(
      Boolean,
    ),
    hasPrevious: index > 0,
    hasNext: index < ids.length - 1,
    show,
    relist,
    step,
    drop: (id) => setState((old) => sequence.without(old, id)),
  };
}
