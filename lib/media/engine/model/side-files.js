import {LoadingManager} from 'three';
import {TGALoader} from 'three/examples/jsm/loaders/TGALoader.js';

const EMBEDDED = /^(data|blob):/i;
const NOTHING = 'data:,';

export const isEmbedded = (name) => EMBEDDED.test(name);

/**
 * All that a model can reach: `files` is a list of `{name, bytes}`. Every
 * address that a loader asks for goes through `manager`, which answers with one
 * of those or with nothing. `asked` collects the names.
 */
export function createSideFiles(files) {
  const byName = new Map(
    files.map(({name, bytes}) => [name.normalize(), bytes]),
  );
  const asked = new Set();
  const urls = new Set();

  function bytesOf(name) {
    asked.add(name.normalize());
    return byName.get(name.normalize());
  }

  function urlOf(name) {
    if (isEmbedded(name)) {
      return name;
    }
    const bytes = bytesOf(name);
    return bytes ? URL.createObjectURL(new Blob([bytes])) : NOTHING;
  }

  const manager = new LoadingManager();
  manager.addHandler(/\.tga$/i, new TGALoader(manager));
  manager.setURLModifier((name) => {
    const url = urlOf(name);
    if (url.startsWith('blob:')) urls.add(url);
    return url;
  });

  return {
    manager,
    asked,
    bytesOf,
    missing: () => [...asked].filter((name) => !byName.has(name)),

    /** Resolves to what `parse` gives, once its textures loaded or failed. */
    async whenLoaded(parse) {
      const loaded = new Promise((resolve) => {
        manager.onLoad = resolve;
      });
      try {
        manager.itemStart('model');
        const result = await parse();
        manager.itemEnd('model');
        await loaded;
        return result;
      } finally {
        urls.forEach((url) => URL.revokeObjectURL(url));
      }
    },
  };
}
