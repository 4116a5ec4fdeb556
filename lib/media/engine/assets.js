// The build's folder, in which both the Worker's script and the page lie.
export const assetUrl = (name) => new URL(name, globalThis.location.href).href;

/** By XHR, since Android's `fetch` refuses file URLs. Those have status 0. */
export const readUrl = (url) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new Error(`Could not load ${url}`));
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onerror = fail;
    request.onload = () =>
      [0, 200].includes(request.status) && request.response
        ? resolve(new Uint8Array(request.response))
        : fail();
    request.send();
  });

/** The bytes of a file that a bundle's `.assets.json` lists. */
export const readAsset = (name) => readUrl(assetUrl(name));
