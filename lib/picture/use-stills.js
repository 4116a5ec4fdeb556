import {useEffect, useRef, useState} from 'react';

import {createLatestRunner} from '../basics/latest-runner';
import {openStills} from './stills';

/**
 * Keeps a video or a PDF open while the caller is mounted. Gives `{stills, error}`
 * and `open(password)`, which tries again.
 */
export function useStills({uri, contentHash, fileName}) {
  const [attempt, setAttempt] = useState({});
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    let wanted = true;
    const opening = openStills({uri, contentHash, fileName}, attempt.password);
    opening.then(
      (stills) => wanted && setOutcome({attempt, stills}),
      (error) => wanted && setOutcome({attempt, error}),
    );
    return () => {
      wanted = false;
      opening.then(
        (stills) => stills.close(),
        () => {},
      );
    };
  }, [uri, contentHash, fileName, attempt]);

  return {
    stills: outcome.stills,
    error: outcome.error,
    opening: outcome.attempt !== attempt,
    triedPassword: outcome.attempt?.password !== undefined,
    open: (password) => setAttempt({password}),
  };
}

/**
 * `{still, error}` for a number, or for null while none is wanted. The last still
 * stays until the next has arrived. Then the neighbours at `around` are made
 * ready, counted in the direction of travel.
 */
export function useStill(stills, number, around) {
  const [run] = useState(createLatestRunner);
  const [outcome, setOutcome] = useState({});
  const previous = useRef(number);

  useEffect(() => {
    if (number === null) return undefined;
    const direction = number < previous.current ? -1 : 1;
    previous.current = number;
    let wanted = true;
    run(async () => {
      if (!wanted) return;
      try {
        setOutcome({still: await stills.get(number)});
      } catch (error) {
        setOutcome({error, number});
      }
      for (const next of around.map((by) => number + by * direction)) {
        // A neighbour that fails says so when it is asked for.
        if (wanted && next >= stills.first && next <= stills.last)
          await stills.get(next).catch(() => {});
      }
    });
    return () => {
      wanted = false;
    };
  }, [run, stills, number, around]);

  const error = outcome.number === number ? outcome.error : undefined;
  return {still: outcome.still, error};
}
