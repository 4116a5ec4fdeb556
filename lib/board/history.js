// A step is {before, after}: the items that one action touched, as they were
// and as they became. An item on one side only was removed or added.

const MAX_STEPS = 50;

export function remember(past, step) {
  const last = past.at(-1);
  return step.key && step.key === last?.key
    ? [...past.slice(0, -1), {...step, before: last.before}]
    : [...past, step].slice(-MAX_STEPS);
}

export const invert = ({before, after}) => ({before: after, after: before});

/** What the database must do to follow a step. */
export function writesOf({before, after}) {
  const kept = new Set(after.map(({id}) => id));
  return {
    put: after,
    remove: before.map(({id}) => id).filter((id) => !kept.has(id)),
  };
}

export const backToFront = (a, b) =>
  a.z - b.z || Number(a.id > b.id) - Number(a.id < b.id);
