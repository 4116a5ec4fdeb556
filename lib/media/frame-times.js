// A timeline is `{times, end}`: the second at which each frame appears, in
// order, and the one at which the last leaves.

// Players report a frame's own time, rounded down to the millisecond.
const ROUNDING = 0.001;

/** On the clock of a player, which may put the first frame at another `start`. */
export function startingAt({times, end}, start = times[0]) {
  const shift = start - times[0];
  return {times: times.map((time) => time + shift), end: end + shift};
}

/** Where to seek a player, so that no rounding lands on a neighbour. */
export const middleOfFrame = ({times, end}, number) =>
  (times[number] + (times[number + 1] ?? end)) / 2;

/** The number of the frame that a player shows at `seconds`. */
export function frameAt({times}, seconds) {
  let low = 0;
  let high = times.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (times[middle] <= seconds + ROUNDING) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
