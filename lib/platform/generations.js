// Each restore starts a new generation of the library, with a database of its
// own. The highest marker names the one in use, so one write makes the swap.
import {namesIn, writeBytes} from './files';

const MARKERS = 'generations';
const LOCKED = '-locked';

export const databaseName = (number) =>
  number === 0 ? 'library.db' : `library-${number}.db`;

/** `locked` is whether it came from a library whose lock was on. */
export async function currentGeneration() {
  const names = await namesIn(MARKERS);
  const number = Math.max(0, ...names.map((name) => parseInt(name, 10) || 0));
  return {number, locked: names.includes(`${number}${LOCKED}`)};
}

export const beginGeneration = ({number, locked}) =>
  writeBytes(`${MARKERS}/${number}${locked ? LOCKED : ''}`, new Uint8Array(1));
