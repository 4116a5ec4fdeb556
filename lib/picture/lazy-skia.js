import {useEffect, useState} from 'react';

import {loadSkia} from '../platform/skia';

/**
 * Wraps a component that imports Skia, so that neither loads until it is shown or
 * its `preload()` is called: `lazySkia(() => import('./Canvas'))`. `fallback`
 * shows meanwhile.
 */
export function lazySkia(load, fallback = null) {
  let loaded;
  async function preload() {
    await loadSkia();
    loaded = (await load()).default;
  }
  function LazySkia(props) {
    const [{Component, error}, setOutcome] = useState({Component: loaded});
    useEffect(() => {
      if (Component) return;
      preload().then(
        () => setOutcome({Component: loaded}),
        (failure) => setOutcome({error: failure}),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  }
  return Object.assign(LazySkia, {preload});
}
