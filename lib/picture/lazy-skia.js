import {lazy, Suspense} from 'react';

import {loadSkia} from '../platform/skia';

/** Wraps a component that imports Skia. It draws nothing until Skia has loaded. */
export function lazySkia(load) {
  const Component = lazy(() => loadSkia().then(load));
  return function LazySkia(props) {
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}
