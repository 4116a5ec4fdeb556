import {useCallback, useMemo, useState} from 'react';

import {listReferences, onChange} from '../db';
import {useQuery} from './use-query';

const PAGE = 60;
const NONE = [];

// Indexing changes 'text', which matters only to a search.
const SEARCH_TOPICS = ['library', 'text'];

let changes = 0;
onChange(SEARCH_TOPICS, () => {
  changes += 1;
});

/** Keeps an unchanged reference's object, so that its tile is not drawn again. */
function reuse(old, fresh) {
  const known = new Map(old.map((reference) => [reference.id, reference]));
  return fresh.map((reference) => {
    const same = known.get(reference.id);
    return JSON.stringify(same) === JSON.stringify(reference)
      ? same
      : reference;
  });
}

/** Reads a view's first `limit` references: only the new ones, when it can. */
function createReader() {
  let last = {references: NONE};
  return async (view, limit) => {
    const viewKey = JSON.stringify(view);
    const version = changes;
    const kept =
      last.viewKey === viewKey && last.version === version
        ? last.references
        : NONE;
    const page = await listReferences(view, {
      after: kept.at(-1),
      limit: Math.max(0, limit - kept.length),
    });
    const references = [
      ...kept,
      ...(kept === NONE ? reuse(last.references, page) : page),
    ];
    last = {
      view,
      viewKey,
      version,
      references,
      more: references.length >= limit,
    };
    return last;
  };
}

/** The references of a view, a page at a time, kept up to date. */
export function useReferenceList(view, {paused} = {}) {
  const viewKey = JSON.stringify(view);
  const [wanted, setWanted] = useState({});
  const read = useMemo(createReader, []);
  const limit = wanted.viewKey === viewKey ? wanted.limit : PAGE;
  const {data, error, slow} = useQuery(read, [view, limit], {
    paused,
    topics: view.text ? SEARCH_TOPICS : undefined,
  });
  const {viewKey: shownKey, more} = data ?? {};
  const current = shownKey === viewKey;
  const count = data?.references.length;

  // Pages grow with the list, so that going far takes few steps. It asks for
  // more of the view on show, and so stays the same while another is being read.
  const loadMore = useCallback(() => {
    if (more)
      setWanted({viewKey: shownKey, limit: count + Math.max(PAGE, count >> 2)});
  }, [more, shownKey, count]);

  return {
    references: data?.references ?? NONE,
    // The view that `references` belong to, which can lag the one asked for.
    shownView: data?.view,
    shownKey,
    loaded: Boolean(data),
    current,
    complete: current && !more,
    error,
    slow,
    loadMore,
  };
}
