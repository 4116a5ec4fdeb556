import {createContext, useMemo, useState} from 'react';

/** Gives the tiles `take`, which the grid between does not know. */
export const TakeContext = createContext(null);

/**
 * A tap on a tile places it, or picks it while several are being picked. `picked`
 * maps ids to references then, and is undefined otherwise.
 */
export function usePicking(onPlace) {
  const [picked, setPicked] = useState();
  return useMemo(() => {
    const stop = () => setPicked(undefined);
    const toggle = (reference) => {
      const next = new Map(picked);
      if (!next.delete(reference.id)) next.set(reference.id, reference);
      setPicked(next);
    };
    return {
      picked,
      stop,
      start: () => setPicked(new Map()),
      press: (reference) => (picked ? toggle(reference) : onPlace([reference])),
      /** What a drag of this tile carries: all that are picked, if it is one. */
      take(reference) {
        if (!picked?.has(reference.id)) return [reference];
        stop();
        return [...picked.values()];
      },
      place() {
        onPlace([...picked.values()]);
        stop();
      },
    };
  }, [picked, onPlace]);
}
