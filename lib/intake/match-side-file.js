// Finds the picked file that a model means. Models name their side files as
// they lay on the author's computer, and a picker gives no folders at all.

import {groupBy, once} from '../basics/collections';

const TEXTURE_FOLDER = /^(tex|textures?|maps|images|materials|sourceimages)$/;

const fold = (text) => text.normalize().toLowerCase();

function percentDecoded(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    // A name such as "50% grey.png" is not encoded.
    return text;
  }
}

const partsOf = (path) => path.replace(/^"|"$/g, '').split(/[\\/]+/);

/** The last part of a path in a model, as a person would write it. */
export const fileNameIn = (path) => percentDecoded(partsOf(path).pop());

const foldersOf = ({folders = []}) => folders.map(fold);

const resolve = (from, steps) =>
  steps.reduce((at, step) => {
    if (step === '..') return at.slice(0, -1);
    return step === '.' ? at : [...at, step];
  }, from);

function sharedStart(a, b) {
  let count = 0;
  while (count < a.length && a[count] === b[count]) count += 1;
  return count;
}

/** How well a file's folders fit. Zero is too far from the model to be its own. */
function closeness(folders, home, steps) {
  if (folders.join('/') === resolve(home, steps).join('/')) return 1e6;
  const shared = sharedStart(folders, home);
  const namedFolders = sharedStart(
    [...folders].reverse(),
    [...steps].reverse(),
  );
  const branch = folders[shared];
  // Downloads often keep the model in source/ and its pictures in textures/.
  const nextDoor =
    shared === home.length - 1 &&
    (branch === undefined || TEXTURE_FOLDER.test(branch));
  if (shared < home.length && !nextDoor) return 0;
  return 1000 * (namedFolders + 1) + 20 * shared - folders.length;
}

const spot = (relation, folders) => `${relation}:${folders.join('/')}`;

/** Files by the spots that they can be found from, each as its place in `sources`. */
function bySpot(sources) {
  const entries = sources.flatMap((source, index) => {
    const folders = foldersOf(source);
    const above = folders.flatMap((folder, depth) =>
      ['under', ...(TEXTURE_FOLDER.test(folder) ? ['textures'] : [])].map(
        (relation) => spot(relation, folders.slice(0, depth)),
      ),
    );
    return [spot('in', folders), ...above].map((key) => ({key, index}));
  });
  return groupBy(entries, ({key}) => key);
}

/** Gives `find(path, model)`: the source that `path` in that source means. */
export function createSideFileFinder(sources) {
  const byName = groupBy(sources, ({name}) => fold(name));
  const spotsOf = once((name) => bySpot(byName.get(name) ?? []));

  // Thousands of models can each have a scene.bin, so only those near are scored.
  function namesakesNear(name, home, steps) {
    const parent = home.slice(0, -1);
    const near = [
      spot('in', resolve(home, steps)),
      spot('in', home),
      spot('under', home),
      spot('in', parent),
      spot('textures', parent),
    ].flatMap((key) => spotsOf(name).get(key) ?? []);
    return near
      .sort((a, b) => a.index - b.index)
      .map(({index}) => byName.get(name)[index]);
  }

  function findSpelled(path, model) {
    const parts = partsOf(path);
    const name = parts.pop();
    const home = foldersOf(model);
    const steps = parts.map(fold);
    const scored = namesakesNear(fold(name), home, steps)
      .filter((source) => source !== model && !source.unreadable)
      .map((source) => ({
        source,
        score: closeness(foldersOf(source), home, steps),
        sameCase: Number(source.name === name),
      }))
      .filter(({score}) => score > 0);
    scored.sort((a, b) => b.score - a.score || b.sameCase - a.sameCase);
    return scored[0]?.source;
  }

  return (path, model) =>
    findSpelled(path, model) ?? findSpelled(percentDecoded(path), model);
}
