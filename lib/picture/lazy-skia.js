import {useEffect, useState} from 'react';

import {loadSkia} from '../platform/skia';

/**
 * Wraps a component that imports Skia, so that neither loads until it is shown:
 * `lazySkia(() => import('./Canvas'))`. `fallback` shows meanwhile.
 */
export function lazySkia(load, fallback = null) {
  let loaded;
  return function LazySkia(props) {
    const [{Component, error}, setOutcome] = useState({Component: loaded});
    useEffect(() => {
      if (Component) return;
      loadSkia()
        .then(load)
        .then(
          (module) => {
            loaded = module.default;
            setOutcome({Component: loaded});
          },
          (failure) => setOutcome({error: failure}),
        );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  };
}
