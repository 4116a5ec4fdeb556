import {findNeighbours} from './hash-bands';

/** Equal hashes become one item, so a thousand copies cost as much as one. */
function distinctHashes({seqs, highs, lows}) {
  const rows = seqs
    .map((_, row) => row)
    .sort((a, b) => highs[a] - highs[b] || lows[a] - lows[b]);
  const high = new Int32Array(rows.length);
  const low = new Int32Array(rows.length);
  const starts = [];
  rows.forEach((row, at) => {
    const before = rows[at - 1];
    if (at > 0 && highs[row] === highs[before] && lows[row] === lows[before])
      return;
    high[starts.length] = highs[row];
    low[starts.length] = lows[row];
    starts.push(at);
  });
  const count = starts.length;
  starts.push(rows.length);
  return {
    count,
    high: high.subarray(0, count),
    low: low.subarray(0, count),
    hasCopies: (item) => starts[item + 1] - starts[item] > 1,
    seqsOf: (item) =>
      rows.slice(starts[item], starts[item + 1]).map((row) => seqs[row]),
  };
}

/**
 * Groups in which every two hashes are near, so any member can be the keeper.
 * A group that `isKept` is left out, and its members may still join another.
 */
export function nearGroups(images, isKept) {
  const hashes = distinctHashes(images);
  const {areNear, distance, neighbours} = findNeighbours(hashes);
  const taken = new Uint8Array(hashes.count);

  function groupAround(leader, candidates) {
    const members = [leader];
    const others = [];
    for (const item of candidates) {
      const fits = members.every((member) => areNear(member, item));
      (fits ? members : others).push(item);
    }
    const seqs = members.flatMap(hashes.seqsOf);
    if (seqs.length > 1 && !isKept(seqs)) {
      for (const member of members) taken[member] = 1;
      return seqs;
    }
    return others.length > 0 ? groupAround(leader, others) : null;
  }

  const groups = [];
  for (let leader = 0; leader < hashes.count; leader++) {
    if (
      !taken[leader] &&
      (neighbours.has(leader) || hashes.hasCopies(leader))
    ) {
      const nearestFirst = [...(neighbours.get(leader) ?? [])]
        .filter((item) => !taken[item])
        .sort((a, b) => distance(leader, a) - distance(leader, b) || a - b);
      const group = groupAround(leader, nearestFirst);
      if (group) groups.push(group);
    }
  }
  return groups;
}
