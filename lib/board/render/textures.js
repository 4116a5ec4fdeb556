import {acquireImage, imageKey, peekImage} from '../../picture/skia-images';
import {SIZES} from './texture-plan';

const LARGEST_FIRST = [...SIZES].reverse();

/** Holds the images of a plan in memory, and calls its `onChange` as each arrives. */
export function createTextures() {
  const textures = {onChange: null};
  let plan = new Map();
  let held = new Map();

  function acquire(reference, size) {
    const hold = acquireImage(reference, size);
    if (peekImage(reference, size)) return hold;
    hold.loading
      .catch(() => {
        hold.failed = true;
      })
      .then(() => held.has(imageKey(reference, size)) && textures.onChange());
    return hold;
  }

  function follow(next) {
    const previous = held;
    plan = next;
    held = new Map();
    const keep = (reference, size) => {
      const key = imageKey(reference, size);
      if (!held.has(key))
        held.set(key, previous.get(key) ?? acquire(reference, size));
    };
    // A preview may have to be made first, so thumbnails go ahead of them all.
    plan.forEach(({reference, size}) =>
      keep(reference, size === 'preview' ? 'thumbnail' : size),
    );
    plan.forEach(({reference, size, tiles}) => {
      keep(reference, size);
      tiles.forEach((tile) => keep(reference, tile.size));
    });
    previous.forEach((hold, key) => held.has(key) || hold.release());
  }

  /** What can be drawn for an item now: its planned image, or the best at hand. */
  function of(item) {
    if (!plan.has(item.id)) return {tiles: []};
    const {reference, size, tiles} = plan.get(item.id);
    const atHand = [size, ...LARGEST_FIRST].find((other) =>
      peekImage(reference, other),
    );
    return {
      image: atHand && peekImage(reference, atHand),
      failed: !atHand && held.get(imageKey(reference, size)).failed,
      tiles: tiles
        .map((tile) => ({
          box: tile.box,
          image: peekImage(reference, tile.size),
        }))
        .filter(({image}) => image),
    };
  }

  return Object.assign(textures, {
    follow,
    of,
    release: () => follow(new Map()),
  });
}
