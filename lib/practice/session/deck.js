function shuffled(items, random) {
  const result = [...items];
  for (let end = result.length - 1; end > 0; end--) {
    const other = Math.floor(random() * (end + 1));
    [result[end], result[other]] = [result[other], result[end]];
  }
  return result;
}

/**
 * Gives the id for each pose. All are shown before any repeats, and none shows
 * twice in a row unless it is alone.
 */
export function createDeck(ids, random = Math.random) {
  let dealt = [];
  return (pose) => {
    while (dealt.length <= pose && ids.length > 0) {
      const round = shuffled(ids, random);
      dealt = dealt.concat(round[0] === dealt.at(-1) ? round.reverse() : round);
    }
    return dealt[pose];
  };
}
