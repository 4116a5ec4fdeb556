import {useEffect, useEffectEvent, useState} from 'react';

import {releaseUrl, urlOf} from '../platform/files';

/** The URL of a reference's own file for a player, once it is known; or `onError()`. */
export function useOriginalUrl({uri}, onError) {
  const [url, setUrl] = useState(null);
  const report = useEffectEvent(() => onError?.());
  useEffect(() => {
    let wanted = true;
    const loading = urlOf(uri).catch(() => {
      if (wanted) report();
      return null;
    });
    loading.then(setUrl);
    return () => {
      wanted = false;
      loading.then(releaseUrl);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [uri]);
  return url;
}
