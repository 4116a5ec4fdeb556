// A step is {before, after}: the items that one action touched, as they were
// and as they became. An item on one side only was removed or added.

export const MAX_STEPS = 50;

export const invert = ({before, after}) => ({before: after, after: before});

/** Items stay in order, back to front. */
export function applyStep(items, {before, after}) {
  const touched = new Set([...before, ...after].map(({id}) => id));
  return items
    .filter(({id}) => !touched.has(id))
    .concat(after)
    .sort((a, b) => a.z - b.z || (a.id < b.id ? -1 : 1));
}

/** What the database must do to follow a step. */
export function writesOf({before, after}) {
  const kept = new Set(after.map(({id}) => id));
  return {
    put: after,
    remove: before.map(({id}) => id).filter((id) => !kept.has(id)),
  };
}
