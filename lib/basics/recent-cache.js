const emptiers = [];

export const emptyRecentCaches = () => emptiers.forEach((empty) => empty());

/**
 * Returns `recall(key, make)`, which keeps the most recently used values while
 * their `weigh(value)` adds up to `limit` at most, and `drop`s the others.
 */
export function createRecentCache(limit, {weigh = () => 1, drop} = {}) {
  const values = new Map();
  let weight = 0;
  emptiers.push(() => {
    values.forEach((value) => drop?.(value));
    values.clear();
    weight = 0;
  });
  return function recall(key, make) {
    const known = values.has(key);
    const value = known ? values.get(key) : make();
    values.delete(key);
    if (!known) weight += weigh(value);
    while (weight > limit && values.size > 0) {
      const [[oldKey, old]] = values;
      values.delete(oldKey);
      weight -= weigh(old);
      drop?.(old);
    }
    values.set(key, value);
    return value;
  };
}
