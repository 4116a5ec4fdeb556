import {useEffect, useState} from 'react';

import {releaseUrl, urlOf} from '../platform/files';

/** The URL of a reference's own file for a player, once it is known. */
export function useOriginalUrl({uri}) {
  const [url, setUrl] = useState(null);
  useEffect(() => {
    // The engine reports a missing file.
    const loading = urlOf(uri).catch(() => null);
    loading.then(setUrl);
    return () => {
      loading.then(releaseUrl);
    };
  }, [uri]);
  return url;
}
