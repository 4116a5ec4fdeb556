import Head from 'next/head';
import {useEffect, useState} from 'react';

import config from '../app.json';

// The check is folded at build time, so the static export never loads the app.
const loading = typeof window === 'undefined' ? null : import('../App');

export default function Page() {
  const [app, setApp] = useState(null);
  useEffect(() => {
    loading.then(setApp);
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
