import {assetUrl} from './assets';

const loading = new Map();

const addScriptTag = (url) =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Could not load ${url}`));
    document.head.append(script);
  });

async function load(name) {
  const url = assetUrl(`${name}.bundle.js`);
  await (globalThis.importScripts ?? addScriptTag)(url);
  return globalThis.mediaBundles[name];
}

/** The exports of `bundles/<name>.js`, which loads at its first use. */
export function loadBundle(name) {
  if (!loading.has(name)) {
    const bundle = load(name);
    loading.set(name, bundle);
    bundle.catch(() => loading.delete(name));
  }
  return loading.get(name);
}

/** A format's `open` that lives in an on-demand bundle. */
export const openWithBundle = (name) => async (file, job) =>
  (await loadBundle(name)).open(file, job);
