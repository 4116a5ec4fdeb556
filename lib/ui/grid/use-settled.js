import {useEffect, useState} from 'react';

const REST_MS = 400;

/** `settled` is false from a change of `key` until it rests, or `settle` is called. */
export function useSettled(key) {
  const [state, setState] = useState({key, settled: true});
  if (state.key !== key) setState({key, settled: false});
  const {settled} = state;
  useEffect(() => {
    if (settled) return undefined;
    const timer = setTimeout(() => setState({key, settled: true}), REST_MS);
    return () => clearTimeout(timer);
  }, [key, settled]);
  return {settled, settle: () => settled || setState({key, settled: true})};
}
