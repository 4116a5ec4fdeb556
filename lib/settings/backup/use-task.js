import {useEffect, useRef, useState} from 'react';

/**
 * One long job at a time, and what its sheet shows. `state` is null, `{step,
 * progress}`, `{error}`, or whatever the job resolved to. Unmounting cancels.
 */
export function useTask() {
  const [state, setState] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(step, job) {
    if (running.current) return;
    running.current = new AbortController();
    const {signal} = running.current;
    const onProgress = (progress) => signal.aborted || setState(progress);
    onProgress({step});
    const outcome = await job({signal, onProgress}).catch((error) => ({error}));
    running.current = null;
    setState(signal.aborted ? null : outcome);
  }

  function cancel() {
    running.current?.abort();
    setState({step: 'cancelling'});
  }

  return {state, run, cancel, close: () => setState(null)};
}
