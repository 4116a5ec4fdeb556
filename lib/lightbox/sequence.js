// The ids that the lightbox pages through, and its place among them. A `guest`
// is a reference from outside the view, which is in `ids` only while it is shown.

const inserted = (ids, index, id) =>
  ids.slice(0, index).concat(id, ids.slice(index));

export const startAt = (id) => ({ids: [id], index: 0, guest: false});

/** Without `id`. When that was on show, the next one is, or else the last. */
export function without(state, id) {
  const at = state.ids.indexOf(id);
  if (at < 0) return state;
  const ids = state.ids.filter((other) => other !== id);
  const index = at < state.index ? state.index - 1 : state.index;
  return {
    ...state,
    ids,
    index: Math.min(index, ids.length - 1),
    guest: state.guest && at !== state.index,
  };
}

export function step(state, direction) {
  const index = state.index + direction;
  if (index < 0 || index >= state.ids.length) return state;
  const moved = {...state, index, guest: false};
  return state.guest ? without(moved, state.ids[state.index]) : moved;
}

/** Shows `id`. One that is not in the list visits just after the current place. */
export function show(state, id) {
  const current = state.ids[state.index];
  if (id === current) return state;
  const {ids} = state.guest ? without(state, current) : state;
  const index = ids.indexOf(id);
  if (index >= 0) return {...state, ids, index, guest: false};
  const place = state.guest ? state.index : state.index + 1;
  return {...state, ids: inserted(ids, place, id), index: place, guest: true};
}

/** Takes a new list. The reference on show stays, also when it no longer fits. */
export function refreshed(state, ids) {
  const current = state.ids[state.index];
  if (!current) return state;
  const index = ids.indexOf(current);
  if (index >= 0) return {ids, index, guest: false, listed: true};
  const place = Math.min(state.index, ids.length);
  return {
    ids: inserted(ids, place, current),
    index: place,
    guest: true,
    listed: true,
  };
}
