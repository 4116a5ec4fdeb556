import {nearGroups} from '../duplicates/near-groups';

/** Tells whether some one of `sets` holds a whole group. */
function keptIn(sets) {
  const setsOf = new Map();
  for (const seqs of sets) {
    const set = new Set(seqs);
    seqs.forEach((seq) => setsOf.set(seq, [...(setsOf.get(seq) ?? []), set]));
  }
  return (group) =>
    (setsOf.get(group[0]) ?? []).some((set) =>
      group.every((seq) => set.has(seq)),
    );
}

/**
 * Takes what `readDuplicateFacts` gives: JSON text, which the app's thread never
 * parses. Returns lists of `seq`, the group with the newest member first.
 */
export function groupDuplicates({facts}) {
  const [seqs, highs, lows, identical, kept] = [
    'seqs',
    'highs',
    'lows',
    'identical',
    'kept',
  ].map((name) => JSON.parse(facts[name]));
  const isKept = keptIn(kept);
  return [
    ...nearGroups({seqs, highs, lows}, isKept),
    ...identical.filter((group) => !isKept(group)),
  ]
    .map((group) => group.sort((a, b) => a - b))
    .sort((a, b) => b.at(-1) - a.at(-1));
}
