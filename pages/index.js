import Head from 'next/head';
import {useEffect, useState} from 'react';

import config from '../app.json';

// The check is folded at build time, so the static export never loads the app.
const loading = typeof window === 'undefined' ? null : import('../App');

// The service worker copies the whole app, so it waits for the first screen.
const OFFLINE_DELAY_MS = 2000;

function keepForOffline() {
  // Where it is refused, the app still works while its server runs.
  if (!__DEV__)
    navigator.serviceWorker?.register('/offline.worker.js').catch(() => {});
}

export default function Page() {
  const [app, setApp] = useState(null);
  useEffect(() => {
    loading
      .then(setApp)
      .then(() => setTimeout(keepForOffline, OFFLINE_DELAY_MS));
  }, []);
  return (
    <>
      <Head>
        <title>{config.displayName}</title>
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
      </Head>
      {app && <app.default />}
    </>
  );
}
