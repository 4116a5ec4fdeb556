import {useEffect, useEffectEvent, useState} from 'react';

import {createPageLink} from '../../../media';
import {releaseUrl, urlOf} from '../../../platform/files';

/** Lends the page the addresses of the model's own files, and of no other. */
async function openModel(link, {format, uri, sideFiles = []}, look) {
  const finding = [{uri}, ...sideFiles].map((file) => urlOf(file.uri));
  try {
    const [url, ...urls] = await Promise.all(finding);
    return await link.call('open', {
      format,
      url,
      sideFiles: sideFiles.map(({name}, index) => ({name, url: urls[index]})),
      look,
    });
  } finally {
    finding.forEach((found) => found.then(releaseUrl, () => {}));
  }
}

/**
 * Drives the viewer's page for one reference. `shown` is set once the model is
 * drawn, and `error` when it will not be. `ask` resolves to a command's answer,
 * and `tell` waits for none.
 */
export function useModelPage(reference, {ground, grayscale, mirror}, onTap) {
  const [shown, setShown] = useState(null);
  const [error, setError] = useState(null);
  const [page] = useState(() => {
    const handlers = {};
    const link = createPageLink(() => handlers);
    const ask = (name, args) => link.call('command', {name, args});
    const tell = (name, args) => ask(name, args).catch(setError);
    return {handlers, link, ask, tell};
  });

  useEffect(() => {
    page.handlers.tap = onTap;
  });

  const open = useEffectEvent(() =>
    openModel(page.link, reference, {ground, grayscale, mirror}),
  );
  useEffect(() => {
    open().then(setShown, setError);
    const stop = page.link.subscribe(() =>
      setError({details: {crashed: true}}),
    );
    return () => {
      stop();
      // Ends an open call, which lets go of its files.
      page.link.restart();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [page]);

  useEffect(() => {
    if (shown) page.tell('setLook', {ground, grayscale, mirror});
  }, [page, shown, ground, grayscale, mirror]);

  return {...page, shown, error, fail: setError};
}
