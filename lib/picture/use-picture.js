import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';

import {picturePath} from './cache';
import {acquireUrl, getUrlRound, knownUrl, subscribeToUrlRound} from './urls';

/** `{url, error}` for a reference's 'thumbnail' or 'preview'. */
export function usePicture(reference, size) {
  const path = picturePath(reference, size);
  const [outcome, setOutcome] = useState({});
  const round = useSyncExternalStore(subscribeToUrlRound, getUrlRound);
  const url = knownUrl(path);
  const acquire = useEffectEvent(() => ({
    ...acquireUrl(reference, size),
    shown: url,
  }));

  useEffect(() => {
    let wanted = true;
    const {loading, release, shown} = acquire();
    loading.then(
      (loaded) => wanted && loaded !== shown && setOutcome({path}),
      (error) => wanted && setOutcome({path, error}),
    );
    return () => {
      wanted = false;
      release();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [path, round]);

  return {url, error: outcome.path === path ? outcome.error : undefined};
}
