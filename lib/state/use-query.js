import {useEffect, useMemo, useRef, useState} from 'react';

import {CONCEALMENT, onChange} from '../db';
import {createLatestRunner} from '../basics/latest-runner';

const SLOW_MS = 250;

/**
 * The result of `read(...args)`, read again whenever the database changes.
 * `args` are compared by value. While a read is under way the last `data` stays:
 * `fresh` is false when it is for other `args`, and `slow` asks for a spinner.
 * A `paused` query still drops what gets hidden, so that its screen never comes
 * back with it.
 */
export function useQuery(
  read,
  args,
  {topics = ['library'], paused = false} = {},
) {
  const key = JSON.stringify(args);
  const topicKey = topics.join();
  const run = useMemo(createLatestRunner, []);
  const hasRead = useRef(false);
  const [result, setResult] = useState({});
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    let wanted = true;
    let timer;
    const job = async () => {
      if (!wanted) return;
      timer = setTimeout(() => setSlow(true), SLOW_MS);
      const outcome = await read(...JSON.parse(key)).then(
        (data) => ({data, key, error: null}),
        (error) => ({error}),
      );
      clearTimeout(timer);
      setSlow(false);
      if (wanted) setResult((last) => ({...last, ...outcome}));
    };
    hasRead.current ||= !paused;
    if (!paused) run(job);
    const followed = paused ? [CONCEALMENT] : topicKey.split(',');
    const stop = onChange(followed, () => hasRead.current && run(job));
    return () => {
      wanted = false;
      stop();
    };
  }, [read, key, topicKey, paused, run]);

  return {
    data: result.data,
    error: result.error,
    fresh: result.key === key,
    slow,
  };
}
