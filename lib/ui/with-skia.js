import {useEffect, useState} from 'react';

import {loadSkia} from '../platform/skia';
import Spinner from './Spinner';

const styles = {spinner: {flex: 1}};

/**
 * Wraps a component that imports Skia, so that neither loads until it is shown:
 * `withSkia(() => import('./Canvas'))`. `fallback` shows meanwhile.
 */
export function withSkia(load, fallback = <Spinner style={styles.spinner} />) {
  let loaded;
  return function WithSkia(props) {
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
